import { useStyles } from '../../theme';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';

const TextLink = ({
    label,
    icon,
    tone = 'accent',
    variant = 'label',
    style,
    ...touchableProps
}) => {
    const styles = useStyles(createStyles);
    return (
        <Touchable style={[styles.link, style]} {...touchableProps}>
            {icon ? <AppIcon name={icon} size={18} tone={tone} /> : null}
            <AppText variant={variant} tone={tone} style={styles.label}>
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
