import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { TABS } from '../config/tabs';
import { useBottomEdge } from '../hooks/useBottomSpace';
import { colors, radius, shadow, size, space } from '../theme';

export function TabBar({ active, onSelect }) {
  return (
    <View role="tablist" style={[styles.bar, { bottom: useBottomEdge() }]}>
      {TABS.map(({ name, title, icon }) => {
        const color = name === active ? 'orangeOnNavy' : 'onNavyMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            label={title}
            aria-selected={name === active}
            onPress={() => onSelect(name)}
            style={styles.tab}
          >
            <Icon path={icon} size={25} color={color} />
            <Text variant="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: space.xl,
    right: space.xl,
    height: size.tabBar,
    flexDirection: 'row',
    paddingHorizontal: space.sm,
    borderRadius: radius.bar,
    backgroundColor: colors.navy,
    ...shadow.floating,
  },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
