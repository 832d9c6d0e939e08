/** The icon that accompanies each status tone, so that color is never the only signal. */
export const ICON_BY_TONE = {
    accent: 'information-outline',
    success: 'check-circle-outline',
    warning: 'alert-outline',
    danger: 'alert-circle-outline',
    info: 'information-outline',
    neutral: 'information-outline',
};
