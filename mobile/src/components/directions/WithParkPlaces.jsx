import { useResource } from '../../hooks/useResource';
import { useStepFree } from '../../hooks/useStepFree';
import { placesResource } from '../../stores/guide';
import { parkResource } from '../../stores/park';
import { ResourceStatus } from '../ResourceStatus';
import { Screen } from '../Screen';

/** Calls `children({info, places, stepFree})` once the phone has all that a walk needs. */
export function WithParkPlaces({ title, children }) {
  const park = useResource(parkResource);
  const places = useResource(placesResource);
  const [stepFree] = useStepFree();
  if (park.data && places.data && stepFree !== null) {
    return children({ info: park.data.map, places: places.data, stepFree });
  }
  return (
    <Screen title={title}>
      <ResourceStatus of={park.data ? places : park} what="the map" />
    </Screen>
  );
}
