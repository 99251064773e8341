import { StyleSheet } from 'react-native';

import { colors, radius, space } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `role` is `radio` for one of a set, or `checkbox` for a filter that stands alone. */
export function Chip({ title, icon, chosen = false, role = 'checkbox', onPress, ...props }) {
  const ink = chosen ? 'onNavy' : 'navy';
  return (
    <Touchable
      role={role}
      label={title}
      aria-checked={chosen}
      onPress={() => onPress()}
      style={[styles.chip, chosen && styles.chosen]}
      {...props}
    >
      {icon && <Icon path={icon} size={18} color={ink} />}
      <Text variant="label" color={ink} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + 2,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  title: { flexShrink: 1 },
  chosen: { backgroundColor: colors.navy, borderColor: colors.navy },
});
