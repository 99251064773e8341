import { useState } from 'react';

import { MAX_GROUP_NAME, MAX_PARTY, partyFault, sameMembers } from '../../../../core/queue';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useOffline } from '../../hooks/useOffline';
import { useSignedIn } from '../../hooks/useSignedIn';
import { confirm } from '../../stores/confirmation';
import { removeGroup, saveGroup } from '../../stores/queue';
import { holdersText } from '../../utils/queueText';
import { toastDone } from '../../utils/toast';
import { Button } from '../Button';
import { Card } from '../Card';
import { Field } from '../Field';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { Text } from '../Text';
import { GroupMembers } from './GroupMembers';

const BLANK = { name: '', ticketIds: [] };

/** Makes or edits a group from `tickets`, the usable ones. The first one ticked sets its date. */
export function GroupForm({ group = BLANK, tickets, queue, notice }) {
  const { groups, active, clock, status } = queue;
  const [name, setName] = useState(group.name);
  const [tickedIds, setTickedIds] = useState(group.ticketIds);
  const [refusal, setRefusal] = useState();
  const signedIn = useSignedIn();
  const cutOff = useOffline() || !signedIn;
  const leave = useLeaveGuard(name !== group.name || !sameMembers(tickedIds, group.ticketIds));

  // A ticket that is refunded meanwhile drops out.
  const members = tickedIds.flatMap((id) => tickets.find((ticket) => ticket.id === id) ?? []);
  const ticketIds = members.map(({ id }) => id);
  const locked = Boolean(group.id) && active.some(({ groupId }) => groupId === group.id);

  function toggle(ticket, chosen) {
    const next = chosen ? [...members, ticket] : members.filter((other) => other !== ticket);
    const fault = partyFault(next, next[0]?.visitDate, clock.today);
    setRefusal(fault);
    if (!fault) setTickedIds(next.map(({ id }) => id));
  }

  function refused(error) {
    // The notice asks for a sign-in, and goes once that is done.
    setRefusal(error.status === 401 ? undefined : error);
    status.refresh();
  }

  const [save, saving] = useAction(async () => {
    if (members.length === 0) return setRefusal({ message: 'Tick at least one ticket.' });
    await saveGroup(group.id, { name, visitDate: members[0].visitDate, ticketIds });
    toastDone('Group saved.');
    return leave();
  }, refused);

  const [remove, removing] = useAction(async () => {
    const question = { title: `Delete ${group.name}?`, message: 'Its tickets stay valid.' };
    if (!(await confirm({ ...question, yes: 'Delete', destructive: true }))) return;
    await removeGroup(group.id);
    toastDone('Group deleted.');
    leave();
  }, refused);

  // The server checks the name, which keeps the form libraries out of the app's first load.
  const nameFault = refusal?.details?.field === 'name' && refusal.message.replace('name: ', '');
  const footer = (
    <>
      {refusal && !nameFault && <Notice tone="red" text={refusal.message} />}
      <Button title="Save group" busy={saving} disabled={cutOff || removing} onPress={save} />
    </>
  );

  return (
    <Screen
      title={group.id ? 'Edit group' : 'New group'}
      subtitle={`Up to ${MAX_PARTY} tickets for one date`}
      footer={footer}
    >
      {notice}
      <Card>
        <Field
          label="Group name"
          value={name}
          onChangeText={(text) => {
            setName(text);
            setRefusal(undefined);
          }}
          error={nameFault}
          maxLength={MAX_GROUP_NAME}
          autoCapitalize="words"
          enterKeyHint="done"
        />
      </Card>
      {locked && (
        <Notice text="This group has a reservation. Until it is used or cancelled, only the name can change." />
      )}
      <Section title="Tickets">
        {locked ? (
          <Card>
            <Text>{holdersText(group.ticketIds, tickets)}</Text>
          </Card>
        ) : (
          <GroupMembers
            tickets={tickets}
            today={clock.today}
            chosenIds={ticketIds}
            otherGroups={groups.filter(({ id }) => id !== group.id)}
            onToggle={toggle}
          />
        )}
      </Section>
      {Boolean(group.id) && (
        <Button
          title="Delete group"
          look="danger"
          busy={removing}
          disabled={cutOff || locked || saving}
          onPress={remove}
        />
      )}
    </Screen>
  );
}
