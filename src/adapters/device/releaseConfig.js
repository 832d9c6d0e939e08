import Config from 'react-native-config';

const REQUIRED_NAMES = ['FIREBASE_API_KEY', 'FIREBASE_PROJECT_ID', 'FIREBASE_APP_ID', 'SENTRY_DSN'];

function getValue(name) {
    return Config[name]?.trim();
}

/** Returns the values that the native build read from `.env`. Throws if any is missing. */
export function readReleaseConfig() {
    const missingNames = REQUIRED_NAMES.filter((name) => !getValue(name));
    if (missingNames.length > 0) {
        throw new Error(`The build's .env file has no value for ${missingNames.join(', ')}`);
    }
    return {
        firebaseOptions: {
            apiKey: getValue('FIREBASE_API_KEY'),
            projectId: getValue('FIREBASE_PROJECT_ID'),
            appId: getValue('FIREBASE_APP_ID'),
        },
        sentryDsn: getValue('SENTRY_DSN'),
    };
}
