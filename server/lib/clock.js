let offsetMs = 0;

/** The time that every rule reads, in milliseconds. Only the demo and tests move it. */
export const now = () => Date.now() + offsetMs;

export function setClock(instant) {
  offsetMs = +new Date(instant) - Date.now();
}
