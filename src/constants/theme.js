/** Design tokens. LOOK.md describes where each is used. */

const SHARED_COLORS = {
  brand: '#FFDE1A',
  onBrand: '#14201B',
  brandOverlay: '#FFFFFF8C',
  header: '#17402B',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#D1D9D5',
  headerOverlay: '#FFFFFF24',
  positive: '#00A67E',
  onPositive: '#FFFFFF',
  onInverse: '#FFFFFF',
  notification: '#E5352B',
  transparent: 'transparent',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F7F7F2',
  card: '#FFFFFF',
  raised: '#FFFFFF',
  field: '#F0F1EB',
  border: '#E6E8E1',
  track: '#E6E8E1',
  muted: '#ADB5B0',
  text: '#14201B',
  textSecondary: '#5C6862',
  link: '#007558',
  error: '#C9271C',
  peak: '#FF9500',
  peakSoft: '#FFD7A1',
  offpeak: '#6C5CE7',
  offpeakSoft: '#D9D4FA',
  energy: '#2F7DF6',
  inverse: '#14201B',
  scrim: '#14201B80',
  shadow: '#14201B0F',
  tintGreen: '#E5F9E0',
  tintBlue: '#E4ECFF',
  tintYellow: '#FFF4D6',
  tintPurple: '#F1E4FF',
  tintPink: '#FFE5EC',
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#0F1613',
  card: '#1A2420',
  raised: '#46554E',
  field: '#242F2A',
  border: '#2B3732',
  track: '#2B3732',
  muted: '#6B7872',
  text: '#F2F5F0',
  textSecondary: '#A3B0A9',
  link: '#4FD8B0',
  error: '#FF8A80',
  peak: '#FFAB3D',
  peakSoft: '#6E552B',
  offpeak: '#9C90FF',
  offpeakSoft: '#434568',
  energy: '#6FB1FF',
  inverse: '#36443E',
  scrim: '#000000A6',
  shadow: '#00000000',
  tintGreen: '#1C3524',
  tintBlue: '#1E2944',
  tintYellow: '#3A3115',
  tintPurple: '#2F2545',
  tintPink: '#40222B',
};

/** @typedef {keyof typeof LIGHT_COLORS} ColorName */

export const FONTS = {
  display: 'Poppins_700Bold',
  heading: 'Poppins_600SemiBold',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
};

// iOS clips the accent of a Poppins capital below a line height of 1.33 em. `display` holds digits only.
export const TEXT_STYLES = {
  display: { fontFamily: FONTS.display, fontSize: 46, lineHeight: 56, letterSpacing: -1.2 },
  figure: { fontFamily: FONTS.display, fontSize: 30, lineHeight: 40, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.display, fontSize: 26, lineHeight: 35, letterSpacing: -0.4 },
  value: { fontFamily: FONTS.heading, fontSize: 19, lineHeight: 26 },
  heading: { fontFamily: FONTS.heading, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  axis: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 15 },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { field: 16, card: 20, sheet: 30, pill: 999 };
export const CONTROL_HEIGHT = 52;
export const TOUCH_TARGET = 44;
export const MAX_FONT_SCALE = 2;
export const TRANSITION_DURATION_MS = 200;
