import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import type { Preferences } from '../../domain/preferences';
import { DARK, LIGHT } from '../../theme/tokens';

type Props = { choice: Preferences['theme']; children: ReactNode };

/** Takes over from the splash screen, with the system's bars to match. */
export function Themed({ choice, children }: Props) {
  const system = useColorScheme();
  const theme = (choice === 'system' ? system : choice) === 'dark' ? DARK : LIGHT;
  useEffect(() => hideSplash(), []);
  useEffect(() => {
    // Android draws the navigation buttons and the text cursor itself. A browser has no such call.
    if (Platform.OS === 'android')
      Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  }, [choice]);
  useEffect(() => void setBackgroundColorAsync(theme.colours.page), [theme]);
  return (
    <ThemeProvider theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
