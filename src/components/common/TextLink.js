import { useStyles } from '../../theme';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';

/** `isTrailing` aligns a label that is narrower than its touch target with the end of the row. */
const TextLink = ({
    label,
    icon,
    tone = 'accent',
    variant = 'label',
    isTrailing = false,
    style,
    ...touchableProps
}) => {
    const styles = useStyles(createStyles);
    return (
        <Touchable style={[styles.link, isTrailing && styles.trailing, style]} {...touchableProps}>
            {icon ? <AppIcon name={icon} size={18} tone={tone} /> : null}
            <AppText variant={variant} tone={tone} style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
};

const createStyles = ({ spacing }) => ({
    link: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    trailing: { justifyContent: 'flex-end' },
    label: { flexShrink: 1 },
});

export default TextLink;
