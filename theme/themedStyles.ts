import { memoize } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Theme } from './tokens';

declare module 'styled-components/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how the library learns a theme's shape
  export interface DefaultTheme extends Theme {}
}

/** Returns a hook. The sheet is built once for each theme, however many rows use it. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
) {
  const sheetFor = memoize((theme: Theme) => StyleSheet.create(build(theme)), {
    getCacheKey: ({ dark }) => dark,
  });
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
