import { AppState } from 'react-native';

/** iOS reports 'unknown' while the app is launching. */
function normalizeState(state) {
    return state === 'active' || state === 'background' ? state : 'inactive';
}

export const appLifecycle = {
    getState: () => normalizeState(AppState.currentState),

    subscribe(listener) {
        const subscription = AppState.addEventListener('change', (state) =>
            listener(normalizeState(state))
        );
        return () => subscription.remove();
    },
};
