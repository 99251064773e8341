import { StyleSheet, View } from 'react-native';

import { space } from '../theme';

/** Children side by side. `spread` pushes them apart; `wrap` lets them run onto more lines. */
export function Row({ gap = 'md', spread, wrap, style, ...props }) {
  const all = [
    styles.row,
    { gap: space[gap] },
    spread && styles.spread,
    wrap && styles.wrap,
    style,
  ];
  return <View style={all} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
