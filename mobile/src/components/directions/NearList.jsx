import { mdiDirections, mdiHumanMaleFemale, mdiMapMarkerOffOutline, mdiMedicalBag } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { CATEGORIES } from '../../../../core/placeCategories';
import { PLACE_TYPE_CHOICES } from '../../config/placeLooks';
import { useNearestPlaces } from '../../hooks/useNearestPlaces';
import { useWaits } from '../../hooks/useWaits';
import { straightLineText, walkText } from '../../utils/walkText';
import { ChipChoice } from '../ChipChoice';
import { PlaceRow } from '../guide/PlaceRow';
import { Icon } from '../Icon';
import { ScreenList } from '../ScreenList';
import { StateCard } from '../StateCard';
import { WalkOptions } from './WalkOptions';

const [EVERYTHING, ...TYPES] = PLACE_TYPE_CHOICES;
const KINDS = [
  EVERYTHING,
  { value: 'toilets', title: CATEGORIES.toilets.label, icon: mdiHumanMaleFemale },
  ...TYPES,
  { value: 'firstAid', title: CATEGORIES.firstAid.label, icon: mdiMedicalBag },
];

export function NearList({ places, start, stepFree }) {
  const navigation = useNavigation();
  const { waitOf } = useWaits();
  const [kind, setKind] = useState(EVERYTHING.value);
  const nearest = useNearestPlaces(places, start, stepFree);
  const from = start.place && { from: start.place.id };
  const isWanted = ({ place }) => [EVERYTHING.value, place.type, place.category].includes(kind);

  const renderItem = ({ item: { place, metres, walkable } }) => (
    <PlaceRow
      place={place}
      wait={waitOf(place)}
      detail={walkable ? walkText(metres) : straightLineText(metres)}
      trailing={<Icon path={mdiDirections} color="orangeInk" />}
      onPress={() => navigation.navigate('Directions', { to: place.id, ...from })}
    />
  );

  return (
    <ScreenList
      data={nearest?.filter(isWanted) ?? []}
      keyExtractor={({ place }) => place.id}
      renderItem={renderItem}
      header={
        <>
          <WalkOptions start={start} />
          <ChipChoice label="Kind of place" options={KINDS} value={kind} onChange={setKind} />
        </>
      }
      empty={
        nearest ? (
          <StateCard
            icon={mdiMapMarkerOffOutline}
            message="No places of this kind. Try another filter."
          />
        ) : (
          <StateCard message="Measuring the walks…" />
        )
      }
    />
  );
}
