import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { millisecondsInDay } from 'date-fns/constants';
import { TaskStatus } from '@shiftwrench/functions/shared/constants';
import {
    ALEX,
    buildTask,
    buildTimeEntry,
    SAM,
    TEST_DATE,
    TEST_TIME,
} from '../../tests/support/builders';
import { createTaskDevice, TASK_ID } from '../../tests/support/createTaskDevice';
import { createTestServices } from '../../tests/support/createTestServices';
import { acceptSignIn, CREDENTIALS } from '../../tests/support/sessionControls';
import { selectDraftText } from '../store/selectors/drafts';
import { selectTimeEntries } from '../store/selectors/entries';
import { selectSessionErrorCode } from '../store/selectors/session';
import { SessionStatus } from '../store/sessionStore';

const task = buildTask();

function createDevice() {
    return createTestServices({ tasks: [task] });
}

function getSession(device) {
    return device.services.sessionStore.getState();
}

function signInAs(device, user, options) {
    acceptSignIn(device, user, options);
    return device.sessionService.signIn(CREDENTIALS);
}

function addTime({ entryService }) {
    return entryService.addManualTime({ taskId: task.id, minutes: 30, workDate: TEST_DATE });
}

/** Returns a device whose user database has unsent work and a schemaVersion that is too new. */
async function createUnopenableDevice() {
    const device = await createDevice();
    await addTime(device);
    device.storage.getValues('user-sam').set('schemaVersion', '999');
    await device.restartApp();
    return device;
}

describe('restoreSession', () => {
    test('opens the stored user without a request', async () => {
        const device = await createDevice();

        await device.restartApp();

        expect(getSession(device).status).toBe(SessionStatus.SIGNED_IN);
        expect(device.backend.signIn).not.toHaveBeenCalled();
    });

    test('reports a database that cannot be opened as the FAILED status', async () => {
        const device = await createUnopenableDevice();

        const { status, error } = getSession(device);

        expect(status).toBe(SessionStatus.FAILED);
        expect(error.code).toBe(ErrorCode.STORAGE_VERSION_UNSUPPORTED);
    });

    test('sends the error of a database that cannot be opened to the crash reporter', async () => {
        const device = await createUnopenableDevice();

        expect(device.crashReporter.reportError).toHaveBeenCalledWith(getSession(device).error);
    });

    test('closes the open store before it opens the same database again', async () => {
        const device = await createDevice();
        const { entryService } = device;

        await device.sessionService.restoreSession();

        await expect(addTime({ entryService })).rejects.toMatchObject({
            code: ErrorCode.SIGNED_OUT,
        });
    });
});

describe('signIn', () => {
    test.each([
        ['username', { username: '  ' }],
        ['password', { password: '' }],
    ])('refuses an empty %s without a request', async (field, changes) => {
        const { sessionService, backend } = await createDevice();

        const signIn = sessionService.signIn({ ...CREDENTIALS, ...changes });

        await expect(signIn).rejects.toMatchObject({ details: { field } });
        expect(backend.signIn).not.toHaveBeenCalled();
    });

    test('trims the username and leaves the password as typed', async () => {
        const device = await createDevice();
        acceptSignIn(device, SAM);

        await device.sessionService.signIn({ username: 'sam ', password: ' secret ' });

        expect(device.backend.signIn).toHaveBeenCalledWith(
            expect.objectContaining({ username: 'sam', password: ' secret ' })
        );
    });

    test('treats Wi-Fi without internet as offline', async () => {
        const { sessionService, connectivity } = await createDevice();
        await sessionService.signOut();
        connectivity.setConnected(true);

        await expect(sessionService.signIn(CREDENTIALS)).rejects.toMatchObject({
            code: ErrorCode.FIRST_SIGN_IN_OFFLINE,
        });
    });

    test('rejects an offline renewal with CONNECTION_REQUIRED', async () => {
        const { sessionService } = await createDevice();

        await expect(sessionService.signIn(CREDENTIALS)).rejects.toMatchObject({
            code: ErrorCode.CONNECTION_REQUIRED,
        });
    });

    test('never stores the password', async () => {
        const device = await createDevice();

        await signInAs(device, ALEX);

        expect(JSON.stringify(device.storage.writes)).not.toContain(CREDENTIALS.password);
    });

    test('sends the same installationId after a restart', async () => {
        const device = await createDevice();
        await signInAs(device, ALEX);
        await device.sessionService.signOut();
        await device.restartApp();

        await signInAs(device, SAM);

        const [[firstRequest], [secondRequest]] = device.backend.signIn.mock.calls;
        expect(secondRequest.installationId).toBe(firstRequest.installationId);
    });

    test('renews an expired session in the same store', async () => {
        const device = await createDevice();
        const { store } = device;
        device.clock.advanceHours(17);
        expect(selectSessionErrorCode(store.getState())).toBe(ErrorCode.SESSION_EXPIRED);

        await signInAs(device, SAM);

        expect(device.store).toBe(store);
        expect(selectSessionErrorCode(store.getState())).toBeNull();
    });

    test('gives a full session to a device whose clock is a day ahead', async () => {
        const device = await createDevice();
        await signInAs(device, ALEX, { serverTime: TEST_TIME - millisecondsInDay });

        device.clock.advanceHours(15);

        expect(selectSessionErrorCode(device.getState())).toBeNull();
    });

    test('opens a new store for a user who has moved to another site', async () => {
        const device = await createDevice();
        const { store } = device;

        await signInAs(device, { ...SAM, siteId: 'harbor' });

        expect(store.isClosed).toBe(true);
        expect(device.getState().profile.siteId).toBe('harbor');
    });

    test('stays signed out at the next launch when the user database could not be opened', async () => {
        const device = await createUnopenableDevice();
        await device.sessionService.signOut();
        await expect(signInAs(device, SAM)).rejects.toThrow(AppError);

        await device.restartApp();

        expect(getSession(device).status).toBe(SessionStatus.SIGNED_OUT);
    });
});

