import { mdiWheelchairAccessibility } from '@mdi/js';

import { filterPlaces, hasAccessNotes } from '../../../../core/placeFilters';
import { Card } from '../../components/Card';
import { AccessFilters } from '../../components/guide/AccessFilters';
import { AccessNotes } from '../../components/guide/AccessNotes';
import { NoMatches } from '../../components/guide/NoMatches';
import { PlaceCount } from '../../components/guide/PlaceCount';
import { PlaceSearchField } from '../../components/guide/PlaceSearchField';
import { MenuRow } from '../../components/MenuRow';
import { ResourceStatus } from '../../components/ResourceStatus';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { StateCard } from '../../components/StateCard';
import { lookOf, whatAndWhere } from '../../config/placeLooks';
import { usePlaceFinder } from '../../hooks/usePlaceFinder';

const NO_FILTERS = { wheelchair: null, avoid: null, companion: false };

function AccessCard({ place, onOpen }) {
  const { icon, tone } = lookOf(place);
  return (
    <Card testID="access-card">
      <MenuRow
        icon={icon}
        tone={tone}
        title={place.name}
        detail={whatAndWhere(place)}
        onPress={onOpen}
      />
      <AccessNotes place={place} />
    </Card>
  );
}

export default function AccessibilityScreen({ navigation }) {
  const { places, found, filters, change, clear, list } = usePlaceFinder(NO_FILTERS);
  const shown = filterPlaces(found.filter(hasAccessNotes), filters);

  if (places.data && !places.data.some(hasAccessNotes)) {
    return (
      <Screen title="Accessibility">
        <StateCard
          icon={mdiWheelchairAccessibility}
          title="No notes yet"
          message="The park has not published accessibility notes. Ask its staff before you ride."
        />
      </Screen>
    );
  }

  return (
    <Screen
      title="Accessibility"
      subtitle="Only places that the park has described"
      scroll={false}
      pinned={<PlaceSearchField value={filters.text} onChange={(text) => change({ text })} />}
    >
      <ScreenList
        ref={list}
        data={shown}
        onRefresh={places.refresh}
        header={
          <>
            <AccessFilters filters={filters} onChange={change} />
            <ResourceStatus of={places} what="accessibility notes" />
            {shown.length > 0 && <PlaceCount count={shown.length} />}
          </>
        }
        empty={places.data && <NoMatches onClear={clear} />}
        renderItem={({ item: place }) => (
          <AccessCard place={place} onOpen={() => navigation.navigate('Place', { id: place.id })} />
        )}
      />
    </Screen>
  );
}
