import { v4 as generateUuid } from 'uuid';
import { Collection, FunctionName } from '@shiftwrench/functions/shared/constants';
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { parseInput } from '@shiftwrench/functions/shared/fieldSchemas';
import { createWorkOrderTaskSchema } from '@shiftwrench/functions/shared/requestSchemas';
import {
    buildAssignmentFields,
    buildNewTaskFields,
} from '@shiftwrench/functions/shared/taskDocument';
import { Operation, Transport, UNATTEMPTED_FIELDS } from '../domain/outbox';
import { removeDraft } from '../store/changes/draftChanges';
import { updateTask } from '../store/changes/taskChanges';
import { stopTaskTimer } from '../store/changes/timerChanges';
import { LocalTable } from '../store/initialState';
import { selectIsManager, selectIsOnline } from '../store/selectors/session';
import { selectTask } from '../store/selectors/tasks';

function assertManager(state) {
    if (!selectIsManager(state)) {
        const message = `User ${state.profile.id} does not have the manager role`;
        throw new AppError(ErrorCode.MANAGER_ROLE_REQUIRED, message);
    }
}

/** Validates the form's `input` and returns the outbox item's `payload` and `call`. */
function buildCreationFields(state, taskId, input) {
    const request = parseInput(createWorkOrderTaskSchema, {
        problemReportId: null,
        ...input,
        taskId,
        workOrderId: input.workOrderId ?? generateUuid(),
        isNewWorkOrder: !input.workOrderId,
    });
    const { taskId: _taskId, ...taskFields } = request;
    const isForColleague = ![null, state.profile.id].includes(request.assigneeId);
    if (request.isNewWorkOrder || isForColleague) {
        assertManager(state);
    }
    if (!request.isNewWorkOrder && !selectIsOnline(state)) {
        const message = `Adding a task to work order ${request.workOrderId} needs the server`;
        throw new AppError(ErrorCode.CONNECTION_REQUIRED, message);
    }
    return {
        // Until the server has the task, its isNewWorkOrder explains the missing work order.
        payload: buildNewTaskFields({ ...taskFields, createdBy: state.profile.id }),
        call: { functionName: FunctionName.CREATE_WORK_ORDER_TASK, request },
    };
}

/** Creates and assigns tasks. The user would not own these writes, so functions make them. */
export class AssignmentService {
    constructor({ store }) {
        this.store = store;
    }

    /**
     * Resolves to the task's id. `input` has assetId, description, priority, dueDate, assigneeId,
     * and optionally problemReportId and workOrderId, without which a work order is opened.
     */
    createTask({ draftId, ...input }) {
        return this.store.runTransaction((transaction) => {
            const taskId = generateUuid();
            transaction.enqueueItem({
                ...buildCreationFields(transaction.state, taskId, input),
                transport: Transport.FUNCTION,
                entity: Collection.TASKS,
                entityId: taskId,
                taskId,
                op: Operation.CREATE,
            });
            transaction.retainSnapshot(Collection.ASSETS, input.assetId);
            removeDraft(transaction, draftId);
            return taskId;
        });
    }

    /** Sends a task whose creation was refused again, with corrected `input`. */
    correctTask(taskId, { draftId, ...input }) {
        return this.store.runTransaction((transaction) => {
            const [item] = transaction.state.outbox.getGroup('entityId', taskId);
            if (item?.op !== Operation.CREATE || !item.isRefused) {
                throw new AppError(ErrorCode.INVALID_INPUT, `Task ${taskId} was not refused`);
            }
            transaction.putRecord(LocalTable.OUTBOX, {
                ...item,
                ...UNATTEMPTED_FIELDS,
                ...buildCreationFields(transaction.state, taskId, input),
            });
            removeDraft(transaction, draftId);
        });
    }

    /** An `assigneeId` of null returns the task to the queue. */
    assignTask(taskId, assigneeId) {
        return this.store.runTransaction((transaction) => {
            assertManager(transaction.state);
            const task = selectTask(transaction.state, taskId);
            const { assignmentVersion } = task;
            if (task.assigneeId === assigneeId) {
                return;
            }
            stopTaskTimer(transaction, taskId);
            updateTask(transaction, task, buildAssignmentFields(assigneeId, assignmentVersion), {
                transport: Transport.FUNCTION,
                call: {
                    functionName: FunctionName.ASSIGN_TASK,
                    request: { taskId, assigneeId, assignmentVersion },
                },
            });
        });
    }
}
