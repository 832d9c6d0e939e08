export { getNavigationTheme, getPaperTheme } from './libraryThemes';
export { useStyles, useTheme } from './ThemeContext';
export { default as ThemeProvider } from './ThemeProvider';
export { THEMES } from './themes';
export { DURATIONS_MS, MAX_FONT_SCALE } from './tokens';
