import { mdiMinus, mdiPlus } from '@mdi/js';
import { StyleSheet } from 'react-native';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

/** Its buttons are named "Add {name}" and "Remove {name}". */
export function Stepper({ name, value, onChange, min = 0, max }) {
  return (
    <Row gap="xs">
      <IconButton
        label={`Remove ${name}`}
        icon={mdiMinus}
        tone="orange"
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="title" center aria-live="polite" style={styles.count}>
        {value}
      </Text>
      <IconButton
        label={`Add ${name}`}
        icon={mdiPlus}
        tone="orange"
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ count: { minWidth: 32 } });
