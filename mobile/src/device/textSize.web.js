const USUAL_PX = 16;

// react-native-web sizes text in pixels, which the browser's font size setting does not reach.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_PX;

export const useTextScale = () => scale;

export function atTextSize(style, limit) {
  if (scale <= 1) return style;
  const by = Math.min(scale, limit);
  const { fontSize, lineHeight } = style;
  return { ...style, fontSize: fontSize * by, lineHeight: lineHeight && lineHeight * by };
}
