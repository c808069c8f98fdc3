import { parse } from 'node:path';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { EMBEDDED_FONTS } from '../../plugins/embeddedFonts';
import { FONT_FILES } from '../../theme/fonts';

test('every font that the app loads is embedded in the build', () => {
  const embeddedFamilies = EMBEDDED_FONTS.map((font) => font.fontFamily ?? parse(font).name);
  expect(embeddedFamilies).toEqual(Object.keys({ ...FONT_FILES, ...MaterialCommunityIcons.font }));
});
