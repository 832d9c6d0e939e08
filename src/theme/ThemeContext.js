import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { THEMES } from './themes';

export const ThemeContext = createContext(THEMES.light);

const styleCacheByColorScheme = { light: new WeakMap(), dark: new WeakMap() };

export function useTheme() {
    return useContext(ThemeContext);
}

/**
 * Returns the style sheet for the current theme. `createStyles(theme)` returns a plain object and
 * is the cache key, so declare it at module level.
 */
export function useStyles(createStyles) {
    const theme = useTheme();
    const styleCache = styleCacheByColorScheme[theme.colorScheme];
    if (!styleCache.has(createStyles)) {
        styleCache.set(createStyles, StyleSheet.create(createStyles(theme)));
    }
    return styleCache.get(createStyles);
}
