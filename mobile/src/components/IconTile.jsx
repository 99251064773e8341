import { StyleSheet, View } from 'react-native';

import { radius, tones } from '../theme';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'navy', size = 44 }) {
  const { fill, ink } = tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: fill }]}>
      <Icon path={icon} size={Math.round(size * 0.54)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.md, alignItems: 'center', justifyContent: 'center' },
});