describe('signOut', () => {
    test('writes the running timer as an entry that the next sign-in finds', async () => {
        const device = await createDevice();
        await device.timerService.startTimer(task.id);
        device.clock.advanceMinutes(20);

        await device.sessionService.signOut();
        await signInAs(device, SAM);

        expect(device.getState().timer).toBeNull();
        expect(selectTimeEntries(device.getState(), task.id)).toMatchObject([{ minutes: 20 }]);
    });

    test('gives the next user none of the unsent work', async () => {
        const device = await createDevice();
        await addTime(device);

        await device.sessionService.signOut();
        await signInAs(device, ALEX);

        expect(device.getState().outbox.getAll()).toEqual([]);
        expect(selectTimeEntries(device.getState(), task.id)).toEqual([]);
    });

    test('keeps only the preferences when nothing is unsent', async () => {
        const device = await createDevice();
        await device.preferenceService.updatePreferences({ appearance: 'dark' });

        await device.sessionService.signOut();

        const storedKeys = [...device.storage.getValues('user-sam').keys()];
        expect(storedKeys.sort()).toEqual(['schemaVersion', 'values/preferences']);
    });

    test('keeps a draft that is the only unsent work', async () => {
        const device = await createDevice();
        await device.draftService.saveDraft('draft-1', { text: 'Guard bolt is missing.' });

        await device.sessionService.signOut();
        await signInAs(device, SAM);

        expect(selectDraftText(device.getState(), 'draft-1')).toBe('Guard bolt is missing.');
    });

    test('keeps a completed task that is the only unsent work', async () => {
        const device = await createTaskDevice({ status: TaskStatus.COMPLETED });

        await device.sessionService.signOut();

        expect(device.storage.getValues('user-sam').has(`tasks/${TASK_ID}`)).toBe(true);
    });

    test('keeps a synced entry that is not submitted', async () => {
        const entry = buildTimeEntry({ taskId: TASK_ID });
        const device = await createTaskDevice({}, { taskEntries: [entry] });

        await device.sessionService.signOut();

        expect(device.storage.getValues('user-sam').has(`taskEntries/${entry.id}`)).toBe(true);
    });

    test('keeps the user signed in when the timer cannot be saved', async () => {
        const device = await createDevice();
        await device.timerService.startTimer(task.id);
        device.storage.isFull = true;

        const signOut = device.sessionService.signOut();

        await expect(signOut).rejects.toMatchObject({ code: ErrorCode.STORAGE_WRITE_FAILED });
        expect(getSession(device).status).toBe(SessionStatus.SIGNED_IN);
    });

    test('lasts across a restart even when the backend fails to sign out', async () => {
        const device = await createDevice();
        const error = new AppError(ErrorCode.NETWORK_UNREACHABLE, 'signOut timed out');
        device.backend.signOut.mockRejectedValue(error);

        await device.sessionService.signOut();
        await device.restartApp();

        expect(getSession(device).status).toBe(SessionStatus.SIGNED_OUT);
    });

    test('leaves a database that could not be opened unchanged', async () => {
        const device = await createUnopenableDevice();
        const storedValues = new Map(device.storage.getValues('user-sam'));

        await device.sessionService.signOut();

        expect(device.storage.getValues('user-sam')).toEqual(storedValues);
    });
});
