import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const ignore = () => {};
let holds = 0;

/** Stops the screen from sleeping, where that is allowed. Returns a function that lets it again. */
export function keepAwake() {
  holds += 1;
  const tag = `park-guide-${holds}`;
  const held = activateKeepAwakeAsync(tag).catch(ignore);
  return () => held.then(() => deactivateKeepAwake(tag)).catch(ignore);
}
