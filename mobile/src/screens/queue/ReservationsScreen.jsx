import { mdiClockCheckOutline, mdiPlus } from '@mdi/js';

import { hasEnded, reservationStatus } from '../../../../core/queue';
import { Button } from '../../components/Button';
import { FewAtATime } from '../../components/FewAtATime';
import { GuestStatus } from '../../components/GuestStatus';
import { ReservationCard } from '../../components/queue/ReservationCard';
import { ReturnActions } from '../../components/queue/ReturnActions';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StateCard } from '../../components/StateCard';
import { useOffline } from '../../hooks/useOffline';
import { useParkClock } from '../../hooks/useParkClock';
import { useResource, useSaved } from '../../hooks/useResource';
import { parkResource } from '../../stores/park';
import { reservationsResource } from '../../stores/queue';
import { ticketsResource } from '../../stores/tickets';

const TITLE = 'My Reservations';
const POLL_MS = 30_000;
const PAST_AT_A_TIME = 10;

/** The first scan redeems a reservation, but it stays upcoming for the rest of the party. */
const isUpcoming = (reservation, now) =>
  ['booked', 'redeemed'].includes(reservation.status) &&
  !hasEnded(reservation, now) &&
  reservation.passedTicketIds.length < reservation.ticketIds.length;

export default function ReservationsScreen({ navigation }) {
  const { now, parkTime, today } = useParkClock(1000);
  const park = useResource(parkResource);
  const reservations = useResource(reservationsResource, { pollMs: POLL_MS });
  const tickets = useSaved(ticketsResource);
  const offline = useOffline();

  const notice = (
    <GuestStatus
      of={reservations.data && !parkTime ? park : reservations}
      what="your reservations"
      reason={`Sign in to ${reservations.data ? 'book or cancel a ride' : 'see your reservations'}.`}
    />
  );
  if (!reservations.data || !parkTime) return <Screen title={TITLE}>{notice}</Screen>;

  const upcoming = reservations.data
    .filter((reservation) => isUpcoming(reservation, now))
    .sort((a, b) => Date.parse(a.start) - Date.parse(b.start));
  const past = reservations.data.filter((reservation) => !upcoming.includes(reservation));
  const cardFor = (reservation) => (
    <ReservationCard
      key={reservation.id}
      reservation={reservation}
      status={reservationStatus(reservation, now)}
      tickets={tickets}
      parkTime={parkTime}
      today={today}
    >
      {upcoming.includes(reservation) && <ReturnActions reservation={reservation} now={now} />}
    </ReservationCard>
  );

  return (
    <Screen title={TITLE} onRefresh={reservations.refresh}>
      {notice}
      {upcoming.length > 0 ? (
        <Section title="Upcoming">{upcoming.map(cardFor)}</Section>
      ) : (
        <StateCard
          icon={mdiClockCheckOutline}
          title="Nothing booked"
          message="On the day of your visit, book a time to ride and enjoy the park until then."
        />
      )}
      <Button
        title="Book a ride"
        icon={mdiPlus}
        look={upcoming.length > 0 ? 'secondary' : 'primary'}
        disabled={offline}
        onPress={() => navigation.navigate('BookQueue')}
      />
      {past.length > 0 && (
        <Section title="Past">
          <FewAtATime items={past} count={PAST_AT_A_TIME} more="Show earlier reservations">
            {cardFor}
          </FewAtATime>
        </Section>
      )}
    </Screen>
  );
}
