import { mdiQrcode } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { TICKET_LOOKS } from '../../config/ticketLooks';
import { colors, radius, space } from '../../theme';
import { dateText, hoursText } from '../../utils/dateText';
import { plural } from '../../utils/plural';
import { statusOn } from '../../utils/visits';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Column } from '../Column';
import { MenuRow } from '../MenuRow';
import { Row } from '../Row';
import { Text } from '../Text';

/** One date's tickets. Each line opens its QR code. */
export function VisitCard({ visit: { date, party }, clock: { today, parkTime }, past }) {
  const navigation = useNavigation();
  const day = past ? undefined : parkTime?.dayOn(date);
  const facts = [plural(party.length, 'ticket'), day && hoursText(day)].filter(Boolean);

  return (
    <Card style={styles.card}>
      <Row style={[styles.top, { backgroundColor: past ? colors.cream : colors.navy }]}>
        <Column grow>
          <Text variant="overline" color={past ? 'orangeInk' : 'orangeOnNavy'}>
            {date === today ? 'Today' : dateText(date, 'EEEE')}
          </Text>
          <Text variant="title" color={past ? 'ink' : 'onNavy'} heading>
            {dateText(date, 'd MMMM yyyy')}
          </Text>
          <Text variant="small" color={past ? 'muted' : 'onNavyMuted'}>
            {facts.join(' · ')}
          </Text>
        </Column>
      </Row>
      <View style={styles.tickets}>
        {party.map((ticket) => {
          const { text, tone } = TICKET_LOOKS[statusOn(ticket, today)];
          return (
            <MenuRow
              key={ticket.id}
              label={`${ticket.holderName}, ${ticket.productName}, ${text}`}
              icon={mdiQrcode}
              title={ticket.holderName}
              detail={ticket.productName}
              trailing={<Badge text={text} tone={tone} />}
              onPress={() => navigation.navigate('TicketQr', { id: ticket.id })}
            />
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  top: {
    paddingHorizontal: space.xl,
    paddingVertical: space.lg,
    borderTopLeftRadius: radius.card - 1,
    borderTopRightRadius: radius.card - 1,
  },
  tickets: { gap: space.lg, paddingHorizontal: space.xl, paddingVertical: space.lg },
});
