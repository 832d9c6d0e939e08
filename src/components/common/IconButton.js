import { useStyles } from '../../theme';
import AppIcon from './AppIcon';
import Touchable from './Touchable';

const TONE_BY_VARIANT = { plain: 'secondary', filled: 'onFill', tonal: 'accent' };

/** `label` is the accessible name. `variant` is 'plain', 'filled' or 'tonal'. */
const IconButton = ({
    icon,
    variant = 'plain',
    tone = TONE_BY_VARIANT[variant],
    size = 48,
    iconSize = 24,
    isDisabled,
    style,
    ...touchableProps
}) => {
    const styles = useStyles(createStyles);
    return (
        <Touchable
            feedback={variant === 'filled' ? 'scale' : 'dim'}
            isDisabled={isDisabled}
            style={[
                styles.button,
                styles[variant],
                { width: size, height: size },
                isDisabled && styles.disabled,
                style,
            ]}
            {...touchableProps}
        >
            <AppIcon name={icon} size={iconSize} tone={tone} />
        </Touchable>
    );
};

const createStyles = ({ colors, radii }) => ({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
    filled: { backgroundColor: colors.accentFill },
    tonal: { backgroundColor: colors.accentTint },
    disabled: { opacity: 0.4 },
});

export default IconButton;
