import { dateText } from '../../utils/dateText';
import { ticketText } from '../../utils/queueText';
import { visitsOf } from '../../utils/visits';
import { Card } from '../Card';
import { ChoiceRow } from '../ChoiceRow';
import { Text } from '../Text';

/** The tickets to tick, by date. `otherGroups` are those whose tickets cannot be had. */
export function GroupMembers({ tickets, today, chosenIds, otherGroups, locked, onToggle }) {
  return visitsOf(tickets, today).upcoming.map(({ date, party }) => (
    <Card key={date}>
      <Text variant="overline" color="orangeInk" heading>
        {date === today ? 'Today' : dateText(date, 'EEEE d MMMM')}
      </Text>
      {party.map((ticket) => {
        const other = otherGroups.find(({ ticketIds }) => ticketIds.includes(ticket.id));
        return (
          <ChoiceRow
            key={ticket.id}
            title={ticket.holderName}
            detail={other ? `Already in ${other.name}` : ticketText(ticket)}
            chosen={chosenIds.includes(ticket.id)}
            disabled={locked || Boolean(other)}
            onChange={(chosen) => onToggle(ticket, chosen)}
          />
        );
      })}
    </Card>
  ));
}
