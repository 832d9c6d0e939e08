/** The logo is drawn in a square view box of this size, with a margin of 2 units. */
export const LOGO_VIEW_BOX_SIZE = 24;

const WRENCH_PATH =
    'M4.9 2.8V6.1L6.5 7.2L8.1 6.1V2.8A4.5 4.5 0 0 1 8.1 11.2V19.6A1.6 1.6 0 0 1 4.9 19.6' +
    'V11.2A4.5 4.5 0 0 1 4.9 2.8Z';
const CLOCK_RING_PATH =
    'M9.6 15A6.2 6.2 0 0 1 22 15A6.2 6.2 0 0 1 9.6 15Z' +
    'M11.3 15A4.5 4.5 0 0 0 20.3 15A4.5 4.5 0 0 0 11.3 15Z';
const CLOCK_HANDS_PATH = 'M15 11.8H16.5V14.7L18.6 16L17.8 17.3L15 15.5Z';

/** SVG path data, filled with the nonzero rule. The launcher icons use the same paths. */
export const LOGO_PATHS = [WRENCH_PATH, CLOCK_RING_PATH, CLOCK_HANDS_PATH];
