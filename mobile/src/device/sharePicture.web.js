/** Opens the browser's share sheet with a PNG, given in base64, or downloads it if there is none. */
export async function sharePicture({ base64, fileName, title }) {
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  const files = [new File([bytes], fileName, { type: 'image/png' })];
  if (navigator.canShare?.({ files })) {
    await navigator.share({ files, title }).catch((error) => {
      if (error.name !== 'AbortError') throw error;
    });
    return;
  }
  const href = `data:image/png;base64,${base64}`;
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}
