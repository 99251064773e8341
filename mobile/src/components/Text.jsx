import { Text as PlainText } from 'react-native';

import { atTextSize } from '../device/textSize';
import { colors, MAX_TEXT_SCALE, type } from '../theme';

/** `variant` is a name in the theme's `type`; `color` is a name in its `colors`, or a colour. */
export function Text({ variant = 'body', color = 'ink', center, heading, style, ...props }) {
  const look = { color: colors[color] ?? color, textAlign: center ? 'center' : undefined };
  const limit = props.maxFontSizeMultiplier ?? (variant === 'display' ? 1.5 : MAX_TEXT_SCALE);
  return (
    <PlainText
      role={heading ? 'heading' : undefined}
      maxFontSizeMultiplier={limit}
      style={[atTextSize(type[variant], limit), look, style]}
      {...props}
    />
  );
}
