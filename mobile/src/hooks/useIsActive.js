import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { isInForeground, watchForeground } from '../device/foreground';

export const useInForeground = () => useSyncExternalStore(watchForeground, isInForeground);

/** Whether the guest is looking at this screen now. */
export function useIsActive() {
  const focused = useIsFocused();
  return useInForeground() && focused;
}
