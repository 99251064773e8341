import { Screen } from '../../components/Screen';
import { NoTickets } from '../../components/tickets/NoTickets';
import { PartyPager } from '../../components/tickets/PartyPager';
import { SavedStatus } from '../../components/tickets/SavedStatus';
import { TicketActions } from '../../components/tickets/TicketActions';
import { useGateDisplay } from '../../hooks/useGateDisplay';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useParkClock } from '../../hooks/useParkClock';
import { useResource, useSaved } from '../../hooks/useResource';
import { ticketsResource } from '../../stores/tickets';
import { partyOn, statusOn } from '../../utils/visits';

const AT_THE_GATE_POLL_MS = 2500;
const POLL_MS = 30_000;

function Party({ party, ticket, clock, onChange }) {
  useGateDisplay(party);
  return (
    <>
      <PartyPager party={party} index={party.indexOf(ticket)} clock={clock} onChange={onChange} />
      {statusOn(ticket, clock.today) === 'valid' && (
        <TicketActions ticket={ticket} parkName={clock.park?.name} />
      )}
    </>
  );
}

export default function TicketQrScreen({ navigation, route }) {
  const openTab = useOpenTab();
  const clock = useParkClock();
  const all = useSaved(ticketsResource) ?? [];
  const ticket = all.find(({ id }) => id === route.params?.id);
  const party = partyOn(all, ticket?.visitDate);
  const awaitingScan = partyOn(party, clock.today).some(({ status }) => status === 'valid');
  const tickets = useResource(ticketsResource, {
    pollMs: awaitingScan ? AT_THE_GATE_POLL_MS : POLL_MS,
  });

  return (
    <Screen onNavy title="Your ticket" subtitle={clock.park?.name}>
      {ticket ? (
        <>
          <Party
            party={party}
            ticket={ticket}
            clock={clock}
            onChange={({ id }) => navigation.setParams({ id })}
          />
          <SavedStatus of={tickets} onNavy />
        </>
      ) : (
        <NoTickets
          of={tickets}
          title="Ticket not found"
          message="This ticket is not among yours on this phone."
          action={{ title: 'See your tickets', onPress: () => openTab('Tickets') }}
        />
      )}
    </Screen>
  );
}
