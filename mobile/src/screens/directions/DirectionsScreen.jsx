import { mdiInformationOutline, mdiMapMarkerOffOutline } from '@mdi/js';
import { useNavigation, useRoute } from '@react-navigation/native';

import { StartPicker } from '../../components/directions/StartPicker';
import { WalkView } from '../../components/directions/WalkView';
import { WithParkPlaces } from '../../components/directions/WithParkPlaces';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { StateCard } from '../../components/StateCard';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useStartingPoint } from '../../hooks/useStartingPoint';

const TITLE = 'Directions';

function UnknownPlace() {
  const openTab = useOpenTab();
  return (
    <Screen title={TITLE}>
      <StateCard
        icon={mdiMapMarkerOffOutline}
        message="This place is not on the park's map."
        action={{ title: 'Open the map', onPress: () => openTab('Map') }}
      />
    </Screen>
  );
}

function Directions({ info, places, stepFree, to, fromId }) {
  const start = useStartingPoint(info, places, fromId);
  const navigation = useNavigation();
  const about = (
    <IconButton
      label={`About ${to.name}`}
      icon={mdiInformationOutline}
      onPress={() => navigation.navigate('Place', { id: to.id })}
    />
  );
  return (
    <Screen title={TITLE} subtitle={`To ${to.name}`} trailing={about} scroll={false}>
      {start.asking ? (
        <StartPicker places={places.filter((place) => place !== to)} start={start} />
      ) : (
        <WalkView info={info} start={start} to={to} stepFree={stepFree} />
      )}
    </Screen>
  );
}

export default function DirectionsScreen() {
  const { params } = useRoute();
  return (
    <WithParkPlaces title={TITLE}>
      {(park) => {
        const to = park.places.find(({ id }) => id === params?.to);
        return to ? <Directions {...park} to={to} fromId={params.from} /> : <UnknownPlace />;
      }}
    </WithParkPlaces>
  );
}
