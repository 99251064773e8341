import { mdiMagnify } from '@mdi/js';

import { StateCard } from '../StateCard';

export function NoMatches({ message = 'Try another word, or fewer filters.', onClear }) {
  return (
    <StateCard
      icon={mdiMagnify}
      title="No places match"
      message={message}
      action={{ title: 'Show all places', onPress: onClear }}
    />
  );
}
