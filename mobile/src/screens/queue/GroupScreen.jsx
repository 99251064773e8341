import { mdiAccountGroupOutline } from '@mdi/js';
import { useState } from 'react';

import { canQueue } from '../../../../core/queue';
import { GroupForm } from '../../components/queue/GroupForm';
import { NeedsTickets } from '../../components/queue/NeedsTickets';
import { QueueWaiting } from '../../components/queue/QueueWaiting';
import { Screen } from '../../components/Screen';
import { StateCard } from '../../components/StateCard';
import { useQueueData } from '../../hooks/useQueueData';
import { useSignedIn } from '../../hooks/useSignedIn';

const TITLE = 'Boarding group';

export default function GroupScreen({ route, navigation }) {
  const id = route.params?.id;
  const queue = useQueueData();
  const signedIn = useSignedIn();
  const listed = queue.groups?.find((other) => other.id === id);
  // The form outlasts its group, so that it can close itself after deleting it.
  const [lastSeen, setLastSeen] = useState();
  if (listed && listed !== lastSeen) setLastSeen(listed);
  const group = listed ?? (lastSeen?.id === id ? lastSeen : undefined);

  if (!queue.ready || !signedIn) {
    const reason = 'Sign in to set up a boarding group.';
    return <QueueWaiting title={TITLE} status={queue.status} what="your tickets" reason={reason} />;
  }
  const tickets = queue.tickets.filter((ticket) => canQueue(ticket, queue.clock.today));
  if (group || (!id && tickets.length > 0)) {
    return <GroupForm key={id} group={group} tickets={tickets} queue={queue} />;
  }
  return (
    <Screen title={TITLE}>
      {id ? (
        <StateCard
          icon={mdiAccountGroupOutline}
          title="We could not find that group"
          message="It may have been deleted."
          action={{ title: 'See your groups', onPress: () => navigation.popTo('Groups') }}
        />
      ) : (
        <NeedsTickets title="No valid tickets" message="A group is made of tickets for one date." />
      )}
    </Screen>
  );
}
