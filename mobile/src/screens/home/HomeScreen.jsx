import { ResourceStatus } from '../../components/ResourceStatus';
import { Screen } from '../../components/Screen';
import { ValueRow } from '../../components/ValueRow';
import { useParkClock } from '../../hooks/useParkClock';
import { useResource } from '../../hooks/useResource';
import { parkDaysResource } from '../../stores/park';
import { hoursText } from '../../utils/dateText';

export default function HomeScreen() {
  const days = useResource(parkDaysResource);
  const { park, parkTime, today } = useParkClock();
  const day = parkTime?.dayOn(today);
  return (
    <Screen title={park?.name ?? 'Welcome'} onRefresh={days.refresh}>
      <ResourceStatus of={days} what="today's hours" />
      {day && <ValueRow label="Today" value={hoursText(day)} />}
    </Screen>
  );
}
