import { AppState } from 'react-native';
import { appLifecycle } from './appLifecycle';

test('reports the unknown launch state as inactive', () => {
    AppState.currentState = 'unknown';

    expect(appLifecycle.getState()).toBe('inactive');
});

test('notifies a subscriber of a state change', () => {
    const listener = jest.fn();
    appLifecycle.subscribe(listener);
    const [, emitChange] = AppState.addEventListener.mock.lastCall;

    emitChange('background');

    expect(listener).toHaveBeenCalledWith('background');
});
