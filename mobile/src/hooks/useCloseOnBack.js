import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { takeBackButton } from '../device/backButton';

/** While something is `open` over this screen, the back button closes it. The newest goes first. */
export function useCloseOnBack(open, close) {
  const focused = useIsFocused();
  const onBack = useEffectEvent(close);
  useEffect(() => (open && focused ? takeBackButton(() => onBack()) : undefined), [open, focused]);
}
