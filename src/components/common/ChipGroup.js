import { xor } from 'es-toolkit';
import { View } from 'react-native';

import { useStyles } from '../../theme';
import Chip from './Chip';

/**
 * With `isMultiple`, `value` is an array. Otherwise it is one option's value, and pressing the
 * selected chip changes it to null.
 */
const ChipGroup = ({ label, options, value, onChange, isMultiple = false, children }) => {
    const styles = useStyles(createStyles);
    const selectedValues = isMultiple ? value : [value];

    const toggleValue = (optionValue) => {
        if (isMultiple) {
            onChange(xor(value, [optionValue]));
        } else {
            onChange(optionValue === value ? null : optionValue);
        }
    };

    return (
        <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
            {options.map((option) => (
                <Chip
                    key={option.value}
                    role={isMultiple ? 'checkbox' : 'radio'}
                    label={option.label}
                    icon={option.icon}
                    isSelected={selectedValues.includes(option.value)}
                    onPress={() => toggleValue(option.value)}
                />
            ))}
            {children}
        </View>
    );
};

const createStyles = ({ spacing }) => ({
    group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

export default ChipGroup;
