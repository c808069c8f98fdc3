import type { FONT_FILES } from './fonts';

const style = (fontFamily: keyof typeof FONT_FILES, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const TYPE = {
  display: style('Inter_700Bold', 32, 38),
  title: style('Inter_700Bold', 24, 30),
  heading: style('Inter_700Bold', 20, 26),
  subheading: style('Inter_600SemiBold', 16, 22),
  lead: style('Inter_400Regular', 16, 24),
  label: style('Inter_600SemiBold', 14, 20),
  body: style('Inter_400Regular', 14, 20),
  tag: style('Inter_600SemiBold', 12, 16),
  caption: style('Inter_400Regular', 12, 16),
};

/** The title bar does not scroll, so an unlimited font scale would leave no height for the content. */
export const MAX_TITLE_FONT_SCALE = 1.35;
