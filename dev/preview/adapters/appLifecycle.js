import { setAppState, useSystemState } from '../systemUi/systemState.js';

/** A hidden browser tab counts as the background, as does the simulated home screen. */
export function createAppLifecycle() {
    document.addEventListener('visibilitychange', () =>
        setAppState(document.hidden ? 'background' : 'active')
    );
    return {
        getState: () => useSystemState.getState().appState,
        subscribe: (listener) =>
            useSystemState.subscribe(({ appState }, previousState) => {
                if (appState !== previousState.appState) {
                    listener(appState);
                }
            }),
    };
}
