// What the simulated operating system is showing. A reload resets it.
import { create } from 'zustand';

export const useSystemState = create(() => ({
    appState: 'active',
    prompts: [],
    notification: null,
    pressedNotification: null,
}));

export function setAppState(appState) {
    useSystemState.setState({ appState });
}

/** Queues a system dialog. Resolves to true when it is confirmed. */
export function displayPrompt({ icon, title, confirmLabel, cancelLabel }) {
    return new Promise((resolve) => {
        const prompt = { icon, title, confirmLabel, cancelLabel, resolve };
        useSystemState.setState(({ prompts }) => ({ prompts: [...prompts, prompt] }));
    });
}

export function answerPrompt(isConfirmed) {
    const [prompt, ...remainingPrompts] = useSystemState.getState().prompts;
    useSystemState.setState({ prompts: remainingPrompts });
    prompt.resolve(isConfirmed);
}

export function dismissNotification() {
    useSystemState.setState({ notification: null });
}

export function pressNotification() {
    setAppState('active');
    useSystemState.setState(({ notification }) => ({
        notification: null,
        pressedNotification: notification,
    }));
}
