import { StyleSheet, View } from 'react-native';

import { TICKET_LOOKS } from '../../config/ticketLooks';
import { useLargeText } from '../../hooks/useLargeText';
import { colors, radius, space, tones } from '../../theme';
import { dateText } from '../../utils/dateText';
import { statusOn } from '../../utils/visits';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';
import { TicketCode } from './TicketCode';

const NOTCH = 24;

function statusDetail(ticket, status, { today, parkTime }) {
  if (status === 'refunded') return 'Not valid for entry';
  if (status === 'expired') return 'Its day has passed';
  if (status === 'valid') {
    return ticket.visitDate === today ? 'Ready to scan today' : 'Scan on the day of your visit';
  }
  const time = parkTime && ticket.usedAt && `at ${parkTime.local(ticket.usedAt).time}`;
  return ['Entered', time, ticket.usedGate && `· ${ticket.usedGate}`].filter(Boolean).join(' ');
}

function Perforation() {
  return (
    <Row gap="sm" spread aria-hidden style={styles.perforation}>
      <View style={styles.notch} />
      {Array.from({ length: 16 }, (_, index) => (
        <View key={index} style={styles.dash} />
      ))}
      <View style={styles.notch} />
    </Row>
  );
}

function Refunded({ size }) {
  return (
    <Column gap="md" style={[styles.refunded, { minHeight: size }]}>
      <Icon path={TICKET_LOOKS.refunded.icon} size={96} color="red" />
      <Text color="muted" center>
        This ticket was refunded, so its code no longer opens the gate.
      </Text>
    </Column>
  );
}

function Codes({ ticket, size, current }) {
  return (
    <View style={styles.codes}>
      <View accessible role="img" aria-label={current ? 'Ticket QR code' : undefined}>
        <TicketCode payload={ticket.qrPayload} size={size} />
      </View>
      <Text variant="title" center selectable style={styles.shortCode}>
        {ticket.shortCode}
      </Text>
      <Text variant="small" color="muted" center style={styles.hint}>
        Staff can type this code instead
      </Text>
    </View>
  );
}

function Details({ ticket, status, clock }) {
  const { text, icon, tone } = TICKET_LOOKS[status];
  const { fill, ink } = tones[tone];
  return (
    <>
      <Row gap="sm" wrap role="status" style={[styles.band, { backgroundColor: fill }]}>
        <Icon path={icon} color={ink} />
        <Text variant="strong" color={ink} style={styles.status}>
          {text}
        </Text>
        <Text variant="small" color={ink}>
          {statusDetail(ticket, status, clock)}
        </Text>
      </Row>
      <View style={styles.holder}>
        <Text variant="title" center heading numberOfLines={2}>
          {ticket.holderName}
        </Text>
        <Text color="muted" center>
          {ticket.productName} · {dateText(ticket.visitDate, 'EEE d MMM yyyy')}
        </Text>
      </View>
      <Perforation />
    </>
  );
}

/** One ticket as the gate sees it. Only a refund takes the code away: the gate decides the rest. */
export function TicketPass({ ticket, clock, codeSize, current }) {
  const status = statusOn(ticket, clock.today);
  // Large text above the code would push it off the screen.
  const codeFirst = useLargeText();
  const details = <Details ticket={ticket} status={status} clock={clock} />;
  return (
    <View style={styles.pass}>
      {!codeFirst && details}
      {status === 'refunded' ? (
        <Refunded size={codeSize} />
      ) : (
        <Codes ticket={ticket} size={codeSize} current={current} />
      )}
      {codeFirst && details}
    </View>
  );
}

const styles = StyleSheet.create({
  pass: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
  band: { rowGap: 0, paddingHorizontal: space.xl, paddingVertical: space.md },
  status: { flexGrow: 1 },
  holder: { paddingHorizontal: space.xl, paddingTop: space.md },
  perforation: { marginHorizontal: -NOTCH / 2 },
  notch: { width: NOTCH, height: NOTCH, borderRadius: radius.pill, backgroundColor: colors.navy },
  dash: { flex: 1, height: 2, backgroundColor: colors.line },
  codes: { alignItems: 'center', paddingBottom: space.lg },
  shortCode: { letterSpacing: 4, fontVariant: ['tabular-nums'] },
  hint: { paddingHorizontal: space.lg },
  refunded: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xxl },
});
