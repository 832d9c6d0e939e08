import { useStyles } from '../../theme';
import ActionButton from './ActionButton';

/** Content that scrolls under it needs `sizes.floatingButtonClearance` of bottom padding. */
const FloatingButton = (buttonProps) => {
    const styles = useStyles(createStyles);
    return <ActionButton style={styles.button} {...buttonProps} />;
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
