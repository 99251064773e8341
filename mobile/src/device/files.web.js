const REVOKE_AFTER_MS = 60_000;

/** Promises of blob addresses, by the address that each came from. Nothing reaches the disk. */
const shown = new Map();

async function fetchBlob({ uri, headers }) {
  const reply = await fetch(uri, { headers, cache: 'no-store' });
  if (!reply.ok) throw new Error(`The server answered ${reply.status}.`);
  return reply.blob();
}

export async function forgetPrivateFiles() {
  const addresses = [...shown.values()];
  shown.clear();
  await Promise.allSettled(addresses.map(async (address) => URL.revokeObjectURL(await address)));
}

/** A page's images and videos cannot send headers, so they are fetched first. */
export async function sourceToShow(signed) {
  if (!shown.has(signed.uri)) shown.set(signed.uri, fetchBlob(signed).then(URL.createObjectURL));
  try {
    return { uri: await shown.get(signed.uri) };
  } catch (error) {
    shown.delete(signed.uri);
    throw error;
  }
}

const fileOf = (content, { fileName, contentType }) =>
  new File([content], fileName, { type: contentType });

export const fileFromBase64 = (base64, about) =>
  fileOf(
    Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)),
    about,
  );

export const fetchFile = async (signed, about) => fileOf(await fetchBlob(signed), about);

export async function saveFile(file) {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), REVOKE_AFTER_MS);
  return 'your downloads';
}

/** Downloads it where there is no share sheet, or the tap is by now too old to open one. */
export async function shareFile(file, { title }) {
  const files = [file];
  if (!navigator.canShare?.({ files })) return saveFile(file);
  return navigator.share({ files, title }).catch((error) => {
    if (error.name === 'NotAllowedError') return saveFile(file);
    if (error.name !== 'AbortError') throw error;
  });
}
