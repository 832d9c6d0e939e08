// The data of release 1.0.0 opens whole, and its unfinished work reaches the CMMS once.
import {
    Collection,
    EntryType,
    ReportStatus,
    TaskStatus,
} from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { sortBy } from 'es-toolkit';
import { selectHasUnsentWork, selectRefusedItems } from '../../../src/store/selectors/sync';
import { buildJpegBytes, SAMPLE_PNG_BASE64 } from '../../support/sampleImages';
import { getSubmittedLabor } from '../../support/syncControls';
import { listDocuments } from '../support/serverDocuments';
import { connectVersion1Device, getTaskIds, startVersion1Device } from './version1Device';

const PHOTO_BASE64 = buildJpegBytes().toString('base64');

describe('an offline start', () => {
    const taskIds = getTaskIds();
    let state;

    beforeAll(async () => {
        const device = await startVersion1Device();
        await device.syncService.runSync();
        state = device.getState();
    });

    test.each([
        ['outbox', 24],
        ['taskEntries', 11],
        ['tasks', 8],
        ['problemReports', 2],
        ['workOrders', 6],
        ['users', 4],
        ['assets', 2],
        ['parts', 3],
    ])('loads %s with %d records', (tableName, expectedCount) => {
        expect(state[tableName].getAll()).toHaveLength(expectedCount);
    });

    test.each([
        ['drafts', { values: { text: 'Check again in a week' } }],
        ['uploads', { request: { taskId: taskIds.uploaded }, receipt: null }],
        ['notices', { id: taskIds.lost, code: ErrorCode.TASK_REASSIGNED, isSeen: false }],
        ['durationQuestions', { taskId: taskIds.claimed }],
    ])('loads the record in %s', (tableName, expectedRecord) => {
        expect(state[tableName].getAll()).toMatchObject([expectedRecord]);
    });

    test.each([
        ['timer', { taskId: taskIds.timed, pausedAt: null }],
        ['preferences', { areNotificationsEnabled: false }],
        ['downloadProgress', { parts: { isComplete: true } }],
    ])('loads the value of %s', (valueName, expectedValue) => {
        expect(state[valueName]).toMatchObject(expectedValue);
    });
});

describe('finishing the work', () => {
    let site;
    let taskIds;
    let state;

    async function finishWork(device) {
        const [refusedItem] = selectRefusedItems(device.getState());
        const [question] = device.getState().durationQuestions.getAll();
        await device.conflictService.retryItem(refusedItem.id);
        await device.timerService.answerDurationQuestion(question.id, 50);
        await device.uploadService.sendEntriesAnyway(taskIds.lost);
        device.clock.advanceMinutes(5);
        await device.taskService.completeTask(taskIds.timed);
        await device.taskService.completeTask(taskIds.claimed);
        await device.uploadService.uploadAll();
        await device.syncService.runSync();
    }

    beforeAll(async () => {
        const connection = await connectVersion1Device();
        site = connection.site;
        taskIds = getTaskIds(site.siteId);
        await finishWork(connection.device);
        state = connection.device.getState();
    });

    test('leaves nothing unsent', () => {
        expect(selectHasUnsentWork(state)).toBe(false);
    });

    test('submits each time entry once', async () => {
        expect(sortBy(await getSubmittedLabor(site), ['minutes'])).toMatchObject([
            { taskId: taskIds.timed, minutes: 5 },
            { taskId: taskIds.timed, minutes: 15 },
            { taskId: taskIds.uploaded, minutes: 20 },
            { taskId: taskIds.handedOver, minutes: 30 },
            { taskId: taskIds.lost, minutes: 40 },
            { taskId: taskIds.claimed, minutes: 50 },
        ]);
    });

    test.each([
        [EntryType.PART_USAGE, [{ quantity: 2 }]],
        [EntryType.COMMENT, [{ text: 'Bearing was dry' }, { text: 'Check again in a week' }]],
        [EntryType.METER_READING, [{ value: 7.4 }]],
        [EntryType.CHECKLIST_ANSWER, [{ value: 7 }]],
        [EntryType.PHOTO, [{ caption: '' }]],
        [EntryType.SIGNATURE, [{ signerName: 'Dana Cole' }]],
    ])('submits each %s once', async (type, expectedEntries) => {
        const entries = await site.cmms.getSubmittedEntries();

        expect(entries.filter((entry) => entry.type === type)).toMatchObject(expectedEntries);
    });

    test("stores the task's photo, its signature and the report's photo", async () => {
        expect(await site.cmms.getAttachments()).toMatchObject([
            { base64: PHOTO_BASE64 },
            { base64: SAMPLE_PNG_BASE64 },
            { base64: PHOTO_BASE64 },
        ]);
    });

    test('gives each task its final status', async () => {
        expect(await listDocuments(Collection.TASKS, site.siteId)).toMatchObject([
            { id: taskIds.timed, status: TaskStatus.UPLOADED },
            { id: taskIds.uploaded, status: TaskStatus.UPLOADED },
            { id: taskIds.handedOver, status: TaskStatus.QUEUED },
            { id: taskIds.lost, status: TaskStatus.ASSIGNED },
            { id: taskIds.claimed, status: TaskStatus.UPLOADED },
            { id: taskIds.assigned, status: TaskStatus.ASSIGNED },
            { id: taskIds.refused, status: TaskStatus.QUEUED },
            { id: taskIds.converted, status: TaskStatus.QUEUED },
        ]);
    });

    test('resolves both problem reports', async () => {
        expect(await listDocuments(Collection.PROBLEM_REPORTS, site.siteId)).toMatchObject([
            { status: ReportStatus.DISMISSED },
            { status: ReportStatus.CONVERTED, convertedTaskId: taskIds.converted },
        ]);
    });
});
