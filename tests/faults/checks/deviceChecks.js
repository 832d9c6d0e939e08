// After recovery, a device has nothing left to send and shows what the server has.
import { format } from 'node:util';
import { ReportStatus, TaskStatus } from '@shiftwrench/functions/shared/constants';
import { isEqual, union, without } from 'es-toolkit';
import { selectUnresolvedUploads } from '../../../src/store/selectors/sync';
import { ViolationType } from '../simulation/ScenarioReport';

/** An import changes these without a new `updatedAt`, and no device uses them. */
const SERVER_ONLY_FIELDS = ['importVersion', 'stockVersion'];

/** For each collection, which records a device must hold. It may keep old copies of the others. */
const IS_CURRENT_BY_COLLECTION = {
    tasks: (task) => task.status !== TaskStatus.UPLOADED && !task.isWorkOrderClosed,
    taskEntries: (entry, userId) =>
        entry.authorId === userId && !entry.isSubmitted && entry.taskId !== null,
    problemReports: (report, userId) =>
        report.status === ReportStatus.OPEN || report.authorId === userId,
    parts: () => true,
};

export function hasPendingRequests(state) {
    return [
        state.outbox.getAll(),
        state.durationQuestions.getAll(),
        selectUnresolvedUploads(state),
    ].some((records) => records.length > 0);
}

function describeDifferences(deviceRecord, serverRecord) {
    if (!deviceRecord || !serverRecord) {
        return [`missing on the ${deviceRecord ? 'server' : 'device'}`];
    }
    return without(Object.keys(serverRecord), ...SERVER_ONLY_FIELDS)
        .filter((field) => !isEqual(deviceRecord[field], serverRecord[field]))
        .map((field) =>
            format('%s is %j, not %j', field, deviceRecord[field], serverRecord[field])
        );
}

export function checkDevice({ report }, device, server) {
    const state = device.getState();
    const userId = state.profile.id;
    const label = `${userId} on ${device.name}`;
    if (hasPendingRequests(state) || state.syncError !== null) {
        const pending = [state.outbox.getAll(), selectUnresolvedUploads(state), state.syncError];
        report.addViolation(ViolationType.STALLED, `${label} still has ${JSON.stringify(pending)}`);
    }
    for (const [collection, isCurrent] of Object.entries(IS_CURRENT_BY_COLLECTION)) {
        const listCurrentIds = (records) =>
            records
                .filter((record) => !record.isDeleted && isCurrent(record, userId))
                .map((record) => record.id);
        const table = state[collection];
        for (const id of union(
            listCurrentIds(table.getAll()),
            listCurrentIds(server[collection])
        )) {
            const serverRecord = server[collection].find((record) => record.id === id);
            const differences = describeDifferences(table.get(id), serverRecord);
            if (differences.length > 0) {
                const description = `${label}, ${collection}/${id}: ${differences.join('; ')}`;
                report.addViolation(ViolationType.DIVERGED, description);
            }
        }
    }
}
