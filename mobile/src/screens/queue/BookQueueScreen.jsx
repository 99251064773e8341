import { mdiRun } from '@mdi/js';
import { useState } from 'react';

import { canQueue } from '../../../../core/queue';
import { GuestStatus } from '../../components/GuestStatus';
import { Booked } from '../../components/queue/Booked';
import { BookingForm } from '../../components/queue/BookingForm';
import { NeedsTickets } from '../../components/queue/NeedsTickets';
import { RideChoice } from '../../components/queue/RideChoice';
import { Screen } from '../../components/Screen';
import { StateCard } from '../../components/StateCard';
import { useQueueData } from '../../hooks/useQueueData';
import { useResource } from '../../hooks/useResource';
import { useSignedIn } from '../../hooks/useSignedIn';
import { placesResource } from '../../stores/guide';
import { partyOn } from '../../utils/visits';

const TITLE = 'Virtual queue';

function RideList({ rides, onChoose }) {
  if (rides.length === 0) {
    const message = 'Every ride here has an ordinary queue. Wait Times shows how long each is.';
    return <StateCard icon={mdiRun} title="No rides to book" message={message} />;
  }
  return rides.map((ride) => (
    <RideChoice key={ride.id} place={ride} onPress={() => onChoose(ride.id)} />
  ));
}

export default function BookQueueScreen({ route, navigation }) {
  const places = useResource(placesResource);
  const queue = useQueueData(places);
  const signedIn = useSignedIn();
  const [booked, setBooked] = useState();
  // Kept here, so that trying another ride does not ask again who is riding.
  const [who, setWho] = useState();

  const status = (
    <GuestStatus of={queue.status} what="the queue" reason="Sign in to book a ride." />
  );
  if (!queue.ready || !signedIn) return <Screen title={TITLE}>{status}</Screen>;
  if (booked) return <Booked title={TITLE} reservation={booked} queue={queue} />;

  const { today } = queue.clock;
  const tickets = partyOn(queue.tickets, today).filter((ticket) => canQueue(ticket, today));
  const rides = places.data.filter(({ vqEnabled }) => vqEnabled);
  const place = rides.find(({ id }) => id === route.params?.placeId);
  const chooseRide = (placeId) => navigation.setParams({ placeId });

  if (place && tickets.length > 0) {
    return (
      <BookingForm
        key={place.id}
        title={TITLE}
        place={place}
        tickets={tickets}
        queue={queue}
        who={who}
        onWho={setWho}
        onChangeRide={() => chooseRide(undefined)}
        onBooked={setBooked}
      />
    );
  }
  return (
    <Screen title={TITLE} subtitle="Book a time to ride today." onRefresh={queue.status.refresh}>
      {status}
      {tickets.length > 0 ? (
        <RideList rides={rides} onChoose={chooseRide} />
      ) : (
        <NeedsTickets
          title="No ticket for today"
          message="Rides can be booked only on the day of your visit."
        />
      )}
    </Screen>
  );
}
