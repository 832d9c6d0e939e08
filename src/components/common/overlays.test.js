import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Keyboard, Platform } from 'react-native';

import { renderWithTheme } from '../../../tests/support/renderWithTheme';
import { ThemeProvider, THEMES } from '../../theme';
import {
    AppText,
    BottomSheet,
    ConfirmDialog,
    displayToast,
    OverflowMenu,
    ScreenContainer,
} from './index';

const TestScreen = ({ isSheetVisible = true, isDialogVisible = false, onClose = jest.fn() }) => (
    <ScreenContainer>
        <AppText>Task</AppText>
        <BottomSheet isVisible={isSheetVisible} title="Put on hold" onClose={onClose} />
        <ConfirmDialog
            isVisible={isDialogVisible}
            title="Discard the note?"
            confirmLabel="Discard"
        />
    </ScreenContainer>
);

function fireSheetLayout(layout) {
    fireEvent(screen.getByLabelText('Put on hold'), 'layout', { nativeEvent: { layout } });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('BottomSheet', () => {
    test('hides the screen from screen readers', () => {
        renderWithTheme(<TestScreen />);

        expect(screen.getByRole('heading', { name: 'Put on hold' })).toBeVisible();
        expect(screen.queryByText('Task')).toBeNull();
    });

    test('exposes the screen again after it closes', () => {
        renderWithTheme(<TestScreen />);

        screen.rerender(<TestScreen isSheetVisible={false} />);

        expect(screen.getByText('Task')).toBeVisible();
    });

    test('is hidden from screen readers under a dialog', () => {
        renderWithTheme(<TestScreen />);

        screen.rerender(<TestScreen isDialogVisible />);

        expect(screen.getByRole('heading')).toHaveTextContent('Discard the note?');
    });

    test('closes on a backdrop press', () => {
        const onClose = jest.fn();
        renderWithTheme(<TestScreen onClose={onClose} />);

        fireEvent.press(screen.getByRole('button', { name: 'Close sheet' }));

        expect(onClose).toHaveBeenCalledTimes(1);
    });

    test('closes from "Cancel" when it has the full height', () => {
        const onClose = jest.fn();
        renderWithTheme(<BottomSheet title="Assign" isScrollable={false} onClose={onClose} />);

        fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

        expect(onClose).toHaveBeenCalledTimes(1);
    });

    test('offers "Cancel" when its content leaves 47 dp of the backdrop', () => {
        renderWithTheme(<TestScreen />);

        fireSheetLayout({ y: 47 });

        expect(screen.getByRole('button', { name: 'Cancel' })).toBeVisible();
    });

    test('has no "Cancel" when its content leaves 48 dp of the backdrop', () => {
        renderWithTheme(<TestScreen />);

        fireSheetLayout({ y: 48 });

        expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
    });

    test('stays open on a backdrop press while the keyboard is visible', () => {
        const onClose = jest.fn();
        renderWithTheme(<TestScreen onClose={onClose} />);
        jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);

        fireEvent.press(screen.getByRole('button', { name: 'Close sheet' }));

        expect(onClose).not.toHaveBeenCalled();
    });

    test('closes on the Android back action', () => {
        const onClose = jest.fn();
        const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
        const platformProperty = jest.replaceProperty(Platform, 'OS', 'android');
        renderWithTheme(<BottomSheet title="Put on hold" onClose={onClose} />);
        platformProperty.restore();
        const [, handleBack] = addEventListener.mock.lastCall;

        expect(handleBack()).toBe(true);
        expect(onClose).toHaveBeenCalledTimes(1);
    });

    test('uses the theme of the screen that opens it', () => {
        renderWithTheme(
            <ThemeProvider colorScheme="dark">
                <TestScreen />
            </ThemeProvider>
        );

        expect(screen.getByText('Put on hold')).toHaveStyle({
            color: THEMES.dark.colors.textPrimary,
        });
    });
});

test('a dialog calls onConfirm from its confirm button', () => {
    const onConfirm = jest.fn();
    renderWithTheme(
        <ConfirmDialog title="Delete it?" confirmLabel="Delete" onConfirm={onConfirm} />
    );

    fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

    expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('a menu calls the handler of the pressed item', async () => {
    const onPress = jest.fn();
    renderWithTheme(<OverflowMenu items={[false, { label: 'Asset history', onPress }]} />);
    fireEvent.press(screen.getByRole('button', { name: 'More actions' }));

    fireEvent.press(await screen.findByRole('menuitem', { name: 'Asset history' }));

    expect(onPress).toHaveBeenCalledTimes(1);
});

describe('displayToast', () => {
    beforeEach(() => {
        renderWithTheme(<AppText>Task</AppText>);
    });

    test('announces the message', () => {
        act(() => displayToast({ message: 'Task completed' }));

        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
            'Task completed'
        );
    });

    test('runs the action and removes the toast', () => {
        const onAction = jest.fn();
        act(() => displayToast({ message: 'Task completed', actionLabel: 'Undo', onAction }));

        fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

        expect(onAction).toHaveBeenCalledTimes(1);
        expect(screen.queryByText('Task completed')).toBeNull();
    });

    test.each([
        ['success', 0],
        ['danger', 1],
    ])('leaves, 5 seconds after a %s toast, %d on screen', (tone, expectedCount) => {
        act(() => displayToast({ message: 'Result', tone }));

        act(() => jest.advanceTimersByTime(5000));

        expect(screen.queryAllByRole('alert')).toHaveLength(expectedCount);
    });
});
