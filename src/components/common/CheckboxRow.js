import AppIcon from './AppIcon';
import ListRow from './ListRow';

/** The box leads the row, or ends it when the row has an `icon`. */
const CheckboxRow = ({ isChecked, onChange, ...rowProps }) => {
    const checkbox = (
        <AppIcon
            name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={24}
            tone={isChecked && !rowProps.isDisabled ? 'accent' : 'secondary'}
        />
    );
    const checkboxSlot = rowProps.icon ? { trailing: checkbox } : { leading: checkbox };
    return (
        <ListRow
            role="checkbox"
            aria-checked={isChecked}
            hasChevron={false}
            onPress={() => onChange(!isChecked)}
            {...checkboxSlot}
            {...rowProps}
        />
    );
};

export default CheckboxRow;
