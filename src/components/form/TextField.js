import { useState } from 'react';

import { useStyles } from '../../theme';
import { formatCountOfTotal } from '../../utils/labelFormat';
import { AppText } from '../common';
import AppTextInput from './AppTextInput';
import FieldFrame from './FieldFrame';
import FormField from './FormField';

/** The fraction of `characterLimit` from which the counter is displayed. */
const COUNTER_THRESHOLD = 0.9;

function renderCounter(characterCount, characterLimit) {
    if (!characterLimit || characterCount < characterLimit * COUNTER_THRESHOLD) {
        return null;
    }
    return (
        <AppText
            variant="secondary"
            tone={characterCount > characterLimit ? 'danger' : 'secondary'}
            isTabular
        >
            {formatCountOfTotal(characterCount, characterLimit)}
        </AppText>
    );
}

/** `characterLimit` only drives the counter. Longer text is kept, for validation to refuse. */
const TextField = ({
    label,
    hint,
    error,
    value,
    characterLimit,
    suffix,
    trailing,
    isMultiline = false,
    isDisabled = false,
    onFocus,
    onBlur,
    style,
    inputStyle,
    ...inputProps
}) => {
    const styles = useStyles(createStyles);
    const [isFocused, setIsFocused] = useState(false);

    const handleFocus = (event) => {
        setIsFocused(true);
        onFocus?.(event);
    };
    const handleBlur = (event) => {
        setIsFocused(false);
        onBlur?.(event);
    };

    return (
        <FormField
            label={label}
            hint={hint}
            error={error}
            counter={renderCounter(value.length, characterLimit)}
            style={style}
        >
            <FieldFrame isFocused={isFocused} isInvalid={Boolean(error)} isDisabled={isDisabled}>
                <AppTextInput
                    aria-label={label}
                    accessibilityHint={error || hint}
                    value={value}
                    isInvalid={Boolean(error)}
                    multiline={isMultiline}
                    editable={!isDisabled}
                    onFocus={handleFocus}
                    onBlur={handleBlur}
                    style={[styles.input, isMultiline && styles.multilineInput, inputStyle]}
                    {...inputProps}
                />
                {suffix ? (
                    <AppText variant="secondary" style={styles.suffix}>
                        {suffix}
                    </AppText>
                ) : null}
                {trailing}
            </FieldFrame>
        </FormField>
    );
};

const createStyles = ({ spacing }) => ({
    input: { flex: 1, paddingHorizontal: spacing.md },
    multilineInput: {
        minHeight: 76,
        maxHeight: 164,
        // Scrolled text passes through padding, and would touch the frame.
        marginVertical: spacing.sm,
        paddingTop: spacing.xs,
        paddingBottom: spacing.xs,
        textAlignVertical: 'top',
    },
    suffix: { marginLeft: -spacing.xs, paddingRight: spacing.md },
});

export default TextField;
