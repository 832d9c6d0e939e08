import { signInWithCustomToken } from 'firebase/auth';
import { Collection, Priority, Role } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { selectIsManager, selectSessionErrorCode } from '../../../src/store/selectors/session';
import { selectAttentionCount, selectConflictTaskIds } from '../../../src/store/selectors/sync';
import { selectSyncStatus, SyncStatus } from '../../../src/store/selectors/syncStatus';
import { selectOwnTasks, selectQueuedTasks } from '../../../src/store/selectors/tasks';
import { getTask } from '../../support/createTaskDevice';
import { createTestDevice } from '../../support/createTestDevice';
import { getOutboxItems } from '../../support/outboxItems';
import { completeAndUpload, getSubmittedLabor, logTime } from '../../support/syncControls';
import { createTestSite } from '../../support/testSite';
import { startShift } from './startShift';

const UNATTEMPTED_TIME_ITEM = { payload: { minutes: 30 }, attempts: 0, isRefused: false };

/** The Auth emulator accepts plain JSON as a custom token. */
function expireToken({ device, userId }) {
    const claims = { sessionExpiresAt: Date.now() - 1000 };
    return signInWithCustomToken(device.backend.auth, JSON.stringify({ uid: userId, claims }));
}

/** Ends the session while the device is offline, logs 30 minutes and reconnects. */
async function logTimeAfter(endSession) {
    const shift = await startShift();
    shift.device.goOffline();
    await endSession(shift);
    await logTime(shift.device, shift.taskId, 30);
    await shift.device.goOnline();
    return shift;
}

describe.each([
    ['while the device is offline', ({ device }) => device.clock.advanceHours(17)],
    ["on the server before the device's clock expects it", expireToken],
])('a session that expires %s', (_title, expireSession) => {
    test('pauses sync and keeps the outbox, also after a restart', async () => {
        const { device } = await logTimeAfter(expireSession);

        await device.restartApp();
        await device.syncService.runSync();

        expect(selectSessionErrorCode(device.getState())).toBe(ErrorCode.SESSION_EXPIRED);
        expect(getOutboxItems(device)).toMatchObject([UNATTEMPTED_TIME_ITEM]);
    });

    test('sends the work once after a new sign-in', async () => {
        const { site, device, taskId, userId } = await logTimeAfter(expireSession);

        await device.signIn(site.users.sam);
        await completeAndUpload(device, taskId);

        expect(await getSubmittedLabor(site)).toEqual([{ taskId, userId, minutes: 30 }]);
    });
});

test('an online device with an empty outbox detects the expiry without losing its tasks', async () => {
    const shift = await startShift();
    await expireToken(shift);

    await shift.device.syncService.runSync();

    expect(selectSyncStatus(shift.device.getState())).toBe(SyncStatus.SIGN_IN_REQUIRED);
    expect(selectOwnTasks(shift.device.getState())).toHaveLength(2);
});

describe('a disabled user', () => {
    const disableUser = ({ site, userId }) => site.cmms.disableUser(userId);

    test('sends nothing more and keeps the outbox', async () => {
        const { device } = await logTimeAfter(disableUser);

        expect(selectSyncStatus(device.getState())).toBe(SyncStatus.SIGN_IN_REQUIRED);
        expect(getOutboxItems(device)).toMatchObject([UNATTEMPTED_TIME_ITEM]);
    });

    test('sends the work once after the account is enabled again', async () => {
        const { site, device, taskId, userId } = await logTimeAfter(disableUser);
        await site.cmms.saveRecord(Collection.USERS, { id: userId, isActive: true });

        await device.signIn(site.users.sam);
        await completeAndUpload(device, taskId);

        expect(await getSubmittedLabor(site)).toEqual([{ taskId, userId, minutes: 30 }]);
    });
});

describe('a change of role', () => {
    test("refuses a demoted manager's offline task and keeps it for a decision", async () => {
        const site = await createTestSite();
        const device = await createTestDevice({ user: site.users.manager });
        device.goOffline();
        await device.assignmentService.createTask({
            assetId: site.assets[0].id,
            description: 'Fit a guard',
            priority: Priority.NORMAL,
            dueDate: device.getState().today,
            assigneeId: null,
        });
        await site.cmms.saveRecord(Collection.USERS, {
            id: site.users.manager.id,
            role: Role.TECHNICIAN,
        });

        await device.goOnline();

        expect(selectIsManager(device.getState())).toBe(false);
        expect(getOutboxItems(device)).toMatchObject([
            { isRefused: true, lastError: { code: ErrorCode.MANAGER_ROLE_REQUIRED } },
        ]);
    });

    test('lets a promoted technician assign without a new sign-in', async () => {
        const { site, device, taskId, userId } = await startShift({ assignee: null });
        await site.cmms.saveRecord(Collection.USERS, { id: userId, role: Role.MANAGER });
        await device.syncService.syncNow();

        await device.assignmentService.assignTask(taskId, site.users.alex.id);
        await device.syncService.runSync();

        expect(getOutboxItems(device)).toEqual([]);
        expect(getTask(device, taskId).assigneeId).toBe(site.users.alex.id);
    });
});

describe('a change of site', () => {
    let newSite;

    async function moveUser({ site, userId }) {
        newSite = await createTestSite({ tasks: [{ assignee: null }] });
        await site.cmms.moveUser(userId, newSite.siteId);
    }

    async function moveAfterSyncedWork() {
        const shift = await startShift();
        const entryId = await logTime(shift.device, shift.taskId, 30);
        await shift.device.syncService.runSync();
        await moveUser(shift);
        await shift.device.signIn(shift.site.users.sam);
        return { ...shift, entryId };
    }

    test('pauses sync and keeps the outbox', async () => {
        const { device } = await logTimeAfter(moveUser);

        expect(selectSessionErrorCode(device.getState())).toBe(ErrorCode.SESSION_EXPIRED);
        expect(getOutboxItems(device)).toMatchObject([UNATTEMPTED_TIME_ITEM]);
    });

    describe('after a new sign-in', () => {
        let taskId;
        let state;

        beforeAll(async () => {
            const shift = await logTimeAfter(moveUser);
            await shift.device.signIn(shift.site.users.sam);
            taskId = shift.taskId;
            state = shift.device.getState();
        });

        test("shows only the new site's tasks", () => {
            expect([...selectOwnTasks(state), ...selectQueuedTasks(state)]).toMatchObject([
                { id: newSite.tasks[0].id },
            ]);
        });

        test('shows the earlier work for review', () => {
            expect(selectConflictTaskIds(state)).toEqual([taskId]);
        });
    });

    test('sends the earlier work once after the user has moved back', async () => {
        const { site, device, taskId, userId } = await logTimeAfter(moveUser);
        await device.signIn(site.users.sam);
        await newSite.cmms.moveUser(userId, site.siteId);

        await device.signIn(site.users.sam);
        await completeAndUpload(device, taskId);

        expect(await getSubmittedLabor(site)).toEqual([{ taskId, userId, minutes: 30 }]);
    });

    test('lets the user discard work that was synced to the previous site', async () => {
        const { device, entryId } = await moveAfterSyncedWork();

        await device.conflictService.discardEntries([entryId]);
        await device.syncService.runSync();

        expect(selectAttentionCount(device.getState())).toBe(0);
    });
});
