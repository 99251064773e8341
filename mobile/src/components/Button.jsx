import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radius, size, space, tones } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { fill: colors.orange, edge: colors.orange, ink: colors.ink },
  secondary: { fill: colors.card, edge: colors.orange, ink: colors.orangeInk },
  navy: { fill: colors.navy, edge: colors.navy, ink: colors.onNavy },
  danger: { fill: colors.card, edge: colors.red, ink: colors.red },
  quiet: { fill: 'transparent', edge: 'transparent', ink: colors.navy },
  glass: tones.glass,
};

/** `label` replaces the title for screen readers, where the title alone would be unclear. */
export function Button({ title, label, icon, look = 'primary', small, busy, disabled, ...props }) {
  const { fill, edge, ink } = LOOKS[look];
  const colours = { backgroundColor: fill, borderColor: edge };
  return (
    <Touchable
      label={label ?? title}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => props.onPress()}
      style={[styles.button, small && styles.small, colours, props.style]}
    >
      {busy && <ActivityIndicator color={ink} aria-hidden />}
      {icon && !busy && <Icon path={icon} size={20} color={ink} />}
      <Text variant={small ? 'label' : 'strong'} color={ink} center style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1.5,
  },
  small: { minHeight: size.target, paddingHorizontal: space.md, borderRadius: radius.md },
  title: { flexShrink: 1 },
});
