import { mdiMapMarkerOutline, mdiMapMarkerQuestionOutline, mdiWalk } from '@mdi/js';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { AccessNotes } from '../../components/guide/AccessNotes';
import { FavouriteButton } from '../../components/guide/FavouriteButton';
import { PlaceFacts } from '../../components/guide/PlaceFacts';
import { PlaceGallery } from '../../components/guide/PlaceGallery';
import { PlaceShowTimes } from '../../components/guide/PlaceShowTimes';
import { PlaceSummary } from '../../components/guide/PlaceSummary';
import { ResourceStatus } from '../../components/ResourceStatus';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { StateCard } from '../../components/StateCard';
import { Text } from '../../components/Text';
import { whatAndWhere } from '../../config/placeLooks';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useResource, useSaved } from '../../hooks/useResource';
import { placesResource } from '../../stores/guide';
import { parkResource } from '../../stores/park';

export default function PlaceScreen({ navigation, route }) {
  const places = useResource(placesResource);
  const hasMap = Boolean(useSaved(parkResource)?.map);
  const openTab = useOpenTab();
  const place = places.data?.find(({ id }) => id === route.params.id);

  if (!place) {
    return (
      <Screen title="Place">
        <ResourceStatus of={places} what="this place" />
        {places.data && (
          <StateCard
            icon={places.loading ? undefined : mdiMapMarkerQuestionOutline}
            message={
              places.loading
                ? 'Loading this place…'
                : 'This place is not in the guide. It may have closed for good.'
            }
            action={{ title: 'Browse the guide', onPress: () => navigation.popTo('Guide') }}
          />
        )}
      </Screen>
    );
  }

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

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
