import { fireEvent, screen } from '@testing-library/react-native';
import { Profiler, useState } from 'react';

import { renderWithTheme } from '../../../tests/support/renderWithTheme';
import { ActionButton, BottomSheet } from '../common';
import { FormScrollContext } from '../common/FormScrollView';
import DropdownPickerField from './DropdownPickerField';
import { DateField, PasswordField, PickerField, SearchBar, TextField } from './index';

const PRIORITY_OPTIONS = [
    { value: 'high', label: 'High' },
    { value: 'low', label: 'Low' },
];

function selectPickerIndex(index) {
    fireEvent(screen.getByTestId('picker'), 'valueChange', String(index), index);
}

describe('TextField', () => {
    const NoteField = ({ filterText = String, ...fieldProps }) => {
        const [note, setNote] = useState('');
        return (
            <TextField
                label="Note"
                value={note}
                onChangeText={(text) => setNote(filterText(text))}
                {...fieldProps}
            />
        );
    };

    test('keeps and counts text past the limit', () => {
        renderWithTheme(<NoteField characterLimit={10} />);

        fireEvent.changeText(screen.getByLabelText('Note'), 'Bearing is worn');

        expect(screen.getByDisplayValue('Bearing is worn')).not.toHaveProp('maxLength');
        expect(screen.getByText('15 of 10')).toBeVisible();
    });

    test.each([
        { error: 'Enter a note.', scrollCount: 1 },
        { error: undefined, scrollCount: 0 },
    ])('scrolls into view $scrollCount times when error is $error', ({ error, scrollCount }) => {
        const scrollToInput = jest.fn();

        renderWithTheme(
            <FormScrollContext value={{ scrollToInput }}>
                <NoteField error={error} />
            </FormScrollContext>
        );

        expect(scrollToInput).toHaveBeenCalledTimes(scrollCount);
    });

    test('has no counter far from the limit', () => {
        renderWithTheme(<NoteField characterLimit={10} />);

        expect(screen.queryByText(/of 10/)).toBeNull();
    });

    test('replaces the hint with the error', () => {
        renderWithTheme(<NoteField hint="Optional" error="Too long" />);

        expect(screen.getByRole('alert')).toHaveTextContent('Too long');
        expect(screen.queryByText('Optional')).toBeNull();
    });

    test('displays the old value when the parent refuses a change', () => {
        renderWithTheme(<NoteField filterText={() => ''} />);

        fireEvent.changeText(screen.getByLabelText('Note'), 'x');

        expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
    });

    test('never commits the old value after a change inside a sheet', () => {
        const onCommit = jest.fn();
        // The native TextInput renders on each change, and the Jest mock does not.
        const RerenderingField = ({ onChangeText, ...fieldProps }) => {
            const [, setNativeText] = useState('');
            const handleChangeText = (text) => {
                setNativeText(text);
                onChangeText(text);
            };
            return <TextField onChangeText={handleChangeText} {...fieldProps} />;
        };
        const NoteSheet = () => {
            const [note, setNote] = useState('');
            return (
                <BottomSheet title="Put on hold" onClose={jest.fn()}>
                    <Profiler id="field" onRender={onCommit}>
                        <RerenderingField label="Note" value={note} onChangeText={setNote} />
                    </Profiler>
                </BottomSheet>
            );
        };
        renderWithTheme(<NoteSheet />);
        const input = screen.getByLabelText('Note');
        const committedValues = [];
        onCommit.mockImplementation(() => committedValues.push(input.props.value));

        fireEvent.changeText(input, 'Worn');

        expect(new Set(committedValues)).toEqual(new Set(['Worn']));
    });
});

test('a password field unmasks its text on request', () => {
    renderWithTheme(<PasswordField label="Password" value="secret" />);
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a search bar clears its query', () => {
    const onChangeText = jest.fn();
    renderWithTheme(<SearchBar placeholder="Part" value="6205" onChangeText={onChangeText} />);

    fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

    expect(onChangeText).toHaveBeenCalledWith('');
});

describe('PickerField', () => {
    test.each([
        { buttonName: 'Done', expectedCalls: [['low']] },
        { buttonName: 'Close sheet', expectedCalls: [] },
    ])('the wheel reports $expectedCalls after $buttonName', ({ buttonName, expectedCalls }) => {
        const onChange = jest.fn();
        renderWithTheme(
            <PickerField
                label="Priority"
                options={PRIORITY_OPTIONS}
                value="high"
                onChange={onChange}
            />
        );
        fireEvent.press(screen.getByRole('button', { name: 'Priority: High' }));
        selectPickerIndex(1);

        fireEvent.press(screen.getByRole('button', { name: buttonName }));

        expect(onChange.mock.calls).toEqual(expectedCalls);
    });

    test('a dropdown without a value lists the options after its placeholder', () => {
        const onChange = jest.fn();
        renderWithTheme(
            <DropdownPickerField
                placeholder="Choose"
                options={PRIORITY_OPTIONS}
                value={null}
                onChange={onChange}
            />
        );

        selectPickerIndex(1);

        expect(onChange).toHaveBeenCalledWith('high');
    });
});

describe('DateField', () => {
    const DatePicker = ({ onSelect }) => (
        <ActionButton label="10 March" onPress={() => onSelect(new Date(2027, 2, 10, 0, 30))} />
    );
    const services = {
        clock: { getTime: () => new Date(2027, 0, 8).getTime() },
        views: { DatePicker },
    };

    function openDateField(fieldProps) {
        const onChange = jest.fn();
        renderWithTheme(
            <DateField label="Due date" value={null} onChange={onChange} {...fieldProps} />,
            { services }
        );
        fireEvent.press(screen.getByRole('button', { name: 'Due date: Choose a date' }));
        return onChange;
    }

    test('reports the selected local date', () => {
        const onChange = openDateField();

        fireEvent.press(screen.getByText('10 March'));

        expect(onChange).toHaveBeenCalledWith('2027-03-10');
    });

    test.each([
        [{}, '2027-01-08'],
        [{ minimumDate: '2027-02-01' }, '2027-02-01'],
        [{ maximumDate: '2026-12-31' }, '2026-12-31'],
    ])('with the limits %j, Done selects %s', (limits, expectedDate) => {
        const onChange = openDateField(limits);

        fireEvent.press(screen.getByText('Done'));

        expect(onChange).toHaveBeenCalledWith(expectedDate);
    });
});
