import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomEdge } from '../hooks/useBottomSpace';
import { colors, size, space } from '../theme';
import { Card } from './Card';
import { Text } from './Text';

/**
 * A card over the dimmed screen, within reach of a thumb. Render it only while it is open. One that
 * `hasField` sits at the top: on Android a dialog is a window of its own, which edge-to-edge does not
 * resize, and React Native watches for the keyboard only in the app's window.
 */
export function Dialog({ title, onClose, hasField, children }) {
  const paddingTop = useSafeAreaInsets().top + space.lg;
  const paddingBottom = useBottomEdge();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            !hasField && styles.low,
            { paddingTop, paddingBottom },
          ]}
        >
          <Card style={styles.card} onAccessibilityEscape={onClose}>
            <Text variant="title" heading>
              {title}
            </Text>
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flexGrow: 1, paddingHorizontal: space.md },
  low: { justifyContent: 'flex-end' },
  card: { width: '100%', maxWidth: size.phone - space.gutter, alignSelf: 'center' },
});
