import { createNavigationContainerRef } from '@react-navigation/native';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../src/App';
import { createTestViews } from './createTestViews';
import { flushPromises } from './promises';

configure({ asyncUtilTimeout: 60_000 });

// Sync updates the store whenever the server answers, so those updates cannot be inside act().
beforeEach(() => {
    global.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Renders the whole app on a TestDevice. With `routeName`, it then opens that route. */
export async function renderApp(device, routeName, routeParams) {
    const navigationRef = createNavigationContainerRef();
    const services = { ...device.services, views: createTestViews(device.files) };
    render(<App services={services} navigationRef={navigationRef} />);
    await runAndSettle(() => routeName && navigationRef.navigate(routeName, routeParams));
    return { navigationRef };
}

/** Runs `callback`, and waits for the storage writes and renders that it causes. */
export function runAndSettle(callback) {
    return act(async () => {
        await callback();
        await flushPromises();
    });
}

/** Waits for the control with that accessible name, and presses it. One call is one tap. */
export async function pressButton(name, role = 'button') {
    const button = await screen.findByRole(role, { name });
    await runAndSettle(() => {
        fireEvent.press(button);
    });
}

export async function typeText(label, text) {
    const input = await screen.findByLabelText(label);
    await runAndSettle(() => {
        fireEvent.changeText(input, text);
    });
}
