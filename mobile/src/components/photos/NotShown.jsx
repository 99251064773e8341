import { mdiImageOffOutline } from '@mdi/js';

import { StateCard } from '../StateCard';

export function NotShown({ what, onRetry }) {
  return (
    <StateCard
      icon={mdiImageOffOutline}
      tone="gold"
      message={`We could not load this ${what}. It needs a connection.`}
      action={{ title: 'Retry', look: 'secondary', onPress: onRetry }}
    />
  );
}
