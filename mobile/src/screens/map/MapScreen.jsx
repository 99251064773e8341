import { mdiMapOutline } from '@mdi/js';

import { ResourceStatus } from '../../components/ResourceStatus';
import { Screen } from '../../components/Screen';
import { StateCard } from '../../components/StateCard';
import { useResource } from '../../hooks/useResource';
import { placesResource } from '../../stores/guide';
import { parkResource } from '../../stores/park';
import { MapExplorer } from './MapExplorer';

export default function MapScreen({ navigation, route }) {
  const park = useResource(parkResource);
  const places = useResource(placesResource);

  if (park.data?.map && places.data) {
    return (
      <MapExplorer info={park.data.map} places={places.data} selectedId={route.params?.placeId} />
    );
  }
  return (
    <Screen title="Map">
      {park.data && !park.data.map ? (
        <StateCard
          icon={mdiMapOutline}
          title="This park has no map yet"
          message="The guide lists every ride, show and place to eat."
          action={{ title: 'Open the guide', onPress: () => navigation.navigate('Guide') }}
        />
      ) : (
        <ResourceStatus of={park.data ? places : park} what="the map" />
      )}
    </Screen>
  );
}
