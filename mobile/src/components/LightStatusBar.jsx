import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Turns the clock and battery white while a screen with a navy top is shown. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
