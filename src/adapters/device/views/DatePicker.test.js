import { nativeModules } from '../../../../tests/support/nativeModules';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DatePicker from './DatePicker';

test('reports the selected date', async () => {
    const selectedDate = new Date(2027, 2, 14);
    const timestamp = selectedDate.getTime();
    const onSelect = jest.fn();
    nativeModules.RNCDatePicker.open.mockResolvedValue({ action: 'dateSetAction', timestamp });

    await renderAsync(
        <DatePicker testID="picker" value={new Date(2027, 2, 1)} onSelect={onSelect} />
    );
    if (Platform.OS === 'ios') {
        fireEvent(screen.getByTestId('picker'), 'change', { nativeEvent: { timestamp } });
    }

    expect(onSelect.mock.calls).toEqual([[selectedDate]]);
});

test('does not reopen the Android dialog when its parent renders', async () => {
    const { open } = nativeModules.RNCDatePicker;
    open.mockReset().mockReturnValue(new Promise(jest.fn()));
    const buildPicker = () => (
        <DatePicker value={new Date(2027, 2, 1)} onSelect={jest.fn()} onDismiss={jest.fn()} />
    );
    await renderAsync(buildPicker());

    await screen.rerenderAsync(buildPicker());

    expect(open).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});
