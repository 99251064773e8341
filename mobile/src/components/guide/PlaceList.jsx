import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

import { ScreenList } from '../ScreenList';

// On the web a row's size arrives late, and FlashList throws if a filter has removed the row by then.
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

/** A ScreenList that may shrink at any keystroke. */
export function PlaceList(props) {
  return <ScreenList CellRendererComponent={Cell} {...props} />;
}
