import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

// A guest's files stay in one folder of the cache, so that they can all go together. A shared file
// cannot go sooner: on Android the other app reads it after the sheet has closed.
const PRIVATE = 'private';
const CAMERA_LEFTOVERS = 'ImagePicker';
const PICKER_CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

let chosenFolder;

export function privateFile(fileName) {
  const folder = new Directory(Paths.cache, PRIVATE);
  folder.create({ idempotent: true });
  return new File(folder, fileName);
}

/** Removes every picture of the guest's that the app holds. What they saved elsewhere stays. */
export async function forgetPrivateFiles() {
  for (const name of [PRIVATE, CAMERA_LEFTOVERS]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
  await Image.clearMemoryCache();
}

/** What an image or a video player needs to show a signed `{uri, headers}`. */
export const sourceToShow = async (signed) => signed;

export function fileFromBase64(base64, { fileName }) {
  const file = privateFile(fileName);
  file.create({ overwrite: true });
  file.write(base64, { encoding: 'base64' });
  return file;
}

export const fetchFile = ({ uri, headers }, { fileName }) =>
  File.downloadFileAsync(uri, privateFile(fileName), { headers, idempotent: true });

export const shareFile = (file, { contentType, title }) =>
  shareAsync(file.uri, { mimeType: contentType, dialogTitle: title });

/**
 * Copies a file to a folder that the guest picks, which needs no permission, and is asked for once
 * while the app runs. Resolves to the folder's name, or to null if they cancel.
 */
export async function saveFile(file) {
  try {
    chosenFolder ??= await Directory.pickDirectoryAsync();
    await file.copy(chosenFolder, { overwrite: true });
    // Android's name starts with the disk's, as in `primary:Pictures`.
    return chosenFolder.name.split(':').pop();
  } catch (error) {
    chosenFolder = undefined;
    if (PICKER_CANCELLED.includes(error.code)) return null;
    throw new Error('We could not save it there. Try again, and pick another folder.');
  }
}
