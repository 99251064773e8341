import { StyleSheet, View } from 'react-native';

import { radius, space, tones } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ text, icon, tone = 'neutral', style }) {
  const { fill, edge, ink } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill, borderColor: edge }, style]}>
      {icon && <Icon path={icon} size={15} color={ink} />}
      <Text variant="tag" color={ink} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md - 2,
    paddingVertical: space.xs + 1,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  text: { flexShrink: 1 },
});
