import { StyleSheet } from 'react-native';

import { radius, space, tones } from '../../theme';
import { Column } from '../Column';
import { Text } from '../Text';

export function OrderReference({ reference }) {
  return (
    <Column gap="xs" style={styles.box}>
      <Text variant="overline" color={tones.gold.ink} center>
        Reference
      </Text>
      <Text variant="title" color="orangeInk" center selectable>
        {reference}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: tones.gold.edge,
    backgroundColor: tones.gold.fill,
  },
});
