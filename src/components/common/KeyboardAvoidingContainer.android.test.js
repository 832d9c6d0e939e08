import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, View } from 'react-native';

import KeyboardAvoidingContainer from './KeyboardAvoidingContainer.android';

const CONTAINER_TOP_Y = 100;
const CONTAINER_HEIGHT = 700;
const KEYBOARD_TOP_Y = 500;
const BOTTOM_INSET = 20;
const EXPECTED_PADDING = 280;

function showKeyboard() {
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: KEYBOARD_TOP_Y } });
}

function hideKeyboard() {
    if (Keyboard.isVisible()) {
        DeviceEventEmitter.emit('keyboardDidHide');
    }
}

function renderContainer() {
    jest.spyOn(View.prototype, 'measure').mockImplementation((callback) =>
        callback(0, 0, 400, CONTAINER_HEIGHT, 0, CONTAINER_TOP_Y)
    );
    render(<KeyboardAvoidingContainer bottomInset={BOTTOM_INSET} />);
    const container = screen.getByTestId('keyboard-avoiding-container');
    fireEvent(container, 'layout');
    return container;
}

beforeEach(hideKeyboard);

test('pads its content above a keyboard that opens', () => {
    const container = renderContainer();

    act(showKeyboard);

    expect(container).toHaveStyle({ paddingBottom: EXPECTED_PADDING });
});

test('pads its content above a keyboard that was open before it mounted', () => {
    showKeyboard();

    expect(renderContainer()).toHaveStyle({ paddingBottom: EXPECTED_PADDING });
});

test('removes the padding when the keyboard closes', () => {
    showKeyboard();
    const container = renderContainer();

    act(hideKeyboard);

    expect(container).toHaveStyle({ paddingBottom: 0 });
});
