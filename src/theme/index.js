import memoize from 'lodash-es/memoize';
import {StyleSheet, useColorScheme} from 'react-native';
import {DARK, LIGHT} from './colors';

export * from './metrics';

const THEMES = {
  light: {dark: false, colors: LIGHT},
  dark: {dark: true, colors: DARK},
};

export const useTheme = () => THEMES[useColorScheme()] ?? THEMES.light;

/** Gives a hook for the styles that `describe(colors)` makes, built once for each theme. */
export function themedStyles(describe) {
  const stylesFor = memoize(colors => StyleSheet.create(describe(colors)));
  return function useStyles() {
    return stylesFor(useTheme().colors);
  };
}
