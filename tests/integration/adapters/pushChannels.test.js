import { setImmediate } from 'node:timers/promises';
import { Collection } from '@shiftwrench/functions/shared/constants';
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { range } from 'es-toolkit';
import { FakePushChannel } from '../../../dev/FakePushChannel';
import { PollingPushChannel } from '../../../src/adapters/firebase/PollingPushChannel';
import { buildNotificationsQuery } from '../../../src/domain/queries';
import { MemoryStorage } from '../../support/MemoryStorage';
import { createTestSite } from '../../support/testSite';
import { waitForNotifications, writeDocument } from '../support/serverDocuments';
import { createSignedInBackend } from './createSignedInBackend';

const TASK_FIELDS = {
    taskTitle: 'Replace drive-end bearing',
    workOrderNumber: 'WO-1042',
    assetName: 'Cooling water pump P-101',
};
const OFFLINE_ERROR = new AppError(ErrorCode.NETWORK_UNREACHABLE, 'Device is offline');

let site;
let backend;
let storage;
let permissions;
let handler;
let deviceTime;

beforeEach(async () => {
    site = await createTestSite({ tasks: [{ assignee: null }] });
    backend = await createSignedInBackend(site.users.sam);
    storage = new MemoryStorage();
    permissions = { checkPermission: jest.fn(async () => 'granted') };
    handler = jest.fn();
    deviceTime = Date.now();
});

function createPollingChannel() {
    return new PollingPushChannel({ backend, storage, permissions, getTime: () => deviceTime });
}

describe.each([
    {
        name: 'FakePushChannel',
        createChannel: () => new FakePushChannel({ permissions }),
        announceAssignment: ({ channel, userId, taskId }) =>
            channel.emitAssignment({ userId, taskId, ...TASK_FIELDS }),
    },
    {
        name: 'PollingPushChannel',
        createChannel: createPollingChannel,
        async announceAssignment({ userId, taskId }) {
            await site.cmms.reassignTask(taskId, userId);
            await waitForNotifications(site, site.users.sam);
        },
    },
])('PushChannel contract: $name', ({ createChannel, announceAssignment }) => {
    let channel;
    let unsubscribeHandler;

    beforeEach(() => {
        channel = createChannel();
        unsubscribeHandler = channel.onMessage(handler);
    });

    async function assignTask() {
        await announceAssignment({ channel, userId: site.users.sam.id, taskId: site.tasks[0].id });
        await channel.fetchMessages();
    }

    test('returns the same device token for a repeated registration', async () => {
        const deviceToken = await channel.register();

        expect(deviceToken).toEqual(expect.any(String));
        expect(await channel.register()).toBe(deviceToken);
    });

    test('delivers an assignment once', async () => {
        await channel.register();

        await assignTask();
        await channel.fetchMessages();

        const assignment = { id: expect.any(String), taskId: site.tasks[0].id, ...TASK_FIELDS };
        expect(handler.mock.calls).toEqual([
            [{ userId: site.users.sam.id, assignments: [assignment] }],
        ]);
    });

    test('returns null and delivers nothing without the permission', async () => {
        permissions.checkPermission.mockResolvedValue('blocked');

        expect(await channel.register()).toBeNull();
        await assignTask();

        expect(handler).not.toHaveBeenCalled();
    });

    test('delivers nothing after unregister', async () => {
        await channel.register();
        await channel.unregister();

        await assignTask();

        expect(handler).not.toHaveBeenCalled();
    });

    test('delivers nothing to an unsubscribed handler', async () => {
        await channel.register();
        unsubscribeHandler();

        await assignTask();

        expect(handler).not.toHaveBeenCalled();
    });
});

