import { Text as PlainText } from 'react-native';

import { colors, type } from '../theme';

/** `variant` is a name in the theme's `type`; `color` is a name in its `colors`, or a colour. */
export function Text({ variant = 'body', color = 'ink', center, heading, style, ...props }) {
  const look = { color: colors[color] ?? color, textAlign: center ? 'center' : undefined };
  return (
    <PlainText
      role={heading ? 'heading' : undefined}
      maxFontSizeMultiplier={variant === 'display' ? 1.5 : 2}
      style={[type[variant], look, style]}
      {...props}
    />
  );
}
