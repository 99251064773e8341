import { mdiAccountGroupOutline } from '@mdi/js';
import { useState } from 'react';

import { canQueue } from '../../../../core/queue';
import { GuestStatus } from '../../components/GuestStatus';
import { GroupForm } from '../../components/queue/GroupForm';
import { NeedsTickets } from '../../components/queue/NeedsTickets';
import { Screen } from '../../components/Screen';
import { StateCard } from '../../components/StateCard';
import { useQueueData } from '../../hooks/useQueueData';

const TITLE = 'Boarding group';

export default function GroupScreen({ route, navigation }) {
  const id = route.params?.id;
  const queue = useQueueData();
  const listed = queue.groups?.find((other) => other.id === id);
  // The form outlasts its group, so that it can close itself after deleting it.
  const [lastSeen, setLastSeen] = useState();
  if (listed && listed !== lastSeen) setLastSeen(listed);
  const group = listed ?? (lastSeen?.id === id ? lastSeen : undefined);

  // A refused token leaves the form in place, so that signing in again loses nothing.
  const notice = (
    <GuestStatus
      of={queue.status}
      what="your tickets"
      reason="Sign in to set up a boarding group."
    />
  );
  if (!queue.ready) return <Screen title={TITLE}>{notice}</Screen>;

  const tickets = queue.tickets.filter((ticket) => canQueue(ticket, queue.clock.today));
  if (group || (!id && tickets.length > 0)) {
    return <GroupForm key={id} group={group} tickets={tickets} queue={queue} notice={notice} />;
  }
  return (
    <Screen title={TITLE}>
      {notice}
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
