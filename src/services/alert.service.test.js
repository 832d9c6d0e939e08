import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { ALEX, SAM } from '../../tests/support/builders';
import { createTestServices } from '../../tests/support/createTestServices';

const ASSIGNMENT = {
    userId: SAM.id,
    taskId: 'task-1',
    taskTitle: 'Replace drive-end bearing',
    workOrderNumber: 'WO-1042',
    assetName: 'Pump P-101',
};

async function createRegisteredDevice() {
    const device = await createTestServices();
    await device.alertService.fetchNotifications();
    return device;
}

describe('a push message', () => {
    test('becomes a notification that names the work order, task and asset', async () => {
        const { pushChannel, localNotifications } = await createRegisteredDevice();

        pushChannel.emitAssignment(ASSIGNMENT);

        expect(localNotifications.displayedNotifications).toMatchObject([
            {
                title: 'WO-1042 assigned to you',
                body: 'Replace drive-end bearing · Pump P-101',
                data: { userId: SAM.id, taskId: 'task-1' },
            },
        ]);
    });

    test('lists the first three titles of a bulk assignment', async () => {
        const { alertService, localNotifications } = await createRegisteredDevice();
        const assignments = ['Grease', 'Align', 'Clean', 'Inspect'].map((taskTitle) => ({
            ...ASSIGNMENT,
            taskTitle,
        }));

        alertService.handleMessage({ userId: SAM.id, assignments });

        expect(localNotifications.displayedNotifications).toMatchObject([
            { title: '4 tasks assigned to you', body: 'Grease, Align, Clean…' },
        ]);
    });

    test('starts a sync', async () => {
        const { pushChannel, syncService } = await createRegisteredDevice();
        const runSync = jest.spyOn(syncService, 'runSync');

        pushChannel.emitAssignment(ASSIGNMENT);

        expect(runSync).toHaveBeenCalledTimes(1);
    });

    test('is ignored when it is for another user', async () => {
        const { pushChannel, localNotifications } = await createRegisteredDevice();

        pushChannel.emitAssignment({ ...ASSIGNMENT, userId: ALEX.id });

        expect(localNotifications.displayedNotifications).toEqual([]);
    });

    test('is not displayed once notifications are off, even before the next sync', async () => {
        const { alertService, pushChannel, localNotifications } = await createRegisteredDevice();
        await alertService.setNotificationsEnabled(false);

        pushChannel.emitAssignment(ASSIGNMENT);

        expect(localNotifications.displayedNotifications).toEqual([]);
    });

    test('is reported when it cannot be displayed', async () => {
        const device = await createRegisteredDevice();
        const error = new AppError(ErrorCode.PERMISSION_DENIED, 'The channel is blocked');
        jest.spyOn(device.localNotifications, 'displayNotification').mockRejectedValue(error);

        device.pushChannel.emitAssignment(ASSIGNMENT);
        await device.alertService.fetchNotifications();

        expect(device.crashReporter.reportError).toHaveBeenCalledWith(error);
    });
});

describe('registration', () => {
    test('never asks for the permission by itself', async () => {
        const { alertService, permissions } = await createTestServices();
        permissions.statusByName.notifications = 'requestable';

        await alertService.fetchNotifications();

        expect(permissions.requestPermission).not.toHaveBeenCalled();
    });

    test('ends at the sync after notifications are turned off', async () => {
        const { alertService, pushChannel } = await createRegisteredDevice();
        await alertService.setNotificationsEnabled(false);

        await alertService.fetchNotifications();

        expect(pushChannel.isRegistered).toBe(false);
    });

    test('does not outlast a sign-out that overlaps it', async () => {
        const { alertService, permissions, pushChannel, sessionService } =
            await createTestServices();
        permissions.checkPermission = () =>
            new Promise((resolve) => setImmediate(resolve, 'granted'));

        await Promise.all([alertService.fetchNotifications(), sessionService.signOut()]);

        expect(pushChannel.isRegistered).toBe(false);
    });
});

test('sign-out removes the displayed notifications', async () => {
    const { pushChannel, sessionService, localNotifications } = await createRegisteredDevice();
    pushChannel.emitAssignment(ASSIGNMENT);

    await sessionService.signOut();

    expect(localNotifications.displayedNotifications).toEqual([]);
});

test("a press on another user's notification is ignored", async () => {
    const device = await createRegisteredDevice();

    device.localNotifications.pressNotification({ data: { userId: ALEX.id, taskId: 'task-1' } });

    expect(device.getState().pressedNotification).toBeNull();
});
