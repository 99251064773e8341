import { mdiAccountGroupOutline, mdiClockCheckOutline, mdiRun } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';

import { isActive } from '../../../../core/queue';
import { useResource } from '../../hooks/useResource';
import { reservationsResource } from '../../stores/queue';
import { windowText } from '../../utils/queueText';
import { Card } from '../Card';
import { MenuRow } from '../MenuRow';

/** The ways into the virtual queue, with the next return window. */
export function QueueLinks({ clock: { now, parkTime } }) {
  const navigation = useNavigation();
  const [next] = (useResource(reservationsResource).data ?? [])
    .filter((reservation) => isActive(reservation, now))
    .sort((a, b) => Date.parse(a.start) - Date.parse(b.start));

  return (
    <Card>
      <MenuRow
        title="Virtual queue"
        detail="Book a time to ride"
        icon={mdiRun}
        tone="orange"
        onPress={() => navigation.navigate('BookQueue')}
      />
      <MenuRow
        title="My Reservations"
        detail={
          next && parkTime
            ? `Next: ${next.placeName}, ${windowText(next, parkTime)}`
            : 'Your return windows'
        }
        icon={mdiClockCheckOutline}
        tone="green"
        onPress={() => navigation.navigate('Reservations')}
      />
      <MenuRow
        title="Boarding Groups"
        detail="Book rides together"
        icon={mdiAccountGroupOutline}
        tone="violet"
        onPress={() => navigation.navigate('Groups')}
      />
    </Card>
  );
}
