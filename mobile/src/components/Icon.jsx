import Svg, { Path } from 'react-native-svg';

import { colors } from '../theme';

/** A decorative Material Community icon. `path` is an import from @mdi/js. */
export function Icon({ path, size = 22, color = 'navy' }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={{ flexShrink: 0 }}>
      <Path d={path} fill={colors[color] ?? color} />
    </Svg>
  );
}
