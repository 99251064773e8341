import { useNavigation } from '@react-navigation/native';

import { sortWaits } from '../../../../core/waits';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useSaved } from '../../hooks/useResource';
import { useWaits } from '../../hooks/useWaits';
import { placesResource } from '../../stores/guide';
import { PlaceRow } from '../guide/PlaceRow';
import { Section } from '../Section';

const SHOWN = 3;

/** Nothing while no ride has a recent figure, since an old one would send guests the wrong way. */
export function ShortestWaits() {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { waitOf } = useWaits();
  const rows = (useSaved(placesResource) ?? [])
    .filter((place) => place.type === 'ride')
    .map((place) => ({ place, wait: waitOf(place) }))
    .filter(({ wait }) => Number.isFinite(wait?.minutes) && !wait.stale);
  if (rows.length === 0) return null;

  const action = { title: 'See all', label: 'See all wait times', onPress: () => openTab('Waits') };
  return (
    <Section overline="Right now" title="Shortest waits" action={action}>
      {sortWaits(rows, 'wait')
        .slice(0, SHOWN)
        .map(({ place, wait }) => (
          <PlaceRow
            key={place.id}
            place={place}
            wait={wait}
            onPress={() => navigation.navigate('Place', { id: place.id })}
          />
        ))}
    </Section>
  );
}
