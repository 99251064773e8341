import { mdiMapMarkerPath, mdiPlus } from '@mdi/js';

import { heightLabel } from '../../../../core/heightRule';
import { filterPlaces } from '../../../../core/placeFilters';
import { NoMatches } from '../../components/guide/NoMatches';
import { PlaceFinderBar } from '../../components/guide/PlaceFinderBar';
import { PlaceRow } from '../../components/guide/PlaceRow';
import { Icon } from '../../components/Icon';
import { ResourceStatus } from '../../components/ResourceStatus';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { StateCard } from '../../components/StateCard';
import { useAction } from '../../hooks/useAction';
import { editItinerary, useItineraries } from '../../hooks/useItineraries';
import { usePlaceFinder } from '../../hooks/usePlaceFinder';
import { shortDate } from '../../utils/dateText';

export default function AddStopScreen({ navigation, route }) {
  const { status, plans } = useItineraries();
  const { places, found, filters, change, clear, list } = usePlaceFinder({ type: null });
  const plan = plans.find(({ date }) => date === route.params?.date);
  const showPlan = () => navigation.popTo('Itinerary', plan && { date: plan.date });
  const [add, busy] = useAction(async (place) => {
    await editItinerary(plan, { add: place.id });
    showPlan();
  });

  if (!plan) {
    return (
      <Screen title="Add a stop">
        {status.loading || status.error ? (
          <ResourceStatus of={{ ...status, data: undefined }} what="your itinerary" />
        ) : (
          <StateCard
            icon={mdiMapMarkerPath}
            message="Open an itinerary to add to it."
            action={{ title: 'Open itinerary', onPress: showPlan }}
          />
        )}
      </Screen>
    );
  }

  const planned = new Set(plan.stops.map(({ placeId }) => placeId));
  return (
    <Screen
      title="Add a stop"
      subtitle={busy ? 'Adding…' : `To your itinerary for ${shortDate(plan.date)}`}
      scroll={false}
      pinned={<PlaceFinderBar filters={filters} change={change} />}
    >
      <ScreenList
        ref={list}
        data={filterPlaces(found, filters).filter(({ id }) => !planned.has(id))}
        header={<ResourceStatus of={places} what="the guide" />}
        empty={
          places.data && (
            <NoMatches
              message="Places that are already in your itinerary are left out."
              onClear={clear}
            />
          )
        }
        renderItem={({ item: place }) => (
          <PlaceRow
            place={place}
            detail={heightLabel(place)}
            trailing={<Icon path={mdiPlus} color="orangeInk" />}
            onPress={() => add(place)}
          />
        )}
      />
    </Screen>
  );
}
