import { mdiPlus } from '@mdi/js';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { QueueLinks } from '../../components/queue/QueueLinks';
import { ResourceStatus } from '../../components/ResourceStatus';
import { Screen } from '../../components/Screen';
import { NoTickets } from '../../components/tickets/NoTickets';
import { SavedStatus } from '../../components/tickets/SavedStatus';
import { VisitList } from '../../components/tickets/VisitList';
import { useOffline } from '../../hooks/useOffline';
import { useParkClock } from '../../hooks/useParkClock';
import { useResource } from '../../hooks/useResource';
import { useOpenSignIn } from '../../hooks/useSignedIn';
import { useSession } from '../../stores/session';
import { ticketsResource } from '../../stores/tickets';
import { visitsOf } from '../../utils/visits';

const POLL_MS = 30_000;

function NextVisit({ tickets, next }) {
  const signedOut = useSession(({ known, token }) => known && !token);
  const openSignIn = useOpenSignIn();
  const signIn = () => openSignIn('Sign in to keep your tickets up to date.');
  return (
    <>
      {signedOut ? (
        <Notice
          text="You are signed out. Your saved tickets still work at the gate."
          action={{ title: 'Sign in', onPress: signIn }}
        />
      ) : (
        <ResourceStatus of={tickets} what="your tickets" />
      )}
      <SavedStatus of={tickets} />
      <VisitList tickets={next} />
    </>
  );
}

export default function TicketsScreen({ navigation }) {
  const tickets = useResource(ticketsResource, { pollMs: POLL_MS });
  const offline = useOffline();
  const clock = useParkClock();
  const all = tickets.data ?? [];
  // The next visit's codes come first, then the queue, then every other visit.
  const next = visitsOf(all, clock.today).upcoming[0]?.party ?? [];

  return (
    <Screen title="Tickets" subtitle="Your codes open with no signal." onRefresh={tickets.refresh}>
      <Button
        title="Buy tickets"
        icon={mdiPlus}
        disabled={offline}
        onPress={() => navigation.navigate('Shop')}
      />
      {all.length > 0 ? (
        <NextVisit tickets={tickets} next={next} />
      ) : (
        <NoTickets
          of={tickets}
          title="No tickets yet"
          message="Buy tickets for your visit, and their QR codes will wait here."
        />
      )}
      <QueueLinks clock={clock} />
      <VisitList tickets={all.filter((ticket) => !next.includes(ticket))} />
    </Screen>
  );
}