describe('PollingPushChannel', () => {
    async function startChannel() {
        const channel = createPollingChannel();
        channel.onMessage(handler);
        await channel.register();
        return channel;
    }

    function addNotification(id, { updatedAtMs = Date.now(), user = site.users.sam } = {}) {
        return writeDocument(`${Collection.USERS}/${user.id}/${Collection.NOTIFICATIONS}`, id, {
            ...TASK_FIELDS,
            siteId: site.siteId,
            taskId: site.tasks[0].id,
            updatedAt: new Date(updatedAtMs),
            isDeleted: false,
        });
    }

    /** Returns one array of notification ids for each message. */
    function getDeliveredIds() {
        return handler.mock.calls.map(([message]) => message.assignments.map(({ id }) => id));
    }

    test('skips the notifications that existed before registration', async () => {
        await addNotification('old', { updatedAtMs: 1000 });
        const channel = await startChannel();
        await addNotification('new');

        await channel.fetchMessages();

        expect(getDeliveredIds()).toEqual([['new']]);
    });

    test('skips old notifications after an offline registration too', async () => {
        await addNotification('old', { updatedAtMs: 1000 });
        jest.spyOn(backend, 'queryDocuments').mockRejectedValueOnce(OFFLINE_ERROR);
        const channel = await startChannel();

        await channel.fetchMessages();
        await addNotification('new');
        await channel.fetchMessages();

        expect(getDeliveredIds()).toEqual([['new']]);
    });

    test('delivers a bulk assignment larger than a page as one message', async () => {
        const channel = await startChannel();
        const notificationCount = buildNotificationsQuery({}).limit + 1;
        await Promise.all(range(notificationCount).map((index) => addNotification(`n${index}`)));

        await channel.fetchMessages();

        expect(getDeliveredIds().map((ids) => new Set(ids).size)).toEqual([notificationCount]);
    });

    test('delivers only what is new after a restart', async () => {
        const channel = await startChannel();
        await addNotification('first');
        await channel.fetchMessages();
        await addNotification('second');

        await (await startChannel()).fetchMessages();

        expect(getDeliveredIds()).toEqual([['first'], ['second']]);
    });

    test('delivers a notification that commits after one with a later timestamp', async () => {
        const channel = await startChannel();
        await addNotification('later', { updatedAtMs: 2000 });
        await channel.fetchMessages();
        await channel.fetchMessages();
        await addNotification('earlier', { updatedAtMs: 1000 });

        await channel.fetchMessages();

        expect(getDeliveredIds()).toEqual([['later'], ['earlier']]);
    });

    test('delivers once when two polls overlap', async () => {
        const channel = await startChannel();
        await addNotification('first');

        await Promise.all([channel.fetchMessages(), channel.fetchMessages()]);

        expect(getDeliveredIds()).toEqual([['first']]);
    });

    test('delivers at the next poll when the state could not be stored', async () => {
        const channel = await startChannel();
        await addNotification('first');
        storage.isFull = true;
        await expect(channel.fetchMessages()).rejects.toThrow('disk is full');
        storage.isFull = false;

        await channel.fetchMessages();

        expect(getDeliveredIds()).toEqual([['first']]);
    });

    test('discards a poll that is in progress during unregister', async () => {
        const channel = await startChannel();
        await addNotification('first');

        await Promise.all([
            channel.fetchMessages(),
            setImmediate().then(() => channel.unregister()),
        ]);

        expect(handler).not.toHaveBeenCalled();
    });

    test("does not apply one user's cursor to the next user", async () => {
        const channel = await startChannel();
        await addNotification('old', { user: site.users.alex });
        const { username, password } = site.users.alex;
        await backend.signIn({ username, password, installationId: 'shared-device' });

        await channel.fetchMessages();

        expect(handler).not.toHaveBeenCalled();
    });

    test('makes one query that reads no document when idle', async () => {
        const channel = await startChannel();
        await addNotification('first');
        await channel.fetchMessages();
        deviceTime += 120_000;
        await channel.fetchMessages();
        const queryDocuments = jest.spyOn(backend, 'queryDocuments');

        await channel.fetchMessages();

        expect(await Promise.all(queryDocuments.mock.results.map(({ value }) => value))).toEqual([
            [],
        ]);
    });
});
