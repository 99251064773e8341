import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, StyleSheet } from 'react-native';

import { radius, tones } from '../../theme';
import { Icon } from '../Icon';

/** A large round icon that springs in, unless the guest has asked for less motion. */
export function OutcomeMark({ icon, tone }) {
  const [scale] = useState(() => new Animated.Value(1));

  useEffect(() => {
    let shown = true;
    AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
      if (reduced || !shown) return;
      scale.setValue(0.6);
      Animated.spring(scale, { toValue: 1, friction: 5, useNativeDriver: true }).start();
    });
    return () => {
      shown = false;
    };
  }, [scale, icon]);

  const { fill, edge, ink } = tones[tone];
  const look = { backgroundColor: fill, borderColor: edge, transform: [{ scale }] };
  return (
    <Animated.View style={[styles.mark, look]}>
      <Icon path={icon} size={48} color={ink} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 84,
    height: 84,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
