import { StyleSheet } from 'react-native';

import { useLargeText } from '../hooks/useLargeText';
import { Row } from './Row';
import { Text } from './Text';

export function ValueRow({ label, value, total }) {
  const stacked = useLargeText();
  return (
    <Row spread wrap={stacked} style={styles.row}>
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
        style={stacked ? styles.label : styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'baseline', rowGap: 0 },
  label: { flexShrink: 1, maxWidth: '100%' },
  value: { maxWidth: '65%', textAlign: 'right' },
});
