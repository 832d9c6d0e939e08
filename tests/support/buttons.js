import { fireEvent, screen } from '@testing-library/react-native';
import { runAndSettle } from './renderApp';

export function getButton(name) {
    return screen.getByRole('button', { name });
}

/** The second press arrives before the first has been stored. */
export function pressButtonTwice(name) {
    const button = getButton(name);
    return runAndSettle(() => {
        fireEvent.press(button);
        fireEvent.press(button);
    });
}
