import { selectTimeEntries } from '../../src/store/selectors/entries';
import { selectTask } from '../../src/store/selectors/tasks';
import { buildTask } from './builders';
import { createTestServices } from './createTestServices';

export const TASK_ID = 'task-bearing';
export const OTHER_TASK_ID = 'task-belt';

/** Returns an offline TestDevice with two tasks. `taskFields` apply to the one with TASK_ID. */
export function createTaskDevice(taskFields, options) {
    const tasks = [
        buildTask({ id: TASK_ID, ...taskFields }),
        buildTask({ id: OTHER_TASK_ID, description: 'Tension and track the belt' }),
    ];
    return createTestServices({ tasks, ...options });
}

export function getTask(device, taskId = TASK_ID) {
    return selectTask(device.getState(), taskId);
}

export function getTimeEntries(device, taskId = TASK_ID) {
    return selectTimeEntries(device.getState(), taskId);
}

/** Starts the task's timer and leaves it running for `minutes`. */
export async function runTimer(device, minutes, taskId = TASK_ID) {
    await device.timerService.startTimer(taskId);
    device.clock.advanceMinutes(minutes);
}
