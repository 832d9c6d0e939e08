// A refused task creation is stored, so that a late duplicate of its call cannot start a creation
// that no device will finish. The app increments `refusalCount` when the user resends the task.
import { getReference, readDocument, ServerCollection } from '../database/documents.js';
import { AppError } from '../shared/errors.js';

const { CREATION_REFUSALS } = ServerCollection;

function getRefusalId({ taskId, refusalCount }) {
    return `${taskId}:${refusalCount}`;
}

export async function assertNotRefused(transaction, request) {
    const refusalId = getRefusalId(request);
    const refusal = await readDocument(CREATION_REFUSALS, refusalId, transaction);
    if (refusal !== null) {
        const { code, details } = refusal;
        throw new AppError(code, `Task creation ${refusalId} was already refused`, { details });
    }
}

export function writeRefusal(transaction, request, { code, details }) {
    transaction.set(getReference(CREATION_REFUSALS, getRefusalId(request)), { code, details });
}
