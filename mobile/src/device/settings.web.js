/** A page cannot open the browser's settings, so screens say where to look instead. */
export const canOpenSettings = false;

export async function openSettings() {}
