import { useRef, useState } from 'react';

import { toastError } from '../utils/toast';

/** `[run, busy]` for a button that calls the server: taps are ignored while it is busy. */
export function useAction(action, onError = toastError) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  function run(...args) {
    if (running.current) return undefined;
    running.current = true;
    setBusy(true);
    return (async () => action(...args))()
      .catch(onError)
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }

  return [run, busy];
}
