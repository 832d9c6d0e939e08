// Counts the storage calls and bytes of edits and of a start.
import { Buffer } from 'node:buffer';
import { range, sumBy } from 'es-toolkit';
import { buildPart, buildTask, SAM } from '../../tests/support/builders';
import { createTestServices } from '../../tests/support/createTestServices';
import { createDeferred } from '../../tests/support/promises';
import { logTime } from '../../tests/support/syncControls';
import { selectOwnTaskRows } from '../store/selectors/taskLists';

const MAX_EDIT_BYTES = 2000;
const USER_DATABASE_NAME = `user-${SAM.id}`;
const OWN_TASK = buildTask();
const QUEUED_TASKS = range(500).map(() => buildTask({ assigneeId: null }));
const PARTS = range(500).map(() => buildPart());

function createSiteDevice() {
    return createTestServices({ tasks: [OWN_TASK, ...QUEUED_TASKS], parts: PARTS });
}

function countBytes(entries) {
    return sumBy(entries, ([key, text]) => Buffer.byteLength(key + text));
}

/** Makes each read of a database that is opened later wait for `handleRead(databaseName)`. */
function interceptReads(storage, handleRead) {
    const openDatabase = storage.openDatabase.bind(storage);
    storage.openDatabase = (databaseName) => {
        const database = openDatabase(databaseName);
        const wrapRead = (readStorage) => async (keys) => {
            await handleRead(databaseName);
            return readStorage(keys);
        };
        return {
            ...database,
            getAllKeys: wrapRead(database.getAllKeys),
            getMany: wrapRead(database.getMany),
        };
    };
}

test.each([
    ['logging time', (device) => logTime(device, OWN_TASK.id, 15)],
    ['starting a timer', (device) => device.timerService.startTimer(OWN_TASK.id)],
    ['pinning', (device) => device.taskService.setPinned(OWN_TASK.id, true)],
    ['completing', (device) => device.taskService.completeTask(OWN_TASK.id)],
    ['claiming', (device) => device.taskService.claimTask(QUEUED_TASKS[0].id)],
])('%s behind 100 unsent changes is one write of at most 2 kB', async (_name, makeEdit) => {
    const device = await createSiteDevice();
    await Promise.all(range(100).map(() => logTime(device, OWN_TASK.id, 1)));
    device.storage.writes = [];

    await makeEdit(device);

    expect(device.storage.writes).toHaveLength(1);
    const [{ valuesByKey }] = device.storage.writes;
    expect(countBytes(Object.entries(valuesByKey))).toBeLessThanOrEqual(MAX_EDIT_BYTES);
});

test("the user's database, which a start reads, has the same size on any site", async () => {
    const countUserBytes = ({ storage }) => countBytes([...storage.getValues(USER_DATABASE_NAME)]);

    const emptySiteDevice = await createTestServices({ tasks: [OWN_TASK] });

    expect(countUserBytes(await createSiteDevice())).toBe(countUserBytes(emptySiteDevice));
});

test('a start waits for three storage reads', async () => {
    const device = await createSiteDevice();
    await device.stopApp();
    const handleRead = jest.fn();
    interceptReads(device.storage, handleRead);

    await device.sessionService.restoreSession();

    expect(handleRead.mock.calls.flat()).toEqual([
        'session',
        USER_DATABASE_NAME,
        USER_DATABASE_NAME,
    ]);
});

test('Home has its data before any read of the catalog has finished', async () => {
    const device = await createSiteDevice();
    const catalogRead = createDeferred();
    interceptReads(device.storage, (databaseName) =>
        databaseName.startsWith('catalog-') ? catalogRead.promise : undefined
    );

    await device.restartApp();
    const rows = selectOwnTaskRows(device.getState());
    catalogRead.resolve();

    expect(rows).toMatchObject([
        { id: OWN_TASK.id, workOrder: { number: 'WO-1042' }, asset: { code: 'P-101' } },
    ]);
});
