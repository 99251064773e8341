import { useState } from 'react';

import { TicketsToSave } from '../../components/account/TicketsToSave';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ResourceStatus } from '../../components/ResourceStatus';
import { Screen } from '../../components/Screen';
import { SignInPrompt } from '../../components/SignInPrompt';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useOffline } from '../../hooks/useOffline';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useParkClock } from '../../hooks/useParkClock';
import { useResource } from '../../hooks/useResource';
import { useSignedIn } from '../../hooks/useSignedIn';
import { mayDropReceipt } from '../../stores/checkout';
import { confirm } from '../../stores/confirmation';
import { deleteAccount } from '../../stores/session';
import { ticketsResource } from '../../stores/tickets';
import { plural } from '../../utils/plural';
import { toastDone } from '../../utils/toast';
import { visitsOf } from '../../utils/visits';

const CONSEQUENCES = {
  'What is deleted':
    'Your name and email, your selfie, ride photos and videos, Photo+ Passes, boarding groups and itineraries, and the names on your tickets. Your reservations are cancelled.',
  'What is kept':
    'Orders stay in the park’s accounts, with nothing that says who you are. Only prints that are not yet made are refunded.',
};

const upcomingOf = (tickets, today) =>
  visitsOf(tickets, today)
    .upcoming.flatMap(({ party }) => party)
    .filter(({ status }) => status === 'valid' || status === 'used');

/** The saved copy could lack a ticket that was just bought on another device. */
async function latestTickets() {
  await ticketsResource.reload();
  const { data, error } = ticketsResource.store.getState();
  if (error) throw error;
  return data;
}

const askToDelete = (ticketCount) =>
  confirm({
    title: 'Delete your account?',
    message: ticketCount
      ? `This cannot be undone. The app will no longer show your ${plural(ticketCount, 'upcoming ticket')}, so check that your pictures are saved.`
      : 'This cannot be undone.',
    yes: 'Delete for good',
    no: 'Keep my account',
    destructive: true,
  });

function DeletionSteps() {
  const tickets = useResource(ticketsResource);
  const { today } = useParkClock();
  const upcoming = upcomingOf(tickets.data ?? [], today);
  const offline = useOffline();
  const openTab = useOpenTab();
  const [failure, setFailure] = useState();
  const [remove, busy] = useAction(async () => {
    setFailure(undefined);
    if (!(await mayDropReceipt('Go on with deleting'))) return;
    if (!(await askToDelete(upcomingOf(await latestTickets(), today).length))) return;
    await deleteAccount();
    toastDone('Your account is deleted.');
    openTab('Me');
  }, setFailure);

  return (
    <>
      <ResourceStatus of={tickets} what="your tickets" />
      {upcoming.length > 0 && <TicketsToSave tickets={upcoming} />}
      {Object.entries(CONSEQUENCES).map(([title, text]) => (
        <Card key={title}>
          <Text variant="title" heading>
            {title}
          </Text>
          <Text color="muted">{text}</Text>
        </Card>
      ))}
      {failure && <Notice tone="red" text={failure.message} />}
      <Button
        title="Delete my account"
        look="danger"
        busy={busy}
        disabled={offline}
        onPress={remove}
      />
    </>
  );
}

export default function DeleteAccountScreen() {
  return (
    <Screen title="Delete account">
      {useSignedIn() ? (
        <DeletionSteps />
      ) : (
        <SignInPrompt reason="Sign in to delete your account." />
      )}
    </Screen>
  );
}
