import { View } from 'react-native';

import { useStyles } from '../../theme';

/** The outlined box around every kind of field. */
const FieldFrame = ({ isFocused, isInvalid, isDisabled, children }) => {
    const styles = useStyles(createStyles);
    return (
        <View
            style={[
                styles.frame,
                isFocused && styles.focused,
                isInvalid && styles.invalid,
                isDisabled && styles.disabled,
            ]}
        >
            {children}
        </View>
    );
};

const createStyles = ({ colors, radii }) => ({
    frame: {
        flexDirection: 'row',
        alignItems: 'center',
        overflow: 'hidden',
        borderRadius: radii.control,
        borderWidth: 1,
        borderColor: colors.controlBorder,
        backgroundColor: colors.surface,
    },
    focused: {
        borderColor: colors.accent,
        outlineColor: colors.accent,
        outlineStyle: 'solid',
        outlineWidth: 1,
    },
    invalid: { borderColor: colors.danger, outlineColor: colors.danger },
    disabled: { borderColor: colors.border, backgroundColor: colors.mutedFill },
});

export default FieldFrame;
