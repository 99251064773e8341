import { ScrollView, StyleSheet } from 'react-native';

import { space } from '../theme';

/** A row that scrolls sideways, out to the screen's edges. It sits inside the gutter. */
export function SideScroller({ gap = 'sm', ...props }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={{ gap: space[gap], paddingHorizontal: space.gutter }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
});
