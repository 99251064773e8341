import { useEffect, useState } from 'react';

import { ResourceStatus } from '../components/ResourceStatus';
import { Screen } from '../components/Screen';

const NOT_LOADED = { code: 'offline', message: 'Check your signal, then try again.' };

/** A screen whose code is loaded when it is first opened, which keeps the start fast. */
export function onDemand(title, load) {
  let loaded;

  return function OnDemandScreen(props) {
    const [{ Loaded, error }, setResult] = useState({ Loaded: loaded });

    useEffect(() => {
      if (Loaded || error) return;
      load().then(
        (module) => {
          loaded = module.default;
          setResult({ Loaded: loaded });
        },
        () => setResult({ error: NOT_LOADED }),
      );
    }, [Loaded, error]);

    if (Loaded) return <Loaded {...props} />;
    const status = { error, restored: true, refresh: () => setResult({}) };
    return (
      <Screen title={title}>{error && <ResourceStatus of={status} what="this page" />}</Screen>
    );
  };
}
