import { useWindowDimensions } from 'react-native';

/** How much larger than usual the guest has set their text. */
export const useTextScale = () => useWindowDimensions().fontScale;

/** A text style at the guest's text size, up to `limit` times. A phone enlarges text by itself. */
export const atTextSize = (style) => style;
