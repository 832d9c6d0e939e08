import { ActivityIndicator } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';

const TONE_BY_APPEARANCE = {
    primary: 'onFill',
    secondary: 'primary',
    tonal: 'accent',
    danger: 'danger',
    disabled: 'tertiary',
};

/** `variant` is 'primary', 'secondary', 'tonal' or 'danger'. A busy button ignores presses. */
const ActionButton = ({
    label,
    icon,
    variant = 'primary',
    isBusy = false,
    isDisabled,
    style,
    ...touchableProps
}) => {
    const { textColors } = useTheme();
    const styles = useStyles(createStyles);
    const appearance = isDisabled && !isBusy ? 'disabled' : variant;
    const tone = TONE_BY_APPEARANCE[appearance];
    return (
        <Touchable
            label={label}
            feedback="scale"
            aria-busy={isBusy}
            isDisabled={isDisabled || isBusy}
            style={[styles.button, styles[appearance], style]}
            {...touchableProps}
        >
            {isBusy ? <ActivityIndicator aria-hidden color={textColors[tone]} /> : null}
            {icon && !isBusy ? <AppIcon name={icon} size={20} tone={tone} /> : null}
            <AppText variant="button" tone={tone} isCentered style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
};

const createStyles = ({ colors, radii, spacing }) => {
    const outlined = { backgroundColor: colors.surface, borderColor: colors.controlBorder };
    return {
        button: {
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'center',
            gap: spacing.sm,
            maxWidth: '100%',
            paddingHorizontal: spacing.lg,
            paddingVertical: spacing.sm,
            borderRadius: radii.control,
            borderWidth: 1,
            borderColor: 'transparent',
        },
        primary: { backgroundColor: colors.accentFill },
        secondary: outlined,
        tonal: { backgroundColor: colors.accentTint },
        danger: outlined,
        disabled: { backgroundColor: colors.mutedFill },
        label: { flexShrink: 1 },
    };
};

export default ActionButton;
