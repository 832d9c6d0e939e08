import { EntryType, HoldReason, TaskStatus } from '@shiftwrench/functions/shared/constants';
import { isAssignmentItem, isReleaseItem } from '../../../src/domain/outbox';
import { selectOwnEntries } from '../../../src/store/selectors/entries';
import { selectCompletedTasks } from '../../../src/store/selectors/tasks';

const { QUEUED, ASSIGNED, IN_PROGRESS, ON_HOLD, COMPLETED } = TaskStatus;

function pickTask(step, statuses) {
    const task = step.pickTask(({ status }) => statuses.includes(status));
    step.logAction(task.id);
    return task;
}

/** Runs `saveChange`, which gives `task` the `status`, and adds the change to the ledger. */
async function changeStatus(step, task, status, saveChange) {
    const { device, ledger, state } = step;
    // If the server refuses a pending handover or assignment, the app drops this change with it.
    if (
        state.outbox
            .getGroup('entityId', task.id)
            .some((item) => isReleaseItem(item) || isAssignmentItem(item))
    ) {
        ledger.statuses.excludeRecord(task.id);
    }
    await saveChange(task.id);
    ledger.statuses.addStatusChange(device, task, status);
}

/** The note of a hold or a handover becomes a comment, which the task then shows. */
async function suspendTask(step, taskId, saveHold) {
    const text = `Note ${step.generateValue()}`;
    await saveHold({ holdReason: step.pickCandidate(Object.values(HoldReason)), holdNote: text });
    const comment = selectOwnEntries(step.device.getState()).find((entry) => entry.text === text);
    step.recordEntry(comment.id, { type: EntryType.COMMENT, taskId, text });
}

export function claimTask(step) {
    return step.device.taskService.claimTask(pickTask(step, [QUEUED]).id);
}

export function startTimer(step) {
    const task = pickTask(step, Object.values(TaskStatus));
    return changeStatus(step, task, IN_PROGRESS, () =>
        step.device.timerService.startTimer(task.id)
    );
}

export function pauseTimer(step) {
    step.requireCondition(step.state.timer !== null);
    step.logAction();
    return step.device.timerService.pauseTimer();
}

export function stopTimer(step) {
    step.requireCondition(step.state.timer !== null);
    step.logAction();
    return step.device.timerService.stopTimer();
}

export function holdTask(step) {
    const task = pickTask(step, [IN_PROGRESS]);
    return changeStatus(step, task, ON_HOLD, () =>
        suspendTask(step, task.id, (hold) => step.device.taskService.holdTask(task.id, hold))
    );
}

export function releaseTask(step) {
    const taskId = pickTask(step, [ASSIGNED, IN_PROGRESS, ON_HOLD]).id;
    return suspendTask(step, taskId, (hold) => step.device.taskService.releaseTask(taskId, hold));
}

export function completeTask(step) {
    const task = pickTask(step, [QUEUED, ASSIGNED, IN_PROGRESS, ON_HOLD]);
    return changeStatus(step, task, COMPLETED, () =>
        step.device.taskService.completeTask(task.id, { isConfirmedWithoutTime: true })
    );
}

export function reopenTask(step) {
    const task = pickTask(step, [COMPLETED]);
    return changeStatus(step, task, IN_PROGRESS, () => step.device.taskService.startTask(task.id));
}

export function uploadAll(step) {
    const tasks = selectCompletedTasks(step.state);
    step.requireCondition(tasks.length > 0);
    step.logAction(...tasks.map((task) => task.id));
    step.runInBackground(step.device.uploadService.uploadAll());
}
