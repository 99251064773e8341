import {
  mdiMapMarkerOffOutline,
  mdiMapMarkerOutline,
  mdiMapMarkerQuestionOutline,
  mdiTimerOutline,
  mdiWalk,
} from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { AccessNotes } from '../../components/guide/AccessNotes';
import { FavouriteButton } from '../../components/guide/FavouriteButton';
import { PlaceFacts } from '../../components/guide/PlaceFacts';
import { PlaceGallery } from '../../components/guide/PlaceGallery';
import { PlaceShowTimes } from '../../components/guide/PlaceShowTimes';
import { PlaceSummary } from '../../components/guide/PlaceSummary';
import { AddToItinerary } from '../../components/itinerary/AddToItinerary';
import { ResourceStatus } from '../../components/ResourceStatus';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { StateCard } from '../../components/StateCard';
import { Text } from '../../components/Text';
import { whatAndWhere } from '../../config/placeLooks';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useResource, useSaved } from '../../hooks/useResource';
import { placeResource, placesResource } from '../../stores/guide';
import { parkResource } from '../../stores/park';

function PlaceDetail({ place }) {
  const navigation = useNavigation();
  const hasMap = Boolean(useSaved(parkResource)?.map);
  const openTab = useOpenTab();

  return (
    <Screen
      title={place.name}
      subtitle={whatAndWhere(place)}
      trailing={<FavouriteButton place={place} />}
    >
      <PlaceGallery key={place.id} place={place} />
      <PlaceSummary place={place} />
      {hasMap && (
        <Row wrap gap="sm">
          <Button
            title="Directions"
            icon={mdiWalk}
            onPress={() => navigation.navigate('Directions', { to: place.id })}
            style={styles.action}
          />
          <Button
            title="Show on map"
            icon={mdiMapMarkerOutline}
            look="secondary"
            onPress={() => openTab('Map', { placeId: place.id })}
            style={styles.action}
          />
        </Row>
      )}
      <Row wrap gap="sm">
        {place.vqEnabled && (
          <Button
            title="Book VQ"
            icon={mdiTimerOutline}
            look="navy"
            onPress={() => navigation.navigate('BookQueue', { placeId: place.id })}
            style={styles.action}
          />
        )}
        <AddToItinerary place={place} style={styles.action} />
      </Row>
      <PlaceShowTimes place={place} />
      <PlaceFacts place={place} />
      <Card>
        <Text variant="title" heading>
          Accessibility
        </Text>
        <AccessNotes place={place} />
      </Card>
    </Screen>
  );
}

/** A link or an old itinerary can name a place that the guide has dropped, or has yet to load. */
function UnlistedPlace({ id }) {
  const navigation = useNavigation();
  const lookup = useResource(placeResource(id));
  const place = lookup.data;
  if (place && !place.retired) return <PlaceDetail place={place} />;

  return (
    <Screen title={place?.name ?? 'Place'} subtitle={place && whatAndWhere(place)}>
      {place || lookup.error?.code === 'notFound' ? (
        <StateCard
          icon={place ? mdiMapMarkerOffOutline : mdiMapMarkerQuestionOutline}
          message={place ? `${place.name} has closed for good.` : 'This place is not in the guide.'}
          action={{ title: 'Browse the guide', onPress: () => navigation.popTo('Guide') }}
        />
      ) : (
        <ResourceStatus of={lookup} what="this place" />
      )}
    </Screen>
  );
}

export default function PlaceScreen({ route }) {
  const places = useResource(placesResource);
  const place = places.data?.find(({ id }) => id === route.params.id);
  if (place) return <PlaceDetail place={place} />;
  if (places.data) return <UnlistedPlace id={route.params.id} />;
  return (
    <Screen title="Place">
      <ResourceStatus of={places} what="this place" />
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
