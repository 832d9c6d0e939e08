import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { memoize } from 'es-toolkit';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

export const getPaperTheme = memoize(({ isDark, colors }) => {
    const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
    return {
        ...baseTheme,
        colors: {
            ...baseTheme.colors,
            primary: colors.accentFill,
            onPrimary: colors.textOnFill,
            background: colors.canvas,
            surface: colors.surface,
            surfaceVariant: colors.mutedFill,
            onSurface: colors.textPrimary,
            onSurfaceVariant: colors.textSecondary,
            outline: colors.controlBorder,
            outlineVariant: colors.border,
            error: colors.danger,
            backdrop: colors.backdrop,
            // Menus use level 2 and dialogs use level 3.
            elevation: {
                ...baseTheme.colors.elevation,
                level2: colors.surface,
                level3: colors.surface,
            },
        },
    };
});

export const getNavigationTheme = memoize(({ isDark, colors }) => ({
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
        primary: colors.accent,
        background: colors.canvas,
        card: colors.surface,
        text: colors.textPrimary,
        border: colors.border,
        notification: colors.accentFill,
    },
}));
