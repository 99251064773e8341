import { StyleSheet } from 'react-native';

import { colors, radius, size, tones } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const PLAIN = { fill: colors.card, edge: colors.line, ink: colors.navy };

export function IconButton({ icon, tone, onPress, style, ...props }) {
  const { fill, edge, ink } = tones[tone] ?? PLAIN;
  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.round, { backgroundColor: fill, borderColor: edge }, style]}
      {...props}
    >
      <Icon path={icon} color={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  round: {
    width: size.target,
    height: size.target,
    borderRadius: radius.pill,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
