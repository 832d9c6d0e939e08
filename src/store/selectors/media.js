import { EntryType, ReportStatus } from '@shiftwrench/functions/shared/constants';
import { selectCanEditEntry, selectEntriesOfType } from './entries';

export const SendState = Object.freeze({
    WAITING: 'waiting',
    RETRYING: 'retrying',
    REFUSED: 'refused',
    /** The file exists only on the device that captured it. */
    ON_OTHER_DEVICE: 'on_other_device',
    SENT: 'sent',
});

export function selectSendState(state, entry) {
    const items = state.outbox.getGroup('entityId', entry.id);
    if (items.length === 0) {
        return entry.remoteKey === null ? SendState.ON_OTHER_DEVICE : SendState.SENT;
    }
    if (items.some((item) => item.isRefused)) {
        return SendState.REFUSED;
    }
    return items.some((item) => item.attempts > 0) ? SendState.RETRYING : SendState.WAITING;
}

/** The failure of the latest attempt to send `entry`, or null. */
export function selectSendError(state, entry) {
    const items = state.outbox.getGroup('entityId', entry.id);
    return items.find((item) => item.lastError !== null)?.lastError ?? null;
}

/** The photos of the task, or of the problem report when there is no `taskId`. */
export function selectPhotos(state, { taskId, reportId }) {
    return taskId
        ? selectEntriesOfType(state, taskId, EntryType.PHOTO)
        : selectEntriesOfType(state, reportId, EntryType.REPORT_PHOTO);
}

/** A report's photos are final once a manager has resolved it. */
export function selectCanEditMediaEntry(state, entry) {
    const reportStatus = state.problemReports.get(entry.reportId)?.status ?? ReportStatus.OPEN;
    return selectCanEditEntry(state, entry) && reportStatus === ReportStatus.OPEN;
}
