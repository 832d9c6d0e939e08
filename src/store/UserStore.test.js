import { Collection } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { ALEX, buildTask, SAM, TEST_TIME } from '../../tests/support/builders';
import { FakeClock } from '../../tests/support/FakeClock';
import { MemoryStorage } from '../../tests/support/MemoryStorage';
import { getOutboxItems } from '../../tests/support/outboxItems';
import { updateTask } from './changes/taskChanges';
import { LocalTable } from './initialState';
import { UserStore } from './UserStore';

const TASK = buildTask();
const TRUNCATED_JSON = '{"id":';

let storage;
let store;

function openStore(profile = SAM) {
    return UserStore.open({ storage, clock: new FakeClock(TEST_TIME), profile });
}

function receiveTask(task) {
    return store.runTransaction((transaction) => transaction.mergeSnapshot(Collection.TASKS, task));
}

function editTask(payload, task = TASK) {
    return store.runTransaction((transaction) => updateTask(transaction, task, payload));
}

const getTask = (taskId = TASK.id) => store.getState().tasks.get(taskId);
const getSequenceNumbers = () => getOutboxItems(store).map((item) => item.sequenceNumber);

beforeEach(async () => {
    storage = new MemoryStorage();
    store = await openStore();
    await receiveTask(TASK);
    storage.writes = [];
});

describe('a transaction', () => {
    test('stores all of its changes in one write', async () => {
        await store.runTransaction((transaction) => {
            transaction.setValue('timer', null);
            updateTask(transaction, TASK, { pinned: true });
        });

        expect(storage.writes.map((write) => Object.keys(write.valuesByKey))).toEqual([
            ['values/timer', 'values/device', expect.stringMatching(/^outbox\//)],
        ]);
    });

    test('changes nothing when the write fails', async () => {
        storage.isFull = true;

        await expect(editTask({ pinned: true })).rejects.toMatchObject({
            code: ErrorCode.STORAGE_WRITE_FAILED,
        });

        expect(getTask()).toEqual(TASK);
        expect(getOutboxItems(store)).toEqual([]);
    });

    test('changes nothing when it throws', async () => {
        const result = store.runTransaction((transaction) => {
            updateTask(transaction, TASK, { pinned: true });
            throw new Error('Validation failed');
        });

        await expect(result).rejects.toThrow('Validation failed');
        expect(getTask()).toEqual(TASK);
        expect(storage.writes).toEqual([]);
    });

    test('sees the result of a concurrent earlier one', async () => {
        await Promise.all([editTask({ pinOrder: 1 }), editTask({ pinOrder: 2 })]);

        expect(getSequenceNumbers()).toEqual([1, 2]);
    });

    test('without changes writes nothing', async () => {
        await receiveTask(TASK);

        expect(storage.writes).toEqual([]);
    });

    test('without changes notifies no listener', async () => {
        const listener = jest.fn();
        store.subscribe(listener);

        await receiveTask(TASK);

        expect(listener).not.toHaveBeenCalled();
    });
});

describe('the outbox over the snapshots', () => {
    test('a pull does not overwrite an unsent edit', async () => {
        await editTask({ pinned: true });

        await receiveTask({ ...TASK, priority: 'urgent', updatedAtMicros: 2 });

        expect(getTask()).toMatchObject({ pinned: true, priority: 'urgent' });
    });

    test('removing an item undoes its change', async () => {
        await editTask({ pinned: true });
        const [item] = getOutboxItems(store);

        await store.runTransaction((transaction) =>
            transaction.removeRecord(LocalTable.OUTBOX, item.id)
        );

        expect(getTask()).toEqual(TASK);
    });
});

describe('after a restart', () => {
    test('the outbox is in sequence order, whatever the order of the keys', async () => {
        await editTask({ pinOrder: 1 });
        await editTask({ pinOrder: 2 });
        storage.valuesByDatabaseName.set(
            'user-sam',
            new Map([...storage.getValues('user-sam')].reverse())
        );

        store = await openStore();

        expect(getSequenceNumbers()).toEqual([1, 2]);
    });

    test('sequence numbers continue', async () => {
        await editTask({ pinOrder: 1 });
        store = await openStore();

        await editTask({ pinOrder: 2 });

        expect(getSequenceNumbers()).toEqual([1, 2]);
    });

    test("someone else's task is stored only if the user changed it", async () => {
        const tasks = [buildTask({ assigneeId: ALEX.id }), buildTask({ assigneeId: ALEX.id })];
        await Promise.all(tasks.map(receiveTask));
        await editTask({ assigneeId: null }, tasks[0]);

        store = await openStore();

        expect(tasks.map(({ id }) => getTask(id))).toEqual([
            { ...tasks[0], assigneeId: null },
            undefined,
        ]);
    });

    test('sequence numbers continue when their counter is unreadable', async () => {
        await editTask({ pinOrder: 1 });
        storage.getValues('user-sam').set('values/device', TRUNCATED_JSON);
        store = await openStore();

        await editTask({ pinOrder: 2 });

        expect(getSequenceNumbers()).toEqual([1, 2]);
    });
});

describe('an unreadable record', () => {
    beforeEach(async () => {
        storage.getValues('user-sam').set('outbox/truncated', TRUNCATED_JSON);
        store = await openStore();
    });

    test('is counted', () => {
        expect(store.getState().unreadableRecordCount).toBe(1);
    });

    test('does not prevent the others from loading', () => {
        expect(getTask()).toEqual(TASK);
    });
});

describe('close', () => {
    test('finishes the queued transactions', async () => {
        await Promise.all([editTask({ pinOrder: 1 }), store.close()]);

        expect(getOutboxItems(await openStore())).toMatchObject([{ payload: { pinOrder: 1 } }]);
    });

    test('rejects later transactions', async () => {
        store.close();

        await expect(editTask({ pinOrder: 1 })).rejects.toMatchObject({
            code: ErrorCode.SIGNED_OUT,
        });
        expect(storage.writes).toEqual([]);
    });
});
