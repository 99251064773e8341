import { NearList } from '../../components/directions/NearList';
import { StartPicker } from '../../components/directions/StartPicker';
import { WithParkPlaces } from '../../components/directions/WithParkPlaces';
import { Screen } from '../../components/Screen';
import { useStartingPoint } from '../../hooks/useStartingPoint';

const TITLE = 'Near me';

function NearMe({ info, places, stepFree }) {
  const start = useStartingPoint(info, places);
  return (
    <Screen title={TITLE} subtitle={!start.asking && `From ${start.name}`} scroll={false}>
      {start.asking ? (
        <StartPicker places={places} start={start} />
      ) : (
        <NearList places={places} start={start} stepFree={stepFree} />
      )}
    </Screen>
  );
}

export default function NearMeScreen() {
  return <WithParkPlaces title={TITLE}>{(park) => <NearMe {...park} />}</WithParkPlaces>;
}
