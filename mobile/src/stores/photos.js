import { signedAddress } from '../api/http';
import {
  deleteSelfie,
  getMedia,
  getPhotoPasses,
  getSelfie,
  originalPath,
  postDemoCapture,
  postSelfie,
} from '../api/photos';
import { fetchFile, forgetPrivateFiles } from '../device/files';
import { createResource } from './createResource';
import { useSession } from './session';

const NOT_FETCHED = 'We could not download it. Check your signal and free space, then try again.';

/** `{consent, selfie}`: the text to agree to, and the guest's record or null. */
export const selfieResource = createResource({
  name: 'selfie',
  load: getSelfie,
  accepts: (reply) => typeof reply?.consent?.text === 'string',
  personal: true,
});
export const mediaResource = createResource({ name: 'media', load: getMedia, personal: true });
export const passesResource = createResource({
  name: 'photo-passes',
  load: getPhotoPasses,
  personal: true,
});

const forgetPictures = () => forgetPrivateFiles().catch(() => {});

// The checkout imports this module, so this runs from launch, whether or not Photo+ is opened.
useSession.subscribe((next, last) => {
  const left = last.user && next.user?.id !== last.user.id;
  if (left || (last.token && !next.token)) forgetPictures();
});

export const reloadPassCover = () => Promise.all([mediaResource.reload(), passesResource.reload()]);

async function keepSelfie(selfie) {
  await forgetPictures();
  await selfieResource.update((known) => known && { consent: known.consent, selfie });
}

export const registerSelfie = async (image, consentVersion) =>
  keepSelfie(await postSelfie(image, consentVersion));

export async function removeSelfie() {
  await deleteSelfie();
  await keepSelfie(null);
}

export async function captureInDemo(kind) {
  await postDemoCapture(kind);
  await mediaResource.reload();
}

/** Resolves to a file that device/files can save or share. */
export async function fetchOriginal(item) {
  try {
    return await fetchFile(await signedAddress(originalPath(item.id)), item);
  } catch {
    // A download does not say why it failed. This finds a lost signal, sign-in, pass or picture.
    await mediaResource.reload();
    throw new Error(NOT_FETCHED);
  }
}
