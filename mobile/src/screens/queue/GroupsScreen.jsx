import { mdiAccountGroupOutline, mdiPlus } from '@mdi/js';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { GuestStatus } from '../../components/GuestStatus';
import { MenuRow } from '../../components/MenuRow';
import { Screen } from '../../components/Screen';
import { StateCard } from '../../components/StateCard';
import { useOffline } from '../../hooks/useOffline';
import { useQueueData } from '../../hooks/useQueueData';
import { useSignedIn } from '../../hooks/useSignedIn';
import { shortDate } from '../../utils/dateText';
import { holdersText } from '../../utils/queueText';

const TITLE = 'Boarding Groups';

export default function GroupsScreen({ navigation }) {
  const { ready, status, groups, tickets, clock } = useQueueData();
  const signedIn = useSignedIn();
  const offline = useOffline();
  const notice = (
    <GuestStatus of={status} what="your groups" reason="Sign in to see your boarding groups." />
  );
  if (!ready || !signedIn) return <Screen title={TITLE}>{notice}</Screen>;

  const current = groups
    .filter(({ visitDate }) => visitDate >= clock.today)
    .sort((a, b) => Date.parse(a.visitDate) - Date.parse(b.visitDate));
  const dayOf = ({ visitDate }) => (visitDate === clock.today ? 'Today' : shortDate(visitDate));

  return (
    <Screen title={TITLE} subtitle="Book rides together." onRefresh={status.refresh}>
      {notice}
      <Button
        title="New group"
        icon={mdiPlus}
        disabled={offline}
        onPress={() => navigation.navigate('Group')}
      />
      {current.length === 0 ? (
        <StateCard
          icon={mdiAccountGroupOutline}
          title="No groups yet"
          message="Put your party's tickets in a group, and book one return window for everyone."
        />
      ) : (
        <Card>
          {current.map((group) => (
            <MenuRow
              key={group.id}
              icon={mdiAccountGroupOutline}
              tone="violet"
              title={group.name}
              detail={`${dayOf(group)} · ${holdersText(group.ticketIds, tickets)}`}
              onPress={() => navigation.navigate('Group', { id: group.id })}
            />
          ))}
        </Card>
      )}
    </Screen>
  );
}
