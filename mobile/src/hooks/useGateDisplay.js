import { useEffect, useRef } from 'react';

import { brighten } from '../device/brightness';
import { buzzSuccess } from '../device/haptics';
import { keepAwake } from '../device/keepAwake';
import { useIsActive } from './useIsActive';

/** Keeps the screen bright and awake for a scanner, and buzzes when one of the `party` gets in. */
export function useGateDisplay(party) {
  const active = useIsActive();
  const entered = party.filter((ticket) => ticket.status === 'used').length;
  const lastEntered = useRef(entered);

  useEffect(() => {
    if (!active) return undefined;
    const stops = [brighten(), keepAwake()];
    return () => stops.forEach((stop) => stop());
  }, [active]);

  useEffect(() => {
    if (entered > lastEntered.current) buzzSuccess();
    lastEntered.current = entered;
  }, [entered]);
}
