import { mdiMapMarkerOutline, mdiWheelchairAccessibility } from '@mdi/js';

import { useStepFree } from '../../hooks/useStepFree';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { Row } from '../Row';

export function WalkOptions({ start }) {
  const [stepFree, chooseStepFree] = useStepFree();
  return (
    <Row wrap spread gap="sm">
      <Chip
        title="Step-free"
        icon={mdiWheelchairAccessibility}
        chosen={stepFree}
        onPress={() => chooseStepFree(!stepFree)}
      />
      <Button
        small
        look="quiet"
        title="Change start"
        icon={mdiMapMarkerOutline}
        onPress={start.change}
      />
    </Row>
  );
}
