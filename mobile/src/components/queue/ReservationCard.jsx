import { StyleSheet } from 'react-native';

import { shortDate } from '../../utils/dateText';
import { holdersText, windowText } from '../../utils/queueText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Row } from '../Row';
import { Text } from '../Text';
import { ValueRow } from '../ValueRow';

const LOOKS = {
  booked: { text: 'Booked', tone: 'green' },
  redeemed: { text: 'Redeemed', tone: 'violet' },
  cancelled: { text: 'Cancelled', tone: 'neutral' },
  missed: { text: 'Missed', tone: 'gold' },
};

export function ReservationCard({ reservation, status, tickets, parkTime, today, children }) {
  const date = parkTime.today(reservation.start);
  return (
    <Card>
      <Row spread wrap gap="sm">
        <Text variant="strong" heading style={styles.name}>
          {reservation.placeName}
        </Text>
        <Badge {...LOOKS[status]} />
      </Row>
      <ValueRow
        label={date === today ? 'Return window' : shortDate(date)}
        value={windowText(reservation, parkTime)}
      />
      <ValueRow label="Party" value={holdersText(reservation.ticketIds, tickets)} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
