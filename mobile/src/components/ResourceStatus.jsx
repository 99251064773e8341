import { mdiAlertCircleOutline, mdiWifiOff } from '@mdi/js';

import { retryShown } from '../stores/connection';
import { Notice } from './Notice';
import { StateCard } from './StateCard';

/**
 * What to say about the result of `useResource`: a card while there is nothing to show, or a line
 * when a refresh failed. `what` finishes "Loading …", as in "your tickets".
 */
export function ResourceStatus({ of: { data, error, loading, restored, refresh }, what }) {
  const retry = {
    title: 'Retry',
    onPress() {
      refresh();
      retryShown();
    },
  };
  const offline = error?.code === 'offline';

  if (data !== undefined) {
    // The offline banner already speaks for a lost connection.
    if (!error || offline) return null;
    return <Notice tone="red" text={`We could not update ${what}.`} action={retry} />;
  }
  if (!error || loading || !restored) return <StateCard message={`Loading ${what}…`} />;
  return (
    <StateCard
      icon={offline ? mdiWifiOff : mdiAlertCircleOutline}
      tone={offline ? 'gold' : 'red'}
      title={`We could not load ${what}`}
      message={error.message}
      action={retry}
    />
  );
}
