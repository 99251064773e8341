import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

// One change at a time, or a quick return would take full brightness for the guest's own.
let changes = Promise.resolve();
function inTurn(change) {
  changes = changes.then(change).catch(() => {});
}

/** Turns the screen to full brightness, and returns a function that puts it back. */
export function brighten() {
  let before;
  inTurn(async () => {
    before = await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
  });
  return () =>
    inTurn(async () => {
      // On Android, setting the old value would pin it and switch off automatic brightness.
      if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
      else if (before !== undefined) await Brightness.setBrightnessAsync(before);
    });
}
