import { sortBy } from 'es-toolkit';
import { addUpdatedAt, findDocuments, getReference, readDocument } from '../database/documents.js';
import { buildRemoteKey } from '../media/remoteKey.js';
import { Collection, ReportStatus } from '../shared/constants.js';

/** `taskId` is null until the CMMS has created the task. */
export function markReportConverted(transaction, reportId, { taskId, createdBy }) {
    transaction.update(
        getReference(Collection.PROBLEM_REPORTS, reportId),
        addUpdatedAt({
            status: ReportStatus.CONVERTED,
            resolvedBy: createdBy,
            resolvedAt: Date.now(),
            convertedTaskId: taskId,
        })
    );
}

export function reopenReport(transaction, reportId) {
    transaction.update(
        getReference(Collection.PROBLEM_REPORTS, reportId),
        addUpdatedAt({
            status: ReportStatus.OPEN,
            resolvedBy: null,
            resolvedAt: null,
            convertedTaskId: null,
        })
    );
}

/**
 * Returns the remote keys of the report's photos. A key derives from the entry's id, so a file that
 * is still on its author's device arrives later under the key that the task already has.
 */
export async function findReportAttachmentKeys(reportId) {
    const { siteId, authorId } = await readDocument(Collection.PROBLEM_REPORTS, reportId);
    const filters = { siteId, reportId, authorId, isDeleted: false };
    const photos = await findDocuments(Collection.TASK_ENTRIES, filters);
    return sortBy(photos, ['createdAt']).map(buildRemoteKey);
}
