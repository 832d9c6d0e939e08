// Runs the real Sentry SDK and inspects what it passes to its native module.
import { nativeModules, releaseEnvironment } from '../../../tests/support/nativeModules';
import * as Sentry from '@sentry/react-native';
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { Buffer } from 'node:buffer';
import { startCrashReporter } from './crashReporter';

const { addBreadcrumb, captureEnvelope, fetchNativeDeviceContexts, initNativeSdk } =
    nativeModules.RNSentry;

let crashReporter;

beforeAll(() => {
    jest.spyOn(console, 'warn').mockImplementation();
    // Sentry passes a fatal error on to the previous handler, whose default rethrows it.
    global.ErrorUtils.setGlobalHandler(jest.fn());
    crashReporter = startCrashReporter(releaseEnvironment.SENTRY_DSN);
});

beforeEach(() => {
    captureEnvelope.mockClear();
});

afterAll(() => Sentry.close());

async function readSentEnvelope() {
    await Sentry.flush();
    expect(captureEnvelope).toHaveBeenCalledTimes(1);
    return Buffer.from(captureEnvelope.mock.lastCall[0], 'base64').toString();
}

async function readSentEvent() {
    const [, , eventJson] = (await readSentEnvelope()).split('\n');
    return JSON.parse(eventJson);
}

describe.each([
    ['task text', 'Replace the mechanical seal'],
    ['a comment', 'Bearing was running hot'],
    ['a photo', 'file:///documents/media/7c9e6679.jpg'],
    ['a signature', 'iVBORw0KGgoAAAANSUhEUg'],
    ['a credential', 'correct-horse-battery'],
])('%s', (_label, secret) => {
    test('is absent when an error message and its cause quote it', async () => {
        crashReporter.reportError(new Error(`Invalid ${secret}`, { cause: new Error(secret) }));

        expect(await readSentEnvelope()).not.toContain(secret);
    });

    test('is absent when a line of the message looks like a stack frame', async () => {
        crashReporter.reportError(new Error(`Invalid\n    at ${secret} (bay:3:1)`));

        expect(await readSentEnvelope()).not.toContain(secret);
    });

    test('is absent when it is thrown inside an object', async () => {
        crashReporter.reportError({ [secret]: secret });

        expect(await readSentEnvelope()).not.toContain(secret);
    });

    test("is absent when it is in an event's message, tags, contexts or user", async () => {
        Sentry.captureMessage(secret, {
            extra: { secret },
            tags: { secret },
            contexts: { task: { secret }, device: { name: secret } },
            user: { username: secret },
        });

        expect(await readSentEnvelope()).not.toContain(secret);
    });

    test('is absent when it is in a console, network or native breadcrumb', async () => {
        console.warn(secret);
        Sentry.addBreadcrumb({ type: 'http', data: { url: secret } });
        fetchNativeDeviceContexts.mockResolvedValueOnce({ breadcrumbs: [{ message: secret }] });

        crashReporter.reportError(new RangeError(secret));

        expect(await readSentEnvelope()).not.toContain(secret);
        expect(addBreadcrumb).not.toHaveBeenCalled();
    });
});

test('sends the type, code and stack trace of an error', async () => {
    crashReporter.reportError(new AppError(ErrorCode.STORAGE_WRITE_FAILED, 'Cannot write'));

    const [exception] = (await readSentEvent()).exception.values;
    expect(exception).toMatchObject({ type: 'AppError', value: ErrorCode.STORAGE_WRITE_FAILED });
    expect(exception.stacktrace.frames).toContainEqual(
        expect.objectContaining({ filename: 'app:///crashReporter.test.js' })
    );
});

test('sends an unhandled fatal error as a crash of this release', async () => {
    const handleError = global.ErrorUtils.getGlobalHandler();
    const handling = handleError(new TypeError('Unexpected value'), true);

    expect(await readSentEvent()).toMatchObject({
        release: 'com.shiftwrench.app@1.0.0+1',
        exception: { values: [{ type: 'TypeError', mechanism: { handled: false } }] },
    });
    await handling;
});

test('turns breadcrumbs and screenshots off for native crashes', () => {
    expect(initNativeSdk.mock.lastCall[0]).toMatchObject({
        maxBreadcrumbs: 0,
        attachScreenshot: false,
        attachViewHierarchy: false,
        sendDefaultPii: false,
    });
});
