import { omit } from 'es-toolkit';
import { v4 as generateUuid } from 'uuid';
import { Collection, FunctionName } from '@shiftwrench/functions/shared/constants';
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { parseInput } from '@shiftwrench/functions/shared/fieldSchemas';
import { createWorkOrderTaskSchema } from '@shiftwrench/functions/shared/requestSchemas';
import {
    buildNewTaskFields,
    buildReassignmentFields,
} from '@shiftwrench/functions/shared/taskDocument';
import { Operation, Transport, UNATTEMPTED_FIELDS } from '../domain/outbox';
import { removeDraft } from '../store/changes/draftChanges';
import { updateTask } from '../store/changes/taskChanges';
import { stopTaskTimer } from '../store/changes/timerChanges';
import { LocalTable } from '../store/initialState';
import { selectIsConversionObsolete } from '../store/selectors/reports';
import { selectRefusedCreation } from '../store/selectors/taskCreations';
import { selectTask } from '../store/selectors/tasks';
import {
    assertAssigneeAvailable,
    assertCanCreateTask,
    assertManager,
    assertTaskAssignable,
} from './planningChecks';

/** Validates the form's `input` and returns the outbox item's `payload` and `call`. */
function buildCreationFields(state, taskId, input) {
    const { isNewWorkOrder = !input.workOrderId, problemReportId = null } = input;
    const request = parseInput(createWorkOrderTaskSchema, {
        ...input,
        taskId,
        isNewWorkOrder,
        problemReportId,
        workOrderId: isNewWorkOrder ? generateUuid() : input.workOrderId,
    });
    assertCanCreateTask(state, request);
    return {
        // Until the server has the task, its isNewWorkOrder explains the missing work order.
        payload: buildNewTaskFields({ ...omit(request, ['taskId']), createdBy: state.profile.id }),
        call: { functionName: FunctionName.CREATE_WORK_ORDER_TASK, request },
    };
}

/**
 * The corrected creation `payload` supersedes the assignments that were queued behind the refused
 * one. The current assignee's status and pin changes are kept if that person keeps the task.
 */
function rebaseTaskChanges(transaction, task, payload) {
    const [, ...laterItems] = transaction.state.outbox.getGroup('entityId', task.id);
    const isSameAssignee = payload.assigneeId === task.assigneeId;
    for (const item of laterItems) {
        if (isSameAssignee && item.assignmentVersion === task.assignmentVersion) {
            const { assignmentVersion } = payload;
            transaction.putRecord(LocalTable.OUTBOX, { ...item, assignmentVersion });
        } else {
            transaction.removeRecord(LocalTable.OUTBOX, item.id);
        }
    }
    if (!isSameAssignee) {
        stopTaskTimer(transaction, task.id);
    }
}

/** Creates and assigns tasks. The user would not own these writes, so functions make them. */
export class AssignmentService {
    constructor({ store }) {
        this.store = store;
    }

    /**
     * Resolves to the task's id. A repeated call with the same `taskId` creates nothing. `input` has
     * assetId, description, priority, dueDate, assigneeId, and optionally problemReportId,
     * workOrderId and isNewWorkOrder, which defaults to true without a workOrderId.
     */
    createTask({ taskId = generateUuid(), draftId, ...input }) {
        return this.store.runTransaction((transaction) => {
            removeDraft(transaction, draftId);
            if (selectTask(transaction.state, taskId) !== undefined) {
                return taskId;
            }
            transaction.enqueueItem({
                ...buildCreationFields(transaction.state, taskId, input),
                transport: Transport.FUNCTION,
                entity: Collection.TASKS,
                entityId: taskId,
                taskId,
                op: Operation.CREATE,
            });
            transaction.retainSnapshot(Collection.ASSETS, input.assetId);
            // The catalog drops a resolved report, and the manager's list should still show it.
            transaction.retainSnapshot(Collection.PROBLEM_REPORTS, input.problemReportId);
            return taskId;
        });
    }

    /**
     * Sends a task whose creation was refused again, with corrected `input`. It still converts its
     * problem report, unless that report has been resolved in the meantime.
     */
    correctTask(taskId, { draftId, ...input }) {
        return this.store.runTransaction((transaction) => {
            const { state } = transaction;
            const item = selectRefusedCreation(state, taskId);
            if (item === undefined) {
                throw new AppError(ErrorCode.INVALID_INPUT, `Task ${taskId} was not refused`);
            }
            const problemReportId = selectIsConversionObsolete(state, item)
                ? null
                : item.payload.problemReportId;
            const fields = buildCreationFields(state, taskId, { ...input, problemReportId });
            transaction.putRecord(LocalTable.OUTBOX, { ...item, ...UNATTEMPTED_FIELDS, ...fields });
            rebaseTaskChanges(transaction, selectTask(state, taskId), fields.payload);
            transaction.retainSnapshot(Collection.ASSETS, input.assetId);
            removeDraft(transaction, draftId);
        });
    }

    /** An `assigneeId` of null returns the task to the queue. */
    assignTask(taskId, assigneeId) {
        return this.store.runTransaction((transaction) => {
            const { state } = transaction;
            assertManager(state);
            assertTaskAssignable(state, taskId);
            const task = selectTask(state, taskId);
            const { assignmentVersion } = task;
            if (task.assigneeId === assigneeId) {
                return;
            }
            assertAssigneeAvailable(state, assigneeId);
            stopTaskTimer(transaction, taskId);
            updateTask(transaction, task, buildReassignmentFields(task, assigneeId), {
                transport: Transport.FUNCTION,
                call: {
                    functionName: FunctionName.ASSIGN_TASK,
                    request: { taskId, assigneeId, assignmentVersion },
                },
            });
        });
    }
}
