import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithTheme } from '../../../tests/support/renderWithTheme';
import {
    ActionButton,
    CheckboxRow,
    ChipGroup,
    ListRow,
    ProgressMeter,
    SegmentedControl,
    SwitchRow,
    UserAvatar,
} from './index';

const OPTIONS = [
    { value: 'high', label: 'High' },
    { value: 'low', label: 'Low' },
];

test.each(['isBusy', 'isDisabled'])('a button with %s ignores a press', (propName) => {
    const onPress = jest.fn();
    renderWithTheme(<ActionButton label="Save" onPress={onPress} {...{ [propName]: true }} />);

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).not.toHaveBeenCalled();
});

test.each([
    { value: null, isMultiple: false, expected: 'high' },
    { value: 'high', isMultiple: false, expected: null },
    { value: ['low'], isMultiple: true, expected: ['low', 'high'] },
    { value: ['low', 'high'], isMultiple: true, expected: ['low'] },
])('pressing the High chip changes $value to $expected', ({ expected, ...groupProps }) => {
    const onChange = jest.fn();
    renderWithTheme(<ChipGroup options={OPTIONS} onChange={onChange} {...groupProps} />);

    fireEvent.press(screen.getByText('High'));

    expect(onChange).toHaveBeenCalledWith(expected);
});

test('a segmented control marks only its value as checked', () => {
    renderWithTheme(<SegmentedControl options={OPTIONS} value="low" onChange={jest.fn()} />);

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Low');
});

test.each([
    ['switch', SwitchRow],
    ['checkbox', CheckboxRow],
])('pressing a checked %s row clears it', (role, Row) => {
    const onChange = jest.fn();
    renderWithTheme(<Row title="App lock" isChecked onChange={onChange} />);

    fireEvent.press(screen.getByRole(role, { name: 'App lock', checked: true }));

    expect(onChange).toHaveBeenCalledWith(false);
});

test('a list row displays a value of 0', () => {
    renderWithTheme(<ListRow title="Queue" value={0} />);

    expect(screen.getByText('0')).toBeOnTheScreen();
});

test.each([
    [0.4, 40],
    [1.5, 100],
    [NaN, 0],
])('a progress of %d is reported as %d percent', (progress, expectedPercentage) => {
    renderWithTheme(<ProgressMeter label="Parts" progress={progress} />);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expectedPercentage });
});

test('an avatar displays the initials of the first two words', () => {
    renderWithTheme(<UserAvatar name=" élodie  van Dijk" />);

    expect(screen.getByText('ÉV', { includeHiddenElements: true })).toBeOnTheScreen();
});
