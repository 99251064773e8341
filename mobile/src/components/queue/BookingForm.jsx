import { useNavigation } from '@react-navigation/native';

import { hasEnded, placesLeft } from '../../../../core/queue';
import { useBooking } from '../../hooks/useBooking';
import { useOffline } from '../../hooks/useOffline';
import { useResource } from '../../hooks/useResource';
import { slotsResource } from '../../stores/queue';
import { plural } from '../../utils/plural';
import { holdersText, windowText } from '../../utils/queueText';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { ResourceStatus } from '../ResourceStatus';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { PartyChoice, partyFrom } from './PartyChoice';
import { RideChoice } from './RideChoice';
import { SlotChoice } from './SlotChoice';

const POLL_MS = 30_000;

/** Says who in the party holds a reservation already, if anyone does. */
function clashOf({ ticketIds }, active, tickets) {
  const held = active.find((other) => other.ticketIds.some((id) => ticketIds.includes(id)));
  if (!held) return null;
  const ids = ticketIds.filter((id) => held.ticketIds.includes(id));
  const who = ids.length === 1 ? `${holdersText(ids, tickets)} already has` : 'You already have';
  return `${who} a reservation for ${held.placeName}. Ride or cancel it before booking another.`;
}

const shortfallOf = (slot, { ticketIds }) =>
  placesLeft(slot) < ticketIds.length &&
  `That slot has only ${plural(placesLeft(slot), 'place')} left, and there are ${ticketIds.length} of you. Choose another time.`;

/** The party and the slot for one ride. `tickets` are today's usable ones. */
export function BookingForm({ title, place, tickets, queue, who, onWho, onChangeRide, onBooked }) {
  const { clock, status } = queue;
  const navigation = useNavigation();
  const offline = useOffline();
  const slots = useResource(slotsResource(place.id), { pollMs: POLL_MS });
  const groups = queue.groups.filter(({ visitDate }) => visitDate === clock.today);
  const choice = who ?? { alone: groups.length === 0 };
  const party = partyFrom(choice, groups, tickets);
  const booking = useBooking({
    placeId: place.id,
    partyRequest: party?.request,
    onBooked,
    onStale: status.refresh,
  });

  const open = slots.data?.filter((slot) => !hasEnded(slot, clock.now) && placesLeft(slot) > 0);
  const slot = open?.find(({ id }) => id === booking.slotId);
  const clash = party && !booking.busy && clashOf(party, queue.active, tickets);
  const shortfall = party && slot && shortfallOf(slot, party);
  const problem = !clash && (shortfall || booking.refusal);

  function chooseParty(next) {
    onWho(next);
    booking.forgetRefusal();
  }

  function openReservations() {
    booking.forgetRefusal();
    navigation.navigate('Reservations');
  }

  const footer = (
    <>
      {Boolean(problem) && <Notice tone="red" text={problem} />}
      <Button
        title={slot && party ? `Confirm ${windowText(slot, clock.parkTime)}` : 'Confirm'}
        busy={booking.busy}
        disabled={offline || !party || !slot || Boolean(clash || shortfall)}
        onPress={booking.confirm}
      />
    </>
  );

  return (
    <Screen title={title} footer={footer} onRefresh={slots.refresh}>
      <ResourceStatus of={status} what="your tickets" />
      <RideChoice place={place} chosen onPress={onChangeRide} />
      <PartyChoice groups={groups} tickets={tickets} value={choice} onChange={chooseParty} />
      {Boolean(clash) && (
        <>
          <Notice tone="red" text={clash} />
          <Button title="My Reservations" look="secondary" onPress={openReservations} />
        </>
      )}
      {party && !clash && (
        <Section title="When?">
          <ResourceStatus of={slots} what="the times" />
          {open && (
            <SlotChoice slots={open} clock={clock} value={slot?.id} onChange={booking.choose} />
          )}
        </Section>
      )}
    </Screen>
  );
}
