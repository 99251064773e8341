import { mdiCheck, mdiPlaylistPlus } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useAction } from '../../hooks/useAction';
import { editItinerary, useItineraries } from '../../hooks/useItineraries';
import { useOffline } from '../../hooks/useOffline';
import { useOpenSignIn, useSignedIn } from '../../hooks/useSignedIn';
import { longDate } from '../../utils/dateText';
import { toastError } from '../../utils/toast';
import { Button } from '../Button';
import { Dialog } from '../Dialog';

/** Adds a place to the guest's itinerary, asking which when there are several, or starts one. */
export function AddToItinerary({ place, style }) {
  const navigation = useNavigation();
  const signedIn = useSignedIn();
  const openSignIn = useOpenSignIn();
  const offline = useOffline();
  const { status, plans } = useItineraries();
  const [choosing, setChoosing] = useState(false);
  const [add, busy] = useAction((plan) => editItinerary(plan, { add: place.id }));
  const without = plans.filter(({ stops }) => !stops.some(({ placeId }) => placeId === place.id));

  if (plans.length > 0 && without.length === 0) {
    return (
      <Button
        title="In your itinerary"
        icon={mdiCheck}
        look="secondary"
        onPress={() => navigation.navigate('Itinerary')}
        style={style}
      />
    );
  }

  function retry() {
    toastError(status.error);
    status.refresh();
  }

  function begin() {
    if (!signedIn) openSignIn('Sign in to add this place to your itinerary.');
    else if (!status.data) retry();
    else if (plans.length === 0) navigation.navigate('ItinerarySetup', { add: place.id });
    else if (plans.length === 1) add(plans[0]);
    else setChoosing(true);
  }

  function choose(plan) {
    setChoosing(false);
    add(plan);
  }

  return (
    <>
      <Button
        title="Add to itinerary"
        icon={mdiPlaylistPlus}
        look="secondary"
        busy={busy || (signedIn && !status.data && !status.error && !offline)}
        disabled={offline}
        onPress={begin}
        style={style}
      />
      {choosing && (
        <Dialog title="Add it to which day?" onClose={() => setChoosing(false)}>
          {without.map((plan) => (
            <Button
              key={plan.date}
              title={longDate(plan.date)}
              look="secondary"
              onPress={() => choose(plan)}
            />
          ))}
          <Button title="Cancel" look="quiet" onPress={() => setChoosing(false)} />
        </Dialog>
      )}
    </>
  );
}
