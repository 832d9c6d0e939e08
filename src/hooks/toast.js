import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

/** Replaces the current toast. A toast with an action or a problem stays longer. */
export function displayToast({ message, tone = 'success', actionLabel, onAction }) {
    const isBrief = tone === 'success' && !actionLabel;
    Toast.show({
        type: 'message',
        visibilityTime: isBrief ? SHORT_DURATION_MS : LONG_DURATION_MS,
        props: { message, tone, actionLabel, onAction },
    });
    AccessibilityInfo.announceForAccessibility(message);
}

export function dismissToast() {
    Toast.hide();
}
