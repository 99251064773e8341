import { mdiHeart } from '@mdi/js';
import { View } from 'react-native';

import { heightLabel } from '../../../../core/heightRule';
import { filterPlaces } from '../../../../core/placeFilters';
import { GuideFilters } from '../../components/guide/GuideFilters';
import { NoMatches } from '../../components/guide/NoMatches';
import { PlaceCount } from '../../components/guide/PlaceCount';
import { PlaceFinderBar } from '../../components/guide/PlaceFinderBar';
import { PlaceRow } from '../../components/guide/PlaceRow';
import { Icon } from '../../components/Icon';
import { ResourceStatus } from '../../components/ResourceStatus';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { usePlaceFinder } from '../../hooks/usePlaceFinder';
import { useSaved } from '../../hooks/useResource';
import { useWaits } from '../../hooks/useWaits';
import { favouritesResource } from '../../stores/favourites';

const NO_FILTERS = { type: null, childHeightCm: null, wheelchair: null, favourites: false };

const FAVOURITE_MARK = (
  <View accessible role="img" aria-label="Favourite">
    <Icon path={mdiHeart} size={20} color="red" />
  </View>
);

function whyEmpty({ favourites, wheelchair }, favouriteIds) {
  if (favourites && favouriteIds.length === 0)
    return 'Open a place and tap the heart to keep it here.';
  if (wheelchair)
    return 'Places whose wheelchair access is not known are left out. Try fewer filters.';
  return undefined;
}

export default function GuideScreen({ navigation }) {
  const { places, found, filters, change, clear, list } = usePlaceFinder(NO_FILTERS);
  const { status, waitOf } = useWaits();
  const favouriteIds = useSaved(favouritesResource) ?? [];
  const shown = filterPlaces(found, { ...filters, ids: filters.favourites && favouriteIds });

  return (
    <Screen
      title="Park guide"
      scroll={false}
      pinned={<PlaceFinderBar filters={filters} change={change} />}
    >
      <ScreenList
        ref={list}
        data={shown}
        onRefresh={() => Promise.all([places.refresh(), status.refresh()])}
        header={
          <>
            <GuideFilters filters={filters} onChange={change} />
            <ResourceStatus of={places} what="the guide" />
            {shown.length > 0 && <PlaceCount count={shown.length} />}
          </>
        }
        empty={
          places.data && <NoMatches message={whyEmpty(filters, favouriteIds)} onClear={clear} />
        }
        renderItem={({ item: place }) => (
          <PlaceRow
            place={place}
            wait={waitOf(place)}
            detail={place.heightMinCm || place.heightMaxCm ? heightLabel(place) : null}
            trailing={favouriteIds.includes(place.id) && FAVOURITE_MARK}
            onPress={() => navigation.navigate('Place', { id: place.id })}
          />
        )}
      />
    </Screen>
  );
}
