import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomSpace } from '../hooks/useBottomSpace';
import { useFieldInView } from '../hooks/useFieldInView';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { colors, space } from '../theme';
import { Header } from './Header';
import { LightStatusBar } from './LightStatusBar';
import { OfflineBanner } from './OfflineBanner';

/**
 * A page: header, offline banner, scrolling content and an optional fixed `footer`, clear of the
 * status bar, tab bar and keyboard. `pinned` stays under the header. With `scroll={false}` the child
 * is a list that scrolls itself. The other props are the Header's.
 */
export function Screen({ children, pinned, footer, onRefresh, scroll = true, ...header }) {
  const { top } = useSafeAreaInsets();
  const bottom = useBottomSpace();
  const pull = usePullToRefresh(onRefresh);
  const fieldInView = useFieldInView();
  const paddingBottom = space.xl + (footer ? 0 : bottom);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard hides the tab bar and the home bar, so it may hide the footer's room for them.
      keyboardVerticalOffset={footer ? space.sm - bottom : 0}
      style={[styles.page, header.onNavy && styles.navy]}
    >
      {header.onNavy && <LightStatusBar />}
      <View style={[styles.top, { paddingTop: top + space.lg }]}>
        <Header {...header} />
        <OfflineBanner />
        {pinned}
      </View>
      {scroll ? (
        <ScrollView
          {...fieldInView}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
          refreshControl={onRefresh && <RefreshControl {...pull} />}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottom + space.xs }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  navy: { backgroundColor: colors.navy },
  top: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.md },
  content: { gap: space.lg, paddingHorizontal: space.gutter, paddingTop: space.xs },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
});
