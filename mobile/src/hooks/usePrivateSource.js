import { useEffect, useState } from 'react';

import { signedAddress } from '../api/http';
import { sourceToShow } from '../device/files';
import { useOffline } from './useOffline';

/**
 * `{source, failed, fail, retry}` for a picture or video that only the signed-in guest may see.
 * Call `fail` when the source will not load. It is tried again when the connection returns.
 */
export function usePrivateSource(path) {
  const offline = useOffline();
  const [result, setResult] = useState({});
  const { source, failed } = result.path === path ? result : {};
  const due = !source && (!failed || (result.offline && !offline));

  useEffect(() => {
    if (!due) return undefined;
    let wanted = true;
    signedAddress(path)
      .then(sourceToShow)
      .then(
        (found) => wanted && setResult({ path, source: found }),
        () => wanted && setResult({ path, failed: true, offline }),
      );
    return () => {
      wanted = false;
    };
  }, [path, due, offline]);

  return {
    source,
    failed,
    fail: () => setResult({ path, failed: true, offline }),
    retry: () => setResult({}),
  };
}
