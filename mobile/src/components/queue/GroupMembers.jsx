import { dateText } from '../../utils/dateText';
import { ticketText } from '../../utils/queueText';
import { visitsOf } from '../../utils/visits';
import { Card } from '../Card';
import { ChoiceRow } from '../ChoiceRow';
import { FewAtATime } from '../FewAtATime';
import { Text } from '../Text';

const DATES_AT_A_TIME = 5;

/** The tickets to tick, by date. `otherGroups` are those whose tickets cannot be had. */
export function GroupMembers({ tickets, today, chosenIds, otherGroups, onToggle }) {
  const { upcoming } = visitsOf(tickets, today);
  const chosenAt = upcoming.findIndex(({ party }) =>
    party.some(({ id }) => chosenIds.includes(id)),
  );
  return (
    <FewAtATime
      items={upcoming}
      count={Math.max(DATES_AT_A_TIME, chosenAt + 1)}
      more="Show later dates"
    >
      {({ date, party }) => (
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
                disabled={Boolean(other)}
                onChange={(chosen) => onToggle(ticket, chosen)}
              />
            );
          })}
        </Card>
      )}
    </FewAtATime>
  );
}
