import { useWindowDimensions } from 'react-native';

import { SIZES } from '../theme/tokens';

/** True when the window has room for the navigation rail and two panes. */
export function useIsWideLayout() {
    return useWindowDimensions().width >= SIZES.wideLayoutWidth;
}
