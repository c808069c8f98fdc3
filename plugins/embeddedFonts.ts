const ICON_FONT_PATH =
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';

/**
 * Expo copies a font that is not embedded into the cache directory, which fails on a full disk.
 * For a string entry, the font family is the file name.
 */
export const EMBEDDED_FONTS = [
  ...['400Regular', '600SemiBold', '700Bold'].map(
    (weight) => `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`,
  ),
  { fontFamily: 'material-community', fontDefinitions: [{ path: ICON_FONT_PATH, weight: 400 }] },
];
