import { fileFromBase64, shareFile } from './files';

/** Opens the share sheet with a PNG, given in base64. */
export async function sharePicture({ base64, fileName, title }) {
  const about = { fileName, title, contentType: 'image/png' };
  await shareFile(fileFromBase64(base64, about), about);
}
