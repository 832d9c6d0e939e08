// Scenarios have no backend, so these apply to the app what a sync would have brought.
import { buildAssignmentFields } from '@shiftwrench/functions/shared/taskDocument';

/** `control` is the result of createDeviceControl. */
export function createServerChanges(control) {
    const getTask = (taskId) =>
        control.runInApp(
            ({ userServices }, id) => userServices.store.getSnapshot('tasks', id),
            taskId
        );

    /** Merges `fields` into the server's copy of a document, or creates the document. */
    const receiveDocument = (collection, fields) =>
        control.runInApp(
            async ({ userServices: { store, snapshotService } }, [name, changes]) => {
                const document = {
                    isDeleted: false,
                    ...store.getSnapshot(name, changes.id),
                    ...changes,
                    updatedAtMicros: Date.now() * 1000,
                };
                await snapshotService.storeDocuments(name, [document]);
            },
            [collection, fields]
        );

    return {
        receiveDocument,
        async reassignTask(taskId, assigneeId) {
            const { assignmentVersion } = await getTask(taskId);
            await receiveDocument('tasks', {
                id: taskId,
                ...buildAssignmentFields(assigneeId, assignmentVersion),
            });
        },
        closeTaskWorkOrder: (taskId) =>
            receiveDocument('tasks', { id: taskId, isWorkOrderClosed: true }),
        expireSession: () =>
            control.runInApp(async ({ adapters, userServices }) => {
                await adapters.backend.signOut();
                await userServices.syncService.runSync();
            }),
    };
}
