import { AppState } from 'react-native';

export const isInForeground = () => !['background', 'inactive'].includes(AppState.currentState);

export function watchForeground(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription?.remove();
}
