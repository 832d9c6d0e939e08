import { pick } from 'es-toolkit';
import { createUserServices } from './createUserServices';
import { SessionService } from './services/session.service';
import { createSessionStore } from './store/sessionStore';

/** The adapters that screens use directly. */
const VIEW_ADAPTER_NAMES = [
    'appInfo',
    'appLifecycle',
    'clock',
    'crashReporter',
    'haptics',
    'images',
    'permissions',
    'views',
];

/** The composition root: takes the Adapters of adapters/interfaces.js. It starts nothing. */
export function createServices(adapters) {
    const sessionStore = createSessionStore();
    const sessionService = new SessionService({
        ...adapters,
        sessionStore,
        createUserServices: (store) => createUserServices(adapters, store),
    });

    /** Resolves when the stored session is open. It never rejects. */
    function startApp() {
        const sessionRestoration = sessionService.restoreSession();
        // The system may launch the app for this handler alone, with no screen.
        const syncInBackground = async () => {
            await sessionRestoration;
            await sessionService.getUserServices()?.syncService.runSync();
        };
        adapters.backgroundFetch
            .registerHandler(syncInBackground)
            .catch((error) => adapters.crashReporter.reportError(error));
        return sessionRestoration;
    }

    return { ...pick(adapters, VIEW_ADAPTER_NAMES), sessionStore, sessionService, startApp };
}
