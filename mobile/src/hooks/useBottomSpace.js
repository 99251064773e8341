import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '../theme';

export const TabBarShown = createContext(true);

/** The gap under the tab bar, or under a screen's last button. */
export const useBottomEdge = () => Math.max(useSafeAreaInsets().bottom, space.md);

/** How much of the screen's foot the tab bar and the home bar cover. */
export function useBottomSpace() {
  return useBottomEdge() + (use(TabBarShown) ? size.tabBar : 0);
}
