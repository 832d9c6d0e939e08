import { useStyles, useTheme } from '../../theme';
import FieldFrame from './FieldFrame';
import FormField from './FormField';
import OptionPicker from './OptionPicker';

const DropdownPickerField = ({ options, value, onChange, placeholder, ...fieldProps }) => {
    const { colors } = useTheme();
    const styles = useStyles(createStyles);
    // A dropdown always displays an item, so an unset value needs one of its own.
    const hasSelection = options.some((option) => option.value === value);
    const items = hasSelection ? options : [{ value, label: placeholder }, ...options];
    return (
        <FormField {...fieldProps}>
            <FieldFrame isInvalid={Boolean(fieldProps.error)}>
                <OptionPicker
                    mode="dropdown"
                    accessibilityLabel={fieldProps.label}
                    options={items}
                    selectedIndex={items.findIndex((item) => item.value === value)}
                    onSelectIndex={(index) => onChange(items[index].value)}
                    dropdownIconColor={colors.textTertiary}
                    style={styles.picker}
                />
            </FieldFrame>
        </FormField>
    );
};

const createStyles = ({ colors, sizes, spacing, typography }) => ({
    picker: {
        flex: 1,
        minWidth: 0,
        minHeight: sizes.touchTarget,
        marginLeft: spacing.sm,
        marginRight: spacing.md,
        borderWidth: 0,
        backgroundColor: 'transparent',
        color: colors.textPrimary,
        fontSize: typography.body.fontSize,
    },
});

export default DropdownPickerField;
