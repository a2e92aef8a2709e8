import {StyleSheet, useColorScheme} from 'react-native';
import {PALETTES} from '../../utils/theme';

export function useThemeName() {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors() {
  return PALETTES[useThemeName()];
}

/** Returns a hook that gives `buildStyles(colors)` for the current theme. */
export function createStyleHook(buildStyles) {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return styleSheets[useThemeName()];
  };
}
