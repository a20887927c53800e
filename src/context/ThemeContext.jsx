/** Gives components the colours of the phone's light or dark appearance. */
import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/theme';

const LIGHT_THEME = { colors: LIGHT_COLORS, isDark: false };
const DARK_THEME = { colors: DARK_COLORS, isDark: true };

const ThemeContext = createContext(LIGHT_THEME);

/** Follows the system's appearance with one subscription for the whole app. */
export function ThemeProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** @returns {{ colors: typeof LIGHT_COLORS, isDark: boolean }} */
export function useTheme() {
  return useContext(ThemeContext);
}

/**
 * Builds a style sheet for each appearance and returns the hook that selects the current one.
 * @param {(colors: typeof LIGHT_COLORS) => object} buildStyles
 */
export function createStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
