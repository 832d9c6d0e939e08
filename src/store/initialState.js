import { Collection, EntryType } from '@shiftwrench/functions/shared/constants';
import { Operation } from '../domain/outbox';
import { isTaskOpen } from '../domain/task';
import { RecordTable } from './RecordTable';

/**
 * @typedef {object} Profile
 * @property {string} id
 * @property {string} username
 * @property {string} displayName
 * @property {string} role
 * @property {string} siteId
 * @property {string} siteName
 * @property {number} signInServerTime By the server's clock. Change feeds start from it.
 * @property {number} sessionExpiresAt By the device's clock.
 */

/** The tables that exist only on the device. Every other table is named after its Collection. */
export const LocalTable = Object.freeze({
    /** OutboxItem, in sequence order. */
    OUTBOX: 'outbox',
    /** Upload. */
    UPLOADS: 'uploads',
    /** `{ id, values }`: the input of an unsaved form. */
    DRAFTS: 'drafts',
    /** `{ id, code, isSeen, createdAt }`: why the user lost, or could not assign, task `id`. */
    NOTICES: 'notices',
    /** `{ id, taskId, startedAt, stoppedAt, workDate, isDeferred }`: an implausible timer. */
    DURATION_QUESTIONS: 'durationQuestions',
    /** `{ id, savedAt, olderHistoryCursor }`: the catalog has the history and meters of asset `id`. */
    ASSET_DOWNLOADS: 'assetDownloads',
});

/** The collections that outbox items change. */
export const WRITABLE_COLLECTIONS = [
    Collection.TASKS,
    Collection.TASK_ENTRIES,
    Collection.PROBLEM_REPORTS,
];

/** The collections that a device downloads for the whole site, in download order. */
export const DOWNLOADED_COLLECTIONS = [
    Collection.USERS,
    Collection.WORK_ORDERS,
    Collection.TASKS,
    Collection.PROBLEM_REPORTS,
    Collection.ASSETS,
    Collection.PARTS,
];

/** As the user counts changes, all outbox items of an entry are one. */
function getChangeId(item) {
    return item.entity === Collection.TASK_ENTRIES ? item.entityId : item.id;
}

// The subscribers of the store run after every edit, so they read these indexes and scan no table.

function createOutboxTable() {
    return RecordTable.create({
        entityId: (item) => item.entityId,
        taskId: (item) => item.taskId,
        createdEntity: (item) => (item.op === Operation.CREATE ? item.entity : undefined),
        hasFailed: (item) => item.attempts > 0 || item.isRefused,
        waitingChangeId: (item) => (item.isRefused ? undefined : getChangeId(item)),
    });
}

function createEntryTable(userId) {
    const isOwnEntry = (entry) => entry.authorId === userId;
    return RecordTable.create({
        parentId: (entry) => entry.taskId ?? entry.reportId,
        authorId: (entry) => entry.authorId,
        ownType: (entry) => (isOwnEntry(entry) ? entry.type : undefined),
        ownUnsubmittedTaskId: (entry) =>
            isOwnEntry(entry) && !entry.isSubmitted ? (entry.taskId ?? undefined) : undefined,
        timeEntryTaskId: (entry) =>
            entry.type === EntryType.TIME_ENTRY ? entry.taskId : undefined,
    });
}

export function buildInitialState({ profile, today }) {
    const indexOpenTasksBy = (field) => (task) => (isTaskOpen(task) ? task[field] : undefined);
    return {
        profile,
        today,

        // Server snapshots with the outbox applied.
        tasks: RecordTable.create({
            assigneeId: indexOpenTasksBy('assigneeId'),
            assetId: indexOpenTasksBy('assetId'),
            workOrderId: indexOpenTasksBy('workOrderId'),
        }),
        taskEntries: createEntryTable(profile.id),
        problemReports: RecordTable.create(),
        workOrders: RecordTable.create(),
        assets: RecordTable.create(),
        parts: RecordTable.create(),
        users: RecordTable.create(),
        assetHistory: RecordTable.create({ assetId: (item) => item.assetId }),
        meterReadings: RecordTable.create({ assetId: (reading) => reading.assetId }),
        assetDownloads: RecordTable.create(),

        // Stored in the user's database.
        outbox: createOutboxTable(),
        uploads: RecordTable.create({ taskId: (upload) => upload.request.taskId }),
        drafts: RecordTable.create(),
        notices: RecordTable.create(),
        durationQuestions: RecordTable.create({ taskId: (question) => question.taskId }),
        /** `{ id, sequenceNumber }`, created with the first outbox item. */
        device: null,
        /** An ActiveTimer. */
        timer: null,
        preferences: {},
        /** The `signInServerTime` of the session that last downloaded the user's own tasks. */
        workingSetTime: null,
        /** The ChangeFeed of the user's own entries. */
        entryFeed: null,
        hasStartedWorking: false,
        /** The value of `lastSyncedAt` when the app last left the foreground or went offline. */
        storedSyncTime: null,

        // In memory only.
        connection: { isConnected: true, offlineSince: null, sessionErrorCode: null },
        lastSyncedAt: null,
        /** The failure of the latest sync, unless `connection` already describes it. */
        syncError: null,
        isCatalogLoaded: false,
        /** `{ loadedCount, totalCount, isComplete }` for each collection of the catalog. */
        downloadProgress: {},
        /** `{ taskIds, resultsByTaskId, isRunning }` of the latest "Upload all". */
        uploadRun: null,
        unreadableRecordCount: 0,
        lock: { isLocked: false, isCovered: false, failedAttemptCount: 0 },
        /** The data of a pressed notification, until the navigator has opened it. */
        pressedNotification: null,
    };
}
