import { useWindowDimensions } from 'react-native';

import { SIZES } from '../theme/tokens';

/** True on a small phone, on a phone in landscape, and with large text on most phones. */
export function useIsShortWindow() {
    const { height, fontScale } = useWindowDimensions();
    return height < SIZES.shortWindowHeight * fontScale;
}

/** True on a phone in landscape, and with large text on a small phone. */
export function useIsVeryShortWindow() {
    const { height, fontScale } = useWindowDimensions();
    return height < SIZES.veryShortWindowHeight * fontScale;
}
