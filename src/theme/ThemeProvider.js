import { useColorScheme } from 'react-native';

import { ThemeContext } from './ThemeContext';
import { THEMES } from './themes';

/** `colorScheme` is 'light', 'dark' or 'system'. A nested provider overrides its parent. */
const ThemeProvider = ({ colorScheme = 'system', children }) => {
    const systemTheme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
    return <ThemeContext value={THEMES[colorScheme] ?? systemTheme}>{children}</ThemeContext>;
};

export default ThemeProvider;
