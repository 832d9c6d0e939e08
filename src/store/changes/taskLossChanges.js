// The consequences of losing a task. They share a transaction with the change that causes the loss,
// so that a crash cannot store one without the other.
import { Collection, SubmissionKind, TaskStatus } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { isClaimItem } from '../../domain/outbox';
import { getProfileConflictCode } from '../../domain/task';
import { selectOwnTasks } from '../selectors/tasks';
import { addTaskNotice } from './taskChanges';
import { stopTimer } from './timerChanges';

/** Returns the reason for the loss, or null if the user keeps the task or has uploaded it here. */
function getLossCode(transaction, taskId) {
    const { profile, outbox, uploads } = transaction.state;
    const task = transaction.getUpdatedRecord(Collection.TASKS, taskId);
    const code = getProfileConflictCode(task, profile);
    if (
        code === ErrorCode.TASK_REASSIGNED &&
        outbox.getGroup('entityId', taskId).some(isClaimItem)
    ) {
        return ErrorCode.TASK_ALREADY_TAKEN;
    }
    const isOwnUpload =
        code === ErrorCode.TASK_ALREADY_UPLOADED &&
        uploads
            .getGroup('taskId', taskId)
            .some(({ request }) => request.kind === SubmissionKind.COMPLETION);
    return isOwnUpload ? null : code;
}

/** Adds a notice for each task that the transaction's earlier changes take from the user. */
export function addLossNotices(transaction) {
    if (!transaction.state.hasStartedWorking) {
        return;
    }
    for (const { id: taskId } of selectOwnTasks(transaction.state)) {
        const code = getLossCode(transaction, taskId);
        if (code !== null) {
            addTaskNotice(transaction, taskId, code);
        }
    }
}

/** Stops a timer whose task is lost or completed after the transaction's earlier changes. */
export function stopOrphanedTimer(transaction) {
    const { timer, profile } = transaction.state;
    if (timer === null) {
        return;
    }
    const task = transaction.getUpdatedRecord(Collection.TASKS, timer.taskId);
    if (getProfileConflictCode(task, profile) !== null || task.status === TaskStatus.COMPLETED) {
        stopTimer(transaction, { isQuestionDeferred: true });
    }
}
