import { mdiCheckCircle } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';

import { holdersText, windowText } from '../../utils/queueText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Screen } from '../Screen';
import { OutcomeMark } from '../shop/OutcomeMark';
import { Text } from '../Text';
import { ValueRow } from '../ValueRow';

/** The confirmation of a new reservation. */
export function Booked({ title, reservation, queue: { tickets, clock } }) {
  const navigation = useNavigation();
  // Goes back to that list if it is open underneath, and otherwise takes this screen's place.
  const openList = () => navigation.popTo('Reservations');
  return (
    <Screen title={title} footer={<Button title="My Reservations" onPress={openList} />}>
      <Card>
        <OutcomeMark icon={mdiCheckCircle} tone="green" />
        <Text variant="display" center heading aria-live="polite">
          You are in the queue
        </Text>
        <Text color="muted" center>
          Come to the ride in your return window, and show each ticket’s QR code.
        </Text>
      </Card>
      <Card look="cream">
        <ValueRow label="Ride" value={reservation.placeName} />
        <ValueRow label="Party" value={holdersText(reservation.ticketIds, tickets)} />
        <ValueRow label="Return window" value={windowText(reservation, clock.parkTime)} total />
      </Card>
    </Screen>
  );
}
