const ACCENT = '#FFD21F';
const INK = '#14171A';

export const LIGHT_COLORS = {
  background: '#F4F4F1',
  surface: '#FFFFFF',
  /** A control or placeholder on a surface. */
  fill: '#ECECE8',
  divider: '#E4E4DF',
  outline: '#CFD0CB',
  text: INK,
  secondaryText: '#4C535A',
  placeholder: '#6B7278',
  /** A selected control, and the text on it. */
  strong: INK,
  onStrong: '#FFFFFF',
  accent: ACCENT,
  onAccent: INK,
  switchThumb: '#FFFFFF',
  scrim: 'rgba(16, 18, 20, 0.55)',
  danger: '#8F1D12',
  dangerFill: '#FDE7E4',
  warning: '#654300',
  warningFill: '#FFF0C7',
  success: '#14552B',
  successFill: '#DFF3E4',
  info: '#16447E',
  infoFill: '#E2EDFB',
  neutral: '#3A4046',
  neutralFill: '#ECECE8',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#101214',
  surface: '#24282C',
  fill: '#353A40',
  divider: '#353A40',
  outline: '#4A5158',
  text: '#FFFFFF',
  secondaryText: '#B4BAC0',
  placeholder: '#949BA2',
  strong: '#FFFFFF',
  onStrong: INK,
  accent: ACCENT,
  onAccent: INK,
  switchThumb: '#B4BAC0',
  scrim: 'rgba(0, 0, 0, 0.7)',
  danger: '#FFC2BA',
  dangerFill: '#4F1B16',
  warning: '#FFDD8A',
  warningFill: '#453300',
  success: '#A9E8BC',
  successFill: '#133B21',
  info: '#B9D6FF',
  infoFill: '#15304F',
  neutral: '#D9DDE1',
  neutralFill: '#353A40',
};

/** Colours that are the same in both themes, because they are drawn on photos or mean "live". */
export const FIXED_COLORS = {
  recording: '#FF5A4E',
  photoScrim: 'rgba(16, 18, 20, 0.78)',
  onPhoto: '#FFFFFF',
};

/** Each tone names a text colour, and `${tone}Fill` names its background. */
export type Tone = 'danger' | 'warning' | 'success' | 'info' | 'neutral';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const SCREEN_MARGIN = SPACING.lg;
export const RADIUS = { tag: 8, image: 12, notice: 16, button: 18, card: 20, sheet: 28, full: 999 };
export const TOUCH_TARGET_SIZE = 48;
export const MAIN_BUTTON_HEIGHT = 60;
export const HEADER_HEIGHT = TOUCH_TARGET_SIZE + 2 * SPACING.sm;

export const FONTS = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const TYPOGRAPHY = {
  title: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.9 },
  largeHeading: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.6 },
  heading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  button: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.1 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 24 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 24 },
  secondary: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  secondaryStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
};
