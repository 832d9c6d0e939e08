import { releaseEnvironment } from '../../../tests/support/nativeModules';
import { readReleaseConfig } from './releaseConfig';

const completeEnvironment = { ...releaseEnvironment };

afterEach(() => {
    Object.assign(releaseEnvironment, completeEnvironment);
});

test.each(Object.keys(completeEnvironment))('names %s when it is missing', (name) => {
    delete releaseEnvironment[name];

    expect(readReleaseConfig).toThrow(name);
});

test('treats a blank value as missing', () => {
    releaseEnvironment.SENTRY_DSN = ' ';

    expect(readReleaseConfig).toThrow('SENTRY_DSN');
});

test('trims the carriage return of a Windows line ending', () => {
    releaseEnvironment.FIREBASE_PROJECT_ID = 'demo-release\r';

    expect(readReleaseConfig().firebaseOptions.projectId).toBe('demo-release');
});
