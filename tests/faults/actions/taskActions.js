import { EntryType, HoldReason, TaskStatus } from '@shiftwrench/functions/shared/constants';
import { selectOwnEntries } from '../../../src/store/selectors/entries';
import { selectCompletedTasks } from '../../../src/store/selectors/tasks';

const isUnfinished = (task) => task.status !== TaskStatus.COMPLETED;

function pickTaskId(step, isEligible) {
    const { id } = step.pickTask(isEligible);
    step.logAction(id);
    return id;
}

/** The note of a hold or a handover becomes a comment, which the task then shows. */
async function suspendTask(step, taskId, saveHold) {
    const text = `Note ${step.generateValue()}`;
    await saveHold({ holdReason: step.pickCandidate(Object.values(HoldReason)), holdNote: text });
    const comment = selectOwnEntries(step.device.getState()).find((entry) => entry.text === text);
    step.recordEntry(comment.id, { type: EntryType.COMMENT, taskId, text });
}

export function claimTask(step) {
    return step.device.taskService.claimTask(pickTaskId(step, (task) => task.assigneeId === null));
}

export function startTimer(step) {
    return step.device.timerService.startTimer(pickTaskId(step));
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
    const taskId = pickTaskId(step, (task) => task.status === TaskStatus.IN_PROGRESS);
    return suspendTask(step, taskId, (hold) => step.device.taskService.holdTask(taskId, hold));
}

export function releaseTask(step) {
    const taskId = pickTaskId(step, (task) => task.assigneeId !== null && isUnfinished(task));
    return suspendTask(step, taskId, (hold) => step.device.taskService.releaseTask(taskId, hold));
}

export function completeTask(step) {
    const taskId = pickTaskId(step, isUnfinished);
    return step.device.taskService.completeTask(taskId, { isConfirmedWithoutTime: true });
}

export function reopenTask(step) {
    return step.device.taskService.startTask(pickTaskId(step, (task) => !isUnfinished(task)));
}

export function uploadAll(step) {
    const tasks = selectCompletedTasks(step.state);
    step.requireCondition(tasks.length > 0);
    step.logAction(...tasks.map((task) => task.id));
    step.runInBackground(step.device.uploadService.uploadAll());
}
