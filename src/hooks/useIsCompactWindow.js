import { useWindowDimensions } from 'react-native';

import { SIZES } from '../theme/tokens';

/** True at the width of the smallest phones, and with enlarged text on most phones. */
export function useIsCompactWindow() {
    const { width, fontScale } = useWindowDimensions();
    return width < SIZES.compactWindowWidth * fontScale;
}
