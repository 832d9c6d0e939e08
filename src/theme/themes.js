import { DARK_COLORS, LIGHT_COLORS, RADII, SHADOWS, SIZES, SPACING, TYPOGRAPHY } from './tokens';

const STATUS_TONE_NAMES = ['accent', 'success', 'warning', 'danger', 'info', 'neutral'];
const TONE_BORDER_ALPHA_HEX = '38';

function mapStatusTones(getValue) {
    return Object.fromEntries(STATUS_TONE_NAMES.map((name) => [name, getValue(name)]));
}

function buildTheme(colorScheme, colors) {
    return {
        colorScheme,
        isDark: colorScheme === 'dark',
        colors,
        tones: mapStatusTones((name) => ({
            text: colors[name],
            tint: colors[`${name}Tint`],
            border: `${colors[name]}${TONE_BORDER_ALPHA_HEX}`,
        })),
        textColors: {
            primary: colors.textPrimary,
            secondary: colors.textSecondary,
            tertiary: colors.textTertiary,
            onFill: colors.textOnFill,
            onInverse: colors.textOnInverse,
            onInverseSecondary: colors.textOnInverseSecondary,
            onInverseAccent: colors.accentOnInverse,
            ...mapStatusTones((name) => colors[name]),
        },
        typography: TYPOGRAPHY,
        spacing: SPACING,
        radii: RADII,
        sizes: SIZES,
        shadows: SHADOWS,
    };
}

export const THEMES = {
    light: buildTheme('light', LIGHT_COLORS),
    dark: buildTheme('dark', DARK_COLORS),
};
