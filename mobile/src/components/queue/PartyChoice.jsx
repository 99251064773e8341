import { useNavigation } from '@react-navigation/native';

import { holdersText, ticketText } from '../../utils/queueText';
import { Card } from '../Card';
import { ChoiceRow } from '../ChoiceRow';
import { Section } from '../Section';
import { Text } from '../Text';

/** The party of a choice, as `{ticketIds, request}`, or undefined while there is more to choose. */
export function partyFrom({ groupId, alone, ticketId }, groups, tickets) {
  const group = groups.find(({ id }) => id === groupId);
  if (group) return { ticketIds: group.ticketIds, request: { groupId } };
  const own = tickets.length === 1 ? tickets[0] : tickets.find(({ id }) => id === ticketId);
  return alone && own ? { ticketIds: [own.id], request: { ticketIds: [own.id] } } : undefined;
}

/** One of today's groups, or "only me" and then which ticket. */
export function PartyChoice({ groups, tickets, value, onChange }) {
  const navigation = useNavigation();
  const several = tickets.length > 1;
  const newGroup = { title: 'New group', onPress: () => navigation.navigate('Group') };
  return (
    <Section title="Who is riding?" action={several && newGroup}>
      <Card role="radiogroup" aria-label="Who is riding?">
        {groups.map(({ id, name, ticketIds }) => (
          <ChoiceRow
            key={id}
            role="radio"
            title={name}
            detail={holdersText(ticketIds, tickets)}
            chosen={value.groupId === id}
            onChange={() => onChange({ groupId: id })}
          />
        ))}
        <ChoiceRow
          role="radio"
          title="Only me"
          chosen={Boolean(value.alone)}
          onChange={() => onChange({ alone: true, ticketId: value.ticketId })}
        />
      </Card>
      {value.alone && several && (
        <Card role="radiogroup" aria-label="Which ticket is yours?">
          <Text variant="overline" color="orangeInk">
            Which ticket is yours?
          </Text>
          {tickets.map((ticket) => (
            <ChoiceRow
              key={ticket.id}
              role="radio"
              title={ticket.holderName}
              detail={ticketText(ticket)}
              chosen={value.ticketId === ticket.id}
              onChange={() => onChange({ alone: true, ticketId: ticket.id })}
            />
          ))}
        </Card>
      )}
    </Section>
  );
}
