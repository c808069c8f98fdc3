import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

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
