import { useStyles } from '../../theme';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';

const TextLink = ({
    label,
    icon,
    tone = 'accent',
    variant = 'label',
    isDisabled,
    style,
    ...touchableProps
}) => {
    const styles = useStyles(createStyles);
    const textTone = isDisabled ? 'tertiary' : tone;
    return (
        <Touchable isDisabled={isDisabled} style={[styles.link, style]} {...touchableProps}>
            {icon ? <AppIcon name={icon} size={18} tone={textTone} /> : null}
            <AppText variant={variant} tone={textTone} style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
};

const createStyles = ({ spacing }) => ({
    link: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    label: { flexShrink: 1 },
});

export default TextLink;
