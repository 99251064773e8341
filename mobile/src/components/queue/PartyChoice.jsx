import { useNavigation } from '@react-navigation/native';

import { holdersText } from '../../utils/queueText';
import { Card } from '../Card';
import { ChipChoice } from '../ChipChoice';
import { ChoiceRow } from '../ChoiceRow';
import { Column } from '../Column';
import { Section } from '../Section';
import { Text } from '../Text';

/** The party of a choice, as `{ticketIds, request}`, or undefined while there is more to choose. */
export function partyFrom({ groupId, alone, ticketId }, groups, tickets) {
  const group = groups.find(({ id }) => id === groupId);
  if (group) return { ticketIds: group.ticketIds, request: { groupId } };
  const own = tickets.length === 1 ? tickets[0] : tickets.find(({ id }) => id === ticketId);
  return alone && own ? { ticketIds: [own.id], request: { ticketIds: [own.id] } } : undefined;
}

/** Holders who share a name are told apart by the code on their tickets. */
function ticketOption({ id, holderName, shortCode }, tickets) {
  const shared = tickets.some((other) => other.id !== id && other.holderName === holderName);
  return { value: id, title: shared ? `${holderName} · ${shortCode}` : holderName };
}

/** One of today's groups, or "only me" and then which ticket. */
export function PartyChoice({ groups, tickets, value, onChange }) {
  const navigation = useNavigation();
  const several = tickets.length > 1;
  const newGroup = { title: 'New group', onPress: () => navigation.navigate('Group') };
  return (
    <Section title="Who is riding?" action={several && newGroup}>
      <Card>
        <Column gap="md" role="radiogroup" aria-label="Who is riding?">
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
        </Column>
        {value.alone && several && (
          <>
            <Text variant="label">Which ticket is yours?</Text>
            <ChipChoice
              wrap
              label="Which ticket is yours?"
              options={tickets.map((ticket) => ticketOption(ticket, tickets))}
              value={value.ticketId}
              onChange={(ticketId) => onChange({ alone: true, ticketId })}
            />
          </>
        )}
      </Card>
    </Section>
  );
}
