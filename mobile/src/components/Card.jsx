import { StyleSheet, View } from 'react-native';

import { colors, radius, shadow, space } from '../theme';
import { Touchable } from './Touchable';

/** `look` is `plain`, `cream` or `navy`. With `onPress`, the whole card is one button. */
export function Card({ look = 'plain', onPress, style, ...props }) {
  const all = [styles.card, styles[look], style];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={all} {...props} />
  ) : (
    <View style={all} {...props} />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.xl,
    borderRadius: radius.card,
    borderWidth: 1,
    ...shadow.card,
  },
  plain: { backgroundColor: colors.card, borderColor: colors.line },
  cream: { backgroundColor: colors.cream, borderColor: colors.creamEdge },
  navy: { backgroundColor: colors.navy, borderColor: colors.navy },
});
