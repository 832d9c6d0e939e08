import { finishCreation } from './finishCreation.js';
import { startCreation } from './startCreation.js';

/** Creates a task, and its work order if that is new, in the CMMS and then in Firestore. */
export async function createWorkOrderTask(input, { caller, cmms }) {
    const creation = await startCreation(input, caller);
    if (creation !== null) {
        await finishCreation(creation, cmms);
    }
    return {};
}
