import { useStyles } from '../../theme';
import { AppIcon, AppText, Touchable } from '../common';
import FieldFrame from './FieldFrame';
import FormField from './FormField';

/** A button that looks like a field. `trailing` is a separate control that replaces `icon`. */
const LookupField = ({
    label,
    hint,
    error,
    value,
    placeholder = 'Choose',
    icon = 'chevron-down',
    trailing,
    isDisabled,
    style,
    ...touchableProps
}) => {
    const styles = useStyles(createStyles);
    const text = value || placeholder;
    return (
        <FormField label={label} hint={hint} error={error} style={style}>
            <FieldFrame isInvalid={Boolean(error)} isDisabled={isDisabled}>
                <Touchable
                    label={label ? `${label}: ${text}` : text}
                    feedback="highlight"
                    isDisabled={isDisabled}
                    style={styles.target}
                    {...touchableProps}
                >
                    <AppText tone={value ? 'primary' : 'tertiary'} style={styles.text}>
                        {text}
                    </AppText>
                    {trailing || isDisabled ? null : <AppIcon name={icon} tone="tertiary" />}
                </Touchable>
                {trailing}
            </FieldFrame>
        </FormField>
    );
};

const createStyles = ({ spacing }) => ({
    target: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
    },
    text: { flex: 1 },
});

export default LookupField;
