/** Colors that are the same in both themes. */
const FIXED_COLORS = {
    textOnFill: '#FFFFFF',
    textOnInverse: '#FFFFFF',
    textOnInverseSecondary: '#D0D5DD',
    accentOnInverse: '#C7D2FE',
    cameraBackground: '#1B2130',
    cameraScrim: 'rgba(12, 17, 29, 0.64)',
    signaturePaper: '#FFFFFF',
    signatureInk: '#101828',
};

export const LIGHT_COLORS = {
    ...FIXED_COLORS,
    canvas: '#F4F5F7',
    surface: '#FFFFFF',
    surfaceRaised: '#FFFFFF',
    mutedFill: '#EAECF0',
    border: '#E4E7EC',
    controlBorder: '#C5CBD6',
    inverseSurface: '#101828',
    backdrop: 'rgba(16, 24, 40, 0.48)',
    textPrimary: '#101828',
    textSecondary: '#475467',
    textTertiary: '#616B80',
    accent: '#4F46E5',
    accentFill: '#4F46E5',
    accentMuted: '#C1BEF6',
    accentTint: '#EEF2FF',
    success: '#067647',
    successTint: '#ECFDF3',
    warning: '#B54708',
    warningTint: '#FFFAEB',
    danger: '#B42318',
    dangerTint: '#FEF3F2',
    info: '#175CD3',
    infoTint: '#EFF8FF',
    neutral: '#475467',
    neutralTint: '#F2F4F7',
};

export const DARK_COLORS = {
    ...FIXED_COLORS,
    canvas: '#0C111D',
    surface: '#161B26',
    surfaceRaised: '#3A4150',
    mutedFill: '#262C38',
    border: '#2A303C',
    controlBorder: '#4E5564',
    inverseSurface: '#2B2C5E',
    backdrop: 'rgba(0, 0, 0, 0.64)',
    textPrimary: '#F5F5F6',
    textSecondary: '#B9BEC8',
    textTertiary: '#949AA6',
    accent: '#A5B4FC',
    accentFill: '#5B54EC',
    accentMuted: '#3D3C8F',
    accentTint: '#23254A',
    success: '#75E0A7',
    successTint: '#0B2E20',
    warning: '#FEC84B',
    warningTint: '#36270B',
    danger: '#FDA29B',
    dangerTint: '#3D1613',
    info: '#84CAFF',
    infoTint: '#102A4C',
    neutral: '#B9BEC8',
    neutralTint: '#222834',
};

export const TYPOGRAPHY = {
    timer: { fontSize: 32, lineHeight: 38, fontWeight: '700', fontVariant: ['tabular-nums'] },
    heading: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.3 },
    metric: { fontSize: 20, lineHeight: 26, fontWeight: '600', fontVariant: ['tabular-nums'] },
    title: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
    cardTitle: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
    button: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
    bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '500' },
    body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
    label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
    secondary: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
    badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
    caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
};

export const MAX_FONT_SCALE = 2;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { badge: 6, control: 10, panel: 12, sheet: 16, pill: 999 };

export const SIZES = {
    touchTarget: 48,
    headerHeight: 52,
    maxContentWidth: 640,
    maxDialogWidth: 400,
    wideLayoutWidth: 840,
    compactWindowWidth: 360,
    narrowWindowWidth: 300,
    shortWindowHeight: 700,
    veryShortWindowHeight: 480,
    floatingButtonClearance: 88,
};

export const SHADOWS = {
    raised: '0 1px 3px rgba(16, 24, 40, 0.16)',
    floating: '0 6px 16px rgba(16, 24, 40, 0.24)',
};

export const DURATIONS_MS = { enter: 220, exit: 160, toggle: 140 };
