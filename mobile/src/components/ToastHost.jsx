import { mdiCheckCircleOutline, mdiClose } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { shadow, space } from '../theme';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { Text } from './Text';
import { Touchable } from './Touchable';

const toastIn = (tone, icon) =>
  function ToastNotice({ text1, isVisible }) {
    return isVisible ? <Notice tone={tone} icon={icon} text={text1} style={styles.toast} /> : null;
  };

function NotificationToast({ text1, text2, isVisible, onPress, hide }) {
  if (!isVisible) return null;
  function open() {
    hide();
    onPress();
  }
  return (
    <Card look="cream" role="alert" style={[styles.toast, styles.notification]}>
      <Touchable label={`${text1}. ${text2}`} onPress={open} style={styles.message}>
        <Text variant="strong" numberOfLines={2}>
          {text1}
        </Text>
        <Text variant="small" numberOfLines={2}>
          {text2}
        </Text>
      </Touchable>
      <IconButton icon={mdiClose} label="Dismiss" onPress={() => hide()} />
    </Card>
  );
}

const TOASTS = {
  success: toastIn('green', mdiCheckCircleOutline),
  error: toastIn('red'),
  // The library calls these as plain functions, where a compiled component's hooks would break.
  notification: (props) => <NotificationToast {...props} />,
};

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return <Toast config={TOASTS} topOffset={top + space.md} visibilityTime={5000} />;
}

const styles = StyleSheet.create({
  toast: { width: '92%', ...shadow.floating },
  notification: { flexDirection: 'row', alignItems: 'center', padding: space.lg },
  message: { flex: 1, justifyContent: 'center' },
});
