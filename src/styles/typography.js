const REGULAR_FONT = 'NotoSansTC_400Regular';
const STRONG_FONT = 'NotoSansTC_600SemiBold';
const FIGURE_FONT = 'Inter_600SemiBold';
const STRONG_FIGURE_FONT = 'Inter_700Bold';
const LINE_HEIGHT_RATIO = 1.4;

function createTextStyle(fontFamily, fontSize) {
  return {
    fontFamily,
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
    // Android otherwise pads Noto Sans TC to more than twice its height.
    includeFontPadding: false,
  };
}

function createFigureStyle(fontFamily, fontSize) {
  return { ...createTextStyle(fontFamily, fontSize), fontVariant: ['tabular-nums'] };
}

export const typography = {
  caption: createTextStyle(REGULAR_FONT, 12),
  captionStrong: createTextStyle(STRONG_FONT, 12),
  small: createTextStyle(REGULAR_FONT, 14),
  label: createTextStyle(STRONG_FONT, 14),
  body: createTextStyle(REGULAR_FONT, 16),
  bodyStrong: createTextStyle(STRONG_FONT, 16),
  heading: createTextStyle(STRONG_FONT, 18),
  title: createTextStyle(STRONG_FONT, 20),
  display: createTextStyle(STRONG_FONT, 24),
  hero: createTextStyle(STRONG_FONT, 40),
  figureCaption: createFigureStyle(FIGURE_FONT, 12),
  figureSmall: createFigureStyle(FIGURE_FONT, 14),
  figure: createFigureStyle(FIGURE_FONT, 16),
  figureLarge: createFigureStyle(FIGURE_FONT, 20),
  figureDisplay: createFigureStyle(STRONG_FIGURE_FONT, 24),
  figureHero: { ...createFigureStyle(STRONG_FIGURE_FONT, 40), lineHeight: 48, letterSpacing: -1 },
};
