import { assertManager } from '../auth/authorizeCaller.js';
import { findDocuments, ServerCollection } from '../database/documents.js';
import { reportError } from '../http/errorResponses.js';
import { finishCreation } from '../tasks/finishCreation.js';

/** Sends the stored task of a report again, for a device that may never repeat its own call. */
export async function resumeConversion({ reportId }, { caller, cmms }) {
    assertManager(caller);
    const filters = { siteId: caller.siteId, problemReportId: reportId };
    for (const creation of await findDocuments(ServerCollection.TASK_CREATIONS, filters)) {
        try {
            await finishCreation(creation, cmms);
        } catch (error) {
            // The caller reads the outcome from the report, which a refusal reopens.
            reportError(error);
        }
    }
    return {};
}
