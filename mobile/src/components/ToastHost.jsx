import { mdiCheckCircleOutline } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { shadow, space } from '../theme';
import { Notice } from './Notice';

const toastIn = (tone, icon) =>
  function ToastNotice({ text1, isVisible }) {
    return isVisible ? <Notice tone={tone} icon={icon} text={text1} style={styles.toast} /> : null;
  };

const TOASTS = { success: toastIn('green', mdiCheckCircleOutline), error: toastIn('red') };

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return <Toast config={TOASTS} topOffset={top + space.md} visibilityTime={5000} />;
}

const styles = StyleSheet.create({ toast: { width: '92%', ...shadow.floating } });
