import { THEMES } from './themes';

const MIN_CONTRAST_RATIO = 4.5;
const STATUS_TONES = Object.keys(THEMES.light.tones);
const TEXT_COLORS = ['textPrimary', 'textSecondary', 'textTertiary', ...STATUS_TONES];

const TEXT_COLORS_BY_BACKGROUND = {
    canvas: TEXT_COLORS,
    surface: TEXT_COLORS,
    mutedFill: TEXT_COLORS,
    surfaceRaised: ['textPrimary', ...STATUS_TONES],
    accentFill: ['textOnFill'],
    inverseSurface: ['textOnInverse', 'textOnInverseSecondary', 'accentOnInverse'],
    cameraBackground: ['textOnInverse', 'textOnInverseSecondary', 'accentOnInverse'],
    signaturePaper: ['signatureInk'],
    ...Object.fromEntries(STATUS_TONES.map((tone) => [`${tone}Tint`, TEXT_COLORS])),
};

/** The relative luminance that WCAG 2 defines. */
function getLuminance(hexColor) {
    const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
        const channel = parseInt(hexChannel, 16) / 255;
        return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
    const luminances = [firstColor, secondColor].map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('computes the reference ratio of #767676 on white', () => {
    expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.values(THEMES))('$colorScheme theme', ({ colors }) => {
    test.each(Object.entries(TEXT_COLORS_BY_BACKGROUND))(
        'text on %s has a contrast of at least 4.5:1',
        (background, textColors) => {
            const failingColors = textColors.filter(
                (textColor) =>
                    getContrastRatio(colors[textColor], colors[background]) < MIN_CONTRAST_RATIO
            );

            expect(failingColors).toEqual([]);
        }
    );
});
