import { HoldReason } from '@shiftwrench/functions/shared/constants';
import { pressControl } from '../pageActions.js';

const TASK_ID = 'task-1042-1';
const CHECKLIST_TASK_ID = 'task-1058-1';
const QUEUED_TASK_ID = 'task-998-1';
const LONG_DESCRIPTION = [
    'Replace the drive-end bearing and seal kit SKF-6205-2RSH/C3-GJN-WT-4006381333931-REV-B',
    'Lock out at MCC-2 first, and drain the casing into the bund.',
].join('\n');

function dismissToast(page, text) {
    return page.getByRole('alert').filter({ hasText: text }).click();
}

async function recordWork(control) {
    await control.advanceClock(9 * 60);
    await control.runInApp(async ({ userServices, advanceClock, captureScene }, taskId) => {
        const { entryService, mediaService, store, taskService, timerService } = userServices;
        await taskService.setPinned(taskId, true);
        await entryService.addManualTime({ taskId, minutes: 30, workDate: store.getState().today });
        await timerService.startTimer(taskId);
        await mediaService.addPhoto({ taskId, uri: await captureScene(0) });
        await entryService.addEntry({
            type: 'comment',
            taskId,
            fields: { text: 'Outer race is pitted. Shaft measures fine.' },
        });
        await advanceClock(42);
    }, TASK_ID);
}

async function receiveColleagueTime(control) {
    const timeFields = await control.runInApp(({ adapters, userServices }) => ({
        createdAt: adapters.clock.getTime(),
        workDate: userServices.store.getState().today,
    }));
    await control.receiveDocument('taskEntries', {
        id: 'colleague-time',
        type: 'timeEntry',
        taskId: TASK_ID,
        authorId: 'user-alex',
        submissionId: null,
        minutes: 26,
        start: null,
        end: null,
        ...timeFields,
    });
}

/** Creates a task on a new work order, and resolves to its id. */
function createOwnTask(control) {
    return control.runInApp(({ userServices: { assignmentService, store } }, taskId) => {
        const { profile, tasks, today } = store.getState();
        return assignmentService.createTask({
            assetId: tasks.get(taskId).assetId,
            assigneeId: profile.id,
            description: 'Replace the cracked belt guard',
            dueDate: today,
            priority: 'high',
        });
    }, QUEUED_TASK_ID);
}

