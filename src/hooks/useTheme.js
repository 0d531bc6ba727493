import { StyleSheet, useColorScheme } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE } from '../constants/palette';

export function usePalette() {
  return useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
}

/** Returns a hook that gives the style sheet of the current palette. */
export function createStylesHook(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_PALETTE));
  const darkStyles = StyleSheet.create(buildStyles(DARK_PALETTE));
  return function useStyles() {
    return usePalette() === DARK_PALETTE ? darkStyles : lightStyles;
  };
}
