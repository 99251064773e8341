import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomSpace } from '../hooks/useBottomSpace';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { space } from '../theme';
import { Column } from './Column';

const Gap = () => <View style={styles.gap} />;

// On the web a row's size arrives late, and FlashList throws if the row has gone by then.
function Cell({ index, onLayout, ...props }) {
  const shownIndex = useRef(null);
  useLayoutEffect(() => {
    shownIndex.current = index;
    return () => {
      shownIndex.current = null;
    };
  }, [index]);
  return <View {...props} onLayout={(event) => shownIndex.current === index && onLayout(event)} />;
}

/** A long list inside `<Screen scroll={false}>`. `header` and `empty` are elements. */
export function ScreenList({ header, empty, onRefresh, ...props }) {
  const paddingBottom = useBottomSpace() + space.xl;
  const pull = usePullToRefresh(onRefresh);
  return (
    <FlashList
      tabIndex={0}
      keyExtractor={(item) => item.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: space.gutter, paddingBottom }}
      CellRendererComponent={Cell}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        <Column gap="md">
          {header}
          <View />
        </Column>
      }
      ListEmptyComponent={empty || null}
      {...(onRefresh && pull)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ gap: { height: space.md } });
