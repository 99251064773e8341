/* eslint import/no-unresolved: ["error", { ignore: ["park-bundle/"] }] -- a build writes it */
import { Asset } from 'expo-asset';

import files from '../../park-bundle/files';
import lists from '../../park-bundle/lists';
import { apiAddress } from './apiAddress';

/** A public list, such as `places`, as it was when the app was built. */
export const snapshotOf = (name) => lists[name]?.();

export const parkFileNames = () => Object.keys(files);

/** An expo-image source: the picture in the app, or the server's if it was added since. */
export const pictureSource = (path) =>
  files[path.replace('/park/', '')]?.() ?? { uri: apiAddress().replace(/\/api$/, '') + path };

function bundled(name) {
  if (!files[name]) throw new Error(`This app was built without ${name}.`);
  return files[name]();
}

export async function parkFileUri(name) {
  const { localUri } = await Asset.fromModule(bundled(name)).downloadAsync();
  return localUri;
}

export const parkJson = async (name) => bundled(name);
