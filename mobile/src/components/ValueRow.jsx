import { StyleSheet } from 'react-native';

import { Row } from './Row';
import { Text } from './Text';

export function ValueRow({ label, value, total }) {
  return (
    <Row spread style={styles.row}>
      <Text
        variant={total ? 'strong' : 'body'}
        color={total ? 'ink' : 'muted'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        variant={total ? 'title' : 'label'}
        color={total ? 'orangeInk' : 'ink'}
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'baseline' },
  label: { flexShrink: 1 },
  value: { maxWidth: '65%', textAlign: 'right' },
});
