import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { DURATIONS_MS, useTheme } from '../../theme';
import ToastCard from './ToastCard';

// The library keeps a hidden toast mounted, where a screen reader could still press its action.
const RENDERER_BY_TYPE = {
    message: ({ isVisible, props }) => (isVisible ? <ToastCard {...props} /> : null),
};
const SLIDE_ANIMATION = { type: 'timing', duration: DURATIONS_MS.enter };
const NO_ANIMATION = { type: 'timing', duration: 0 };

/** Displays toasts under the header, clear of the footer, tab bar, timer bar and keyboard. */
const ToastHost = () => {
    const { sizes, spacing } = useTheme();
    const insets = useSafeAreaInsets();
    const isMotionReduced = useReducedMotion();
    return (
        <Toast
            type="message"
            config={RENDERER_BY_TYPE}
            position="top"
            topOffset={insets.top + sizes.headerHeight + spacing.sm}
            animationConfig={isMotionReduced ? NO_ANIMATION : SLIDE_ANIMATION}
        />
    );
};

export default ToastHost;
