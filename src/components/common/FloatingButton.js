import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../theme';
import ActionButton from './ActionButton';

/** Content that scrolls under it needs `sizes.floatingButtonClearance` of bottom padding. */
const FloatingButton = (buttonProps) => {
    const styles = useStyles(createStyles);
    const marginBottom = useSafeAreaInsets().bottom;
    return <ActionButton style={[styles.button, { marginBottom }]} {...buttonProps} />;
};

const createStyles = ({ radii, shadows, spacing }) => ({
    button: {
        position: 'absolute',
        right: spacing.lg,
        bottom: spacing.lg,
        minHeight: 56,
        borderRadius: radii.sheet,
        boxShadow: shadows.floating,
    },
});

export default FloatingButton;
