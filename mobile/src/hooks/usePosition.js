import { useEffect, useRef, useState } from 'react';

import { watchPosition } from '../device/location';
import { useIsActive } from './useIsActive';

const IDLE = { status: 'idle', position: null };
const ASKING = { status: 'asking', position: null };

/** A gap in the signal keeps the last fix. */
const merge = (last, next) =>
  next.status === 'granted' && !next.position && last.position ? last : next;

/**
 * `{position, status}`: `idle`, `asking`, `granted` or `denied`. The position, `{lat, lng,
 * accuracyM}`, is null until the first fix. The phone is watched only while the screen is on show.
 */
export function usePosition(wanted) {
  const active = useIsActive();
  const asked = useRef(false);
  const [state, setState] = useState(ASKING);

  useEffect(() => {
    if (!wanted || !active) return undefined;
    // The permission dialog itself makes the app inactive, so asking on each return would loop.
    const mayAsk = !asked.current;
    asked.current = true;
    return watchPosition((next) => setState((last) => merge(last, next)), { mayAsk });
  }, [wanted, active]);

  return wanted ? state : IDLE;
}
