import { Picker } from '@react-native-picker/picker';

import { useStyles, useTheme } from '../../theme';

/** The platform's picker. Items are identified by index, so an option's value may be any type. */
const OptionPicker = ({ options, selectedIndex, onSelectIndex, ...pickerProps }) => {
    const { colors } = useTheme();
    const styles = useStyles(createStyles);
    return (
        <Picker
            testID="picker"
            selectedValue={String(selectedIndex)}
            onValueChange={(itemValue) => onSelectIndex(Number(itemValue))}
            {...pickerProps}
        >
            {options.map((option, index) => (
                <Picker.Item
                    key={String(option.value)}
                    label={option.label}
                    value={String(index)}
                    color={colors.textPrimary}
                    style={styles.item}
                />
            ))}
        </Picker>
    );
};

const createStyles = ({ colors, typography }) => ({
    item: { backgroundColor: colors.surface, fontSize: typography.body.fontSize },
});

export default OptionPicker;
