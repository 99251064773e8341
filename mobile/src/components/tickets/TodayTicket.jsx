import { mdiChevronRight, mdiQrcode } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';

import { useLargeText } from '../../hooks/useLargeText';
import { useParkClock } from '../../hooks/useParkClock';
import { useSaved } from '../../hooks/useResource';
import { ticketsResource } from '../../stores/tickets';
import { plural } from '../../utils/plural';
import { partyOn } from '../../utils/visits';
import { Card } from '../Card';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { Row } from '../Row';
import { Text } from '../Text';

/** One tap to today's QR code. Nothing on a day without a ticket. */
export function TodayTicket() {
  const navigation = useNavigation();
  const tickets = useSaved(ticketsResource) ?? [];
  const { today } = useParkClock();
  const largeText = useLargeText();
  const party = partyOn(tickets, today).filter((ticket) => ticket.status !== 'refunded');
  if (party.length === 0) return null;

  const next = party.find((ticket) => ticket.status === 'valid') ?? party[0];
  const title = party.length === 1 ? "Show today's ticket" : "Show today's tickets";
  return (
    <Card look="cream" onPress={() => navigation.navigate('TicketQr', { id: next.id })}>
      <Row>
        {!largeText && <IconTile icon={mdiQrcode} tone="orange" size={56} />}
        <Column grow>
          <Text variant="overline" color="orangeInk">
            {next.status === 'used' ? 'Enjoy your day' : 'At the gate'}
          </Text>
          <Text variant="strong">{title}</Text>
          <Text variant="small" color="muted" numberOfLines={1}>
            {party.length === 1 ? next.holderName : plural(party.length, 'guest')}
          </Text>
        </Column>
        <Icon path={mdiChevronRight} />
      </Row>
    </Card>
  );
}
