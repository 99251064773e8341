import { View } from 'react-native';

import { space } from '../theme';

/** Children one under another. In a Row, `grow` takes the width that is left. */
export function Column({ gap, grow, style, ...props }) {
  return <View style={[{ gap: space[gap], flex: grow ? 1 : undefined }, style]} {...props} />;
}
