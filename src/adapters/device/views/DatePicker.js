import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { useStableCallback } from './useStableCallback';

const DatePicker = ({ colorScheme, onSelect, onDismiss, ...pickerProps }) => {
    // Android resets the open dialog to `value` whenever a handler changes identity.
    const handleValueChange = useStableCallback((_event, date) => onSelect(date));
    const handleDismiss = useStableCallback(onDismiss);
    return (
        <DateTimePicker
            {...pickerProps}
            mode="date"
            display={Platform.OS === 'ios' ? 'inline' : 'default'}
            themeVariant={colorScheme}
            onValueChange={handleValueChange}
            onDismiss={handleDismiss}
        />
    );
};

export default DatePicker;