/** @type {import('../loadScenarios.js').Scenario[]} */
export const scenarios = [
    {
        name: 'task-on-hold',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            await recordWork(control);
            await control.openRoute('TaskDetail', { taskId: TASK_ID });
            await control.captureScreen('task-in-progress');
            await pressControl(page, 'Time');
            await page.getByLabel('Time worked').fill('24h');
            await pressControl(page, 'Save time');
            await control.captureScreen('task-time-limit');
            await page.getByLabel('Time worked').fill('15');
            await pressControl(page, 'Save time');
            await dismissToast(page, 'Added 15 minutes');
            await pressControl(page, /Entered for today/);
            await page.getByLabel('Time worked').fill('25h');
            await pressControl(page, 'Save time');
            await control.captureScreen('task-time-error');
            await pressControl(page, '45m', 'radio');
            await pressControl(page, 'Delete');
            await control.captureScreen('task-time-delete');
            await pressControl(page, 'Cancel');
            await pressControl(page, 'Save time');
            await control.captureScreen('task-sections');
            await pressControl(page, 'Status: In progress');
            await control.captureScreen('task-status-sheet');
            await pressControl(page, /On hold/, 'radio');
            await pressControl(page, /Waiting for parts/, 'radio');
            await page.getByLabel('Note').fill('Old bearing is off. Pump is still locked out.');
            await control.captureScreen('task-hold-sheet');
            await pressControl(page, 'Put on hold');
            await page
                .getByRole('heading', { name: 'Replace drive-end bearing' })
                .scrollIntoViewIfNeeded();
        },
    },
    {
        name: 'task-required-step',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            await control.openRoute('TaskDetail', { taskId: 'task-not-downloaded' });
            await control.captureScreen('task-not-downloaded');
            await control.openRoute('TaskDetail', { taskId: QUEUED_TASK_ID });
            await control.captureScreen('task-queued');
            await control.openRoute('TaskDetail', { taskId: TASK_ID });
            await pressControl(page, 'Complete');
            await control.captureScreen('task-without-time');
            await pressControl(page, 'Complete anyway');
            await control.captureScreen('task-completed-toast');
            await dismissToast(page, 'moved to Summary');
            await control.openRoute('TaskDetail', { taskId: TASK_ID });
            await control.captureScreen('task-completed');
            await control.openRoute('TaskDetail', { taskId: CHECKLIST_TASK_ID });
            await pressControl(page, 'Complete');
        },
    },
    {
        name: 'task-needs-attention',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            await recordWork(control);
            await control.advanceClock(13 * 60);
            await control.openRoute('TaskDetail', { taskId: TASK_ID });
            await pressControl(page, 'Stop timer');
            await control.captureScreen('task-duration-question');
            await pressControl(page, 'Log no time');
            await control.captureScreen('task-duration-discard');
            await pressControl(page, 'Cancel');
            await pressControl(page, 'Later');
            await control.reassignTask(TASK_ID, 'user-alex');
            await control.captureScreen('task-reassigned-notice');
            await pressControl(page, 'Dismiss notice');
        },
    },
    {
        name: 'task-loading',
        user: 'sam',
        async prepareScreen(page, control) {
            // On a busy machine, the capture can take longer than the request's timeout.
            await control.runInApp(({ adapters }) => {
                adapters.backend.requestTimeoutMs = 600_000;
            });
            await control.openRoute('TaskDetail', { taskId: 'task-not-downloaded' });
        },
    },
    {
        name: 'task-uploaded',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            await control.receiveDocument('tasks', {
                id: QUEUED_TASK_ID,
                releasedBy: 'user-alex',
                holdReason: HoldReason.END_OF_SHIFT,
                holdNote: 'The drain valve is tight. The filter bowls are still to check.',
            });
            await control.openRoute('TaskDetail', { taskId: QUEUED_TASK_ID });
            await control.captureScreen('task-handed-over');
            await control.closeTaskWorkOrder(QUEUED_TASK_ID);
            await control.captureScreen('task-work-order-closed');

            const receiveTask = (fields) =>
                control.receiveDocument('tasks', { id: TASK_ID, ...fields });
            await control.advanceClock(9 * 60);
            const now = await control.runInApp(({ adapters }) => adapters.clock.getTime());
            await receiveTask({
                status: 'completed',
                completedAt: now,
                submissionId: 'submission-1',
            });
            await control.openRoute('TaskDetail', { taskId: TASK_ID });
            await control.captureScreen('task-uploading');
            await receiveTask({ status: 'uploaded', uploadedAt: now, submissionId: null });
            await pressControl(page, 'Dismiss notice');
        },
    },
    {
        name: 'task-clock-changed',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            await control.advanceClock(9 * 60);
            await receiveColleagueTime(control);
            await control.openRoute('TaskDetail', { taskId: TASK_ID });
            await control.captureScreen('task-colleague-work');
            await pressControl(page, 'Status: Assigned');
            await control.captureScreen('task-status-not-started');
            await pressControl(page, /Assigned/, 'radio');
            await pressControl(page, 'Start');
            await page.getByRole('timer').waitFor();
            await control.advanceClock(-60);
            await pressControl(page, 'Stop timer');
        },
    },
    {
        name: 'task-returning',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            await recordWork(control);
            await control.openRoute('TaskDetail', { taskId: TASK_ID });
            await pressControl(page, 'Pause timer');
            await control.captureScreen('task-paused');
            await pressControl(page, 'More actions');
            await pressControl(page, 'Return to the queue', 'menuitem');
            await control.captureScreen('task-return-sheet');
            await pressControl(page, 'Return to the queue');
            await dismissToast(page, 'Returned to the queue');
            await control.openRoute('TaskDetail', { taskId: TASK_ID });
        },
    },
    {
        name: 'task-deleted',
        user: 'manager',
        network: 'offline',
        async prepareScreen(page, control) {
            await control.openRoute('TaskDetail', { taskId: QUEUED_TASK_ID });
            await control.captureScreen('task-manager-queued');
            await control.openRoute('TaskDetail', { taskId: TASK_ID });
            await control.captureScreen('task-manager-assigned');
            await control.receiveDocument('tasks', { id: TASK_ID, isDeleted: true });
        },
    },
    {
        name: 'task-refused',
        user: 'manager',
        settings: { isOffline: true },
        async prepareScreen(page, control) {
            await control.openRoute('TaskDetail', { taskId: await createOwnTask(control) });
            await control.captureScreen('task-new-work-order');
            await control.denyTaskReads();
            await control.rejectFunction('createWorkOrderTask', 'CMMS_REFUSED');
            await control.updateDeviceSettings({ isOffline: false });
            await page.getByText('A change to this task was refused').last().waitFor();
        },
    },
    {
        name: 'task-session-ended',
        user: 'sam',
        async prepareScreen(page, control) {
            await control.denyTaskReads();
            await control.openRoute('TaskDetail', { taskId: 'task-deleted' });
            await page.getByText('Task not found').waitFor();
            await control.captureScreen('task-not-found');
            await pressControl(page, 'Back to your tasks');
            await control.expireSession();
            await control.openRoute('TaskDetail', { taskId: 'task-not-downloaded' });
        },
    },
    {
        name: 'task-menu',
        user: 'sam',
        async prepareScreen(page, control) {
            await control.reassignTask(QUEUED_TASK_ID, 'user-alex');
            await control.openRoute('TaskDetail', { taskId: QUEUED_TASK_ID });
            await control.captureScreen('task-read-only');
            await control.receiveDocument('tasks', { id: TASK_ID, description: LONG_DESCRIPTION });
            await control.openRoute('TaskDetail', { taskId: TASK_ID });
            await pressControl(page, 'Start');
            await page.getByRole('timer').waitFor();
            await control.advanceClock(11 * 60);
            await control.captureScreen('task-long-text');
            await control.updateDeviceSettings({ isOffline: true });
            await pressControl(page, 'More actions');
        },
    },
    {
        name: 'task-pane',
        user: 'sam',
        network: 'offline',
        devices: ['tablet-landscape'],
        async prepareScreen(page, control) {
            await recordWork(control);
            await page
                .getByText('Replace drive-end bearing', { exact: true })
                .first()
                .click({ force: true });
        },
    },
];
