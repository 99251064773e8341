import {
  mdiAccountMultipleOutline,
  mdiEarHearing,
  mdiInformationOutline,
  mdiWheelchairAccessibility,
} from '@mdi/js';
import { StyleSheet } from 'react-native';

import { SENSORY_LABELS, WHEELCHAIR_LABELS } from '../../../../core/placeCategories';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';

function notesOf({ access: { wheelchair, sensory, companion }, accessibility }) {
  return [
    [mdiWheelchairAccessibility, WHEELCHAIR_LABELS[wheelchair] ?? 'Wheelchair access not known'],
    [mdiEarHearing, sensory.map((tag) => SENSORY_LABELS[tag]).join(' · ')],
    [mdiAccountMultipleOutline, companion],
    ...accessibility.map((note) => [mdiInformationOutline, note]),
  ].filter(([, text]) => text);
}

export function AccessNotes({ place }) {
  return (
    <Column gap="sm">
      {notesOf(place).map(([icon, text], index) => (
        <Row key={index} style={styles.note}>
          <Icon path={icon} />
          <Column grow>
            <Text>{text}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ note: { alignItems: 'flex-start' } });
