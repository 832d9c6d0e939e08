import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../theme';
import { parseDateString, toDateString } from '../../utils/calendarDate';
import { formatRelativeDateHeading } from '../../utils/dateFormat';
import { BottomSheet, TextLink } from '../common';
import LookupField from './LookupField';

function clampDateString(dateString, minimumDate, maximumDate) {
    if (minimumDate && dateString < minimumDate) {
        return minimumDate;
    }
    return maximumDate && dateString > maximumDate ? maximumDate : dateString;
}

/** `value`, `minimumDate`, `maximumDate` and the argument of `onChange` are yyyy-MM-dd strings. */
const DateField = ({ value, onChange, minimumDate, maximumDate, ...fieldProps }) => {
    const { clock, views } = useServices();
    const { colors, colorScheme } = useTheme();
    const [isOpen, setIsOpen] = useState(false);
    const today = toDateString(clock.getTime());
    const initialDate = clampDateString(value || today, minimumDate, maximumDate);

    const closePicker = () => setIsOpen(false);
    const selectDate = (dateString) => {
        closePicker();
        if (dateString !== value) {
            onChange(dateString);
        }
    };

    const renderPicker = () => {
        const picker = (
            <views.DatePicker
                value={parseDateString(initialDate)}
                minimumDate={minimumDate ? parseDateString(minimumDate) : undefined}
                maximumDate={maximumDate ? parseDateString(maximumDate) : undefined}
                colorScheme={colorScheme}
                accentColor={colors.accent}
                onSelect={(date) => selectDate(toDateString(date))}
                onDismiss={closePicker}
            />
        );
        if (Platform.OS === 'android') {
            return picker;
        }
        // The inline calendar reports no press on the date that is already highlighted.
        const doneLink = (
            <TextLink
                label="Done"
                variant="button"
                isTrailing
                onPress={() => selectDate(initialDate)}
            />
        );
        return (
            <BottomSheet title={fieldProps.label} headerAction={doneLink} onClose={closePicker}>
                <View style={styles.calendar}>{picker}</View>
            </BottomSheet>
        );
    };

    return (
        <>
            <LookupField
                value={value ? formatRelativeDateHeading(value, today) : null}
                placeholder="Choose a date"
                icon="calendar-outline"
                onPress={() => setIsOpen(true)}
                {...fieldProps}
            />
            {isOpen ? renderPicker() : null}
        </>
    );
};

const styles = StyleSheet.create({
    calendar: { alignItems: 'center' },
});

export default DateField;
