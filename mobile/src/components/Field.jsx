import { mdiEyeOffOutline, mdiEyeOutline } from '@mdi/js';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { atTextSize } from '../device/textSize';
import { colors, MAX_TEXT_SCALE, radius, size, space, type } from '../theme';
import { Column } from './Column';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** A labelled input with its error beside it. `secret` hides the text until the guest shows it. */
export function Field({ label, hideLabel, hint, error, icon, secret, trailing, ...props }) {
  const [shown, setShown] = useState(false);
  return (
    <Column gap="xs">
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, error && styles.wrong]}>
        {icon && (
          <View style={styles.icon}>
            <Icon path={icon} color="muted" />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          secureTextEntry={secret && !shown}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={[styles.input, atTextSize(type.input, MAX_TEXT_SCALE), icon && styles.afterIcon]}
          {...(secret && { autoCapitalize: 'none', autoCorrect: false })}
          {...props}
        />
        {secret && (
          <IconButton
            label={shown ? 'Hide what you typed' : 'Show what you typed'}
            icon={shown ? mdiEyeOffOutline : mdiEyeOutline}
            onPress={() => setShown(!shown)}
            style={styles.reveal}
          />
        )}
        {trailing}
      </View>
      {Boolean(error || hint) && (
        <Text variant="small" color={error ? 'red' : 'muted'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.card,
  },
  wrong: { borderColor: colors.red },
  icon: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    paddingHorizontal: space.lg,
    borderRadius: radius.lg,
    color: colors.ink,
  },
  afterIcon: { paddingLeft: size.target + space.xs },
  reveal: { borderWidth: 0, marginRight: space.xs },
});
