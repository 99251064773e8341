import { useRef } from 'react';
import { TextInput } from 'react-native';

/** Room for the hint or the error under a field. */
const ROOM_BELOW = 40;

/**
 * Props for a ScrollView that keeps the focused field on show when the keyboard shortens it. React
 * Native does that on iOS only for a list that runs under the keyboard, which a footer rules out.
 */
export function useFieldInView() {
  const ref = useRef(null);
  const scrolled = useRef(0);

  function onScroll({ nativeEvent }) {
    scrolled.current = nativeEvent.contentOffset.y;
  }

  function onLayout({ nativeEvent: { layout } }) {
    // The web has no such call: a browser shows the field by itself.
    const field = TextInput.State.currentlyFocusedInput?.();
    // This never calls back for a field on another screen.
    field?.measureLayout(ref.current.getInnerViewRef(), (left, top, width, height) => {
      const y = Math.min(top, top + height + ROOM_BELOW - layout.height);
      if (y > scrolled.current) ref.current.scrollTo({ y });
    });
  }

  return { ref, onLayout, onScroll, scrollEventThrottle: 100 };
}
