// Every Firestore query of the app, as data. firestore.indexes.json is tested against this module.
import {
    Collection,
    EntryType,
    ReportStatus,
    TaskStatus,
    WorkOrderStatus,
} from '@shiftwrench/functions/shared/constants';

/**
 * @typedef {object} Query
 * @property {string} path The collection's path.
 * @property {Array<[string, string, *]>} filters Field, operator and value.
 * @property {Array<[string, 'asc'|'desc']>} orderBy
 * @property {number} limit
 * @property {Array} [startAfter] Values of the `orderBy` fields; `updatedAt` is in microseconds.
 * @property {Array} [endAt]
 */

/** @typedef {[number]|[number, string]} Cursor `updatedAt` in microseconds, then the document id. */

export const DOCUMENT_ID = '__name__';
/** Firestore's limit on the values of an `in` filter. */
export const MAX_IN_FILTER_LENGTH = 30;

const PAGE_SIZE = 500;
const HISTORY_PAGE_SIZE = 50;
const METER_READING_PAGE_SIZE = 60;
const OWN_REPORT_COUNT = 50;

const IS_NOT_DELETED = ['isDeleted', '==', false];
const OPEN_TASK_FILTERS = [
    ['isWorkOrderClosed', '==', false],
    ['status', 'in', Object.values(TaskStatus).filter((status) => status !== TaskStatus.UPLOADED)],
];
const DOWNLOAD_FILTERS_BY_COLLECTION = {
    [Collection.TASKS]: OPEN_TASK_FILTERS,
    [Collection.WORK_ORDERS]: [['status', '==', WorkOrderStatus.OPEN]],
    [Collection.PROBLEM_REPORTS]: [['status', '==', ReportStatus.OPEN]],
};

const ORDER_BY_ID = [[DOCUMENT_ID, 'asc']];
const ORDER_BY_UPDATE = [['updatedAt', 'asc'], ...ORDER_BY_ID];

function buildSiteQuery(path, siteId, filters, options = {}) {
    return {
        path,
        filters: [['siteId', '==', siteId], ...filters],
        orderBy: ORDER_BY_ID,
        limit: PAGE_SIZE,
        ...options,
    };
}

export function getCursor(document) {
    return [document.updatedAtMicros, document.id];
}

/** The documents of `collection` that a device holds for offline use. */
export function buildDownloadQuery({ siteId, collection }) {
    const filters = DOWNLOAD_FILTERS_BY_COLLECTION[collection] ?? [];
    return buildSiteQuery(collection, siteId, [IS_NOT_DELETED, ...filters]);
}

export function buildChangesQuery({ siteId, collection }) {
    return buildSiteQuery(collection, siteId, [], { orderBy: ORDER_BY_UPDATE });
}

export function buildOwnEntryChangesQuery({ siteId, userId }) {
    return buildSiteQuery(Collection.TASK_ENTRIES, siteId, [['authorId', '==', userId]], {
        orderBy: ORDER_BY_UPDATE,
    });
}

export function buildNotificationsQuery({ siteId, userId }) {
    const path = `${Collection.USERS}/${userId}/${Collection.NOTIFICATIONS}`;
    return buildSiteQuery(path, siteId, [], { orderBy: ORDER_BY_UPDATE });
}

export function buildLatestNotificationQuery({ siteId, userId }) {
    const query = buildNotificationsQuery({ siteId, userId });
    return { ...query, orderBy: [['updatedAt', 'desc']], limit: 1 };
}

export function buildOwnTasksQuery({ siteId, userId }) {
    return buildSiteQuery(Collection.TASKS, siteId, [
        IS_NOT_DELETED,
        ...OPEN_TASK_FILTERS,
        ['assigneeId', '==', userId],
    ]);
}

export function buildUnsubmittedEntriesQuery({ siteId, userId }) {
    const submittableTypes = Object.values(EntryType).filter(
        (type) => type !== EntryType.REPORT_PHOTO
    );
    return buildSiteQuery(Collection.TASK_ENTRIES, siteId, [
        IS_NOT_DELETED,
        ['authorId', '==', userId],
        ['isSubmitted', '==', false],
        ['type', 'in', submittableTypes],
    ]);
}

export function buildOwnReportsQuery({ siteId, userId }) {
    return buildSiteQuery(Collection.PROBLEM_REPORTS, siteId, [['authorId', '==', userId]], {
        orderBy: [['createdAt', 'desc']],
        limit: OWN_REPORT_COUNT,
    });
}

export function buildTaskEntriesQuery({ siteId, taskIds }) {
    return buildSiteQuery(Collection.TASK_ENTRIES, siteId, [['taskId', 'in', taskIds]]);
}

export function buildReportPhotosQuery({ siteId, reportId }) {
    return buildSiteQuery(Collection.TASK_ENTRIES, siteId, [['reportId', '==', reportId]]);
}

export function buildAssetHistoryQuery({ siteId, assetId }) {
    const filters = [IS_NOT_DELETED, ['assetId', '==', assetId]];
    return buildSiteQuery(Collection.ASSET_HISTORY, siteId, filters, {
        orderBy: [
            ['date', 'desc'],
            [DOCUMENT_ID, 'desc'],
        ],
        limit: HISTORY_PAGE_SIZE,
    });
}

export function buildMeterReadingsQuery({ siteId, assetId }) {
    const filters = [IS_NOT_DELETED, ['assetId', '==', assetId]];
    return buildSiteQuery(Collection.METER_READINGS, siteId, filters, {
        orderBy: [
            ['name', 'asc'],
            ['readAt', 'desc'],
        ],
        limit: METER_READING_PAGE_SIZE,
    });
}
