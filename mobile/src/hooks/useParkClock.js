import { useEffect, useState } from 'react';

import { parkDaysResource, parkResource, parkTimeOf } from '../stores/park';
import { useIsActive } from './useIsActive';
import { useSaved } from './useResource';

/**
 * `{park, parkTime, now, today}` on the server's clock, ticking while the screen is shown, offline
 * too. All but `now` are missing until the phone knows the park.
 */
export function useParkClock(tickMs = 15_000) {
  const park = useSaved(parkResource);
  const days = useSaved(parkDaysResource);
  const active = useIsActive();
  const [phoneNow, setPhoneNow] = useState(Date.now);

  useEffect(() => {
    if (!active) return undefined;
    const tick = () => setPhoneNow(Date.now());
    const first = setTimeout(tick);
    const timer = setInterval(tick, tickMs);
    return () => {
      clearTimeout(first);
      clearInterval(timer);
    };
  }, [active, tickMs, park]);

  const now = phoneNow + (park?.clockOffsetMs ?? 0);
  const parkTime = parkTimeOf(park, days);
  return { park, parkTime, now, today: parkTime?.today(now) };
}
