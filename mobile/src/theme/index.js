export const colors = {
  navy: '#173B6C',
  navyDeep: '#0F2949',
  navyTint: '#EAF1FB',
  onNavy: '#FFFFFF',
  onNavyMuted: '#D7E3F3',
  glass: 'rgba(255, 255, 255, 0.12)',
  glassEdge: 'rgba(255, 255, 255, 0.22)',
  orange: '#F28C28',
  orangeTint: '#FFF0DD',
  /** Orange as text: the plain orange is too pale to read on white. */
  orangeInk: '#A84B00',
  orangeOnNavy: '#FFB366',
  page: '#F4F7FB',
  card: '#FFFFFF',
  cream: '#F8F3EA',
  creamEdge: '#EADFC9',
  ink: '#1E293B',
  muted: '#5A6A80',
  line: '#D9E2EC',
  /** 3:1 on white, for the edges of inputs. */
  control: '#7F8EA3',
  scrim: 'rgba(15, 30, 55, 0.62)',
  green: '#1F9D68',
  red: '#B93232',
  black: '#000000',
  white: '#FFFFFF',
};

/** Status colours: a pale fill, its edge, and text that reads on it. */
export const tones = {
  neutral: { fill: '#EEF2F7', edge: colors.line, ink: '#475569' },
  navy: { fill: colors.navyTint, edge: '#C9D7EC', ink: colors.navy },
  orange: { fill: colors.orangeTint, edge: '#F8CFA3', ink: '#944200' },
  green: { fill: '#E7F7EF', edge: '#A9DFC5', ink: '#146948' },
  gold: { fill: '#FFF8E5', edge: '#E3CB85', ink: '#705812' },
  red: { fill: '#FDECEC', edge: '#F2B9B9', ink: '#A03333' },
  violet: { fill: '#F2EEFF', edge: '#D7D0FF', ink: '#5440B5' },
  glass: { fill: colors.glass, edge: colors.glassEdge, ink: colors.onNavy },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, gutter: 24, xxl: 32 };

export const radius = {
  sm: 10,
  md: 14,
  lg: 18,
  card: 24,
  bar: 28,
  banner: 30,
  hero: 34,
  pill: 999,
};

export const size = { target: 44, control: 54, tabBar: 68, phone: 480 };

export const MAX_TEXT_SCALE = 2;

export const type = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 23 },
  input: { fontSize: 16 },
  label: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 19 },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 2,
    textTransform: 'uppercase',
  },
};

export const shadow = {
  card: { boxShadow: '0 6px 14px rgba(23, 59, 108, 0.08)' },
  floating: { boxShadow: '0 8px 20px rgba(15, 41, 73, 0.28)' },
};
