import { useWindowDimensions } from 'react-native';

import { SIZES } from '../theme/tokens';

/** True when large text leaves a line fewer characters than the smallest phone normally has. */
export function useIsNarrowWindow() {
    const { width, fontScale } = useWindowDimensions();
    return width < SIZES.narrowWindowWidth * fontScale;
}
