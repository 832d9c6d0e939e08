import { IconButton } from '../../../components/common';
import { TextField } from '../../../components/form';
import { useStyles } from '../../../theme';

function toggleSign(text) {
    const trimmedText = text.trim();
    return trimmedText.startsWith('-') ? trimmedText.slice(1) : `-${trimmedText}`;
}

/** A TextField for a signed decimal. It has a sign button, because iOS's decimal pad has no minus. */
const ReadingField = ({ name, unit, inputStyle, ...fieldProps }) => {
    const styles = useStyles(createStyles);
    const signButton = (
        <IconButton
            icon="plus-minus-variant"
            label={`Plus or minus for ${name}`}
            onPress={() => fieldProps.onChangeText(toggleSign(fieldProps.value))}
            style={styles.signButton}
        />
    );
    return (
        <TextField
            aria-label={fieldProps.label ?? name}
            keyboardType="decimal-pad"
            returnKeyType="done"
            suffix={unit}
            trailing={signButton}
            inputStyle={[styles.input, inputStyle]}
            {...fieldProps}
        />
    );
};

const createStyles = ({ colors }) => ({
    input: { textAlign: 'right', fontWeight: '600', fontVariant: ['tabular-nums'] },
    signButton: { borderRadius: 0, borderLeftWidth: 1, borderColor: colors.border },
});

export default ReadingField;
