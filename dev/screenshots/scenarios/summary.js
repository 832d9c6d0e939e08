import { pressButton } from '../pageActions.js';

const COMPLETED_TASK_IDS = ['task-987-1', 'task-1051-1', 'task-1047-1'];

function openSummary(control) {
    return control.openRoute('MainTabs', { screen: 'Summary' });
}

async function completeTasks(control) {
    await control.advanceClock(7 * 60);
    await control.runInApp(async ({ userServices, advanceClock }, taskIds) => {
        const { entryService, taskService, timerService } = userServices;
        const fields = {
            partId: 'part-6205-2RS',
            partNumber: '6205-2RS',
            unit: 'ea',
            quantity: 1,
            scanned: true,
        };
        for (const [index, taskId] of taskIds.entries()) {
            await timerService.startTimer(taskId);
            await advanceClock(100 - index * 20);
            await entryService.addEntry({ type: 'partUsage', taskId, fields });
            await taskService.completeTask(taskId);
            await advanceClock(index * 25);
        }
        await timerService.startTimer('task-1042-1');
        await advanceClock(42);
    }, COMPLETED_TASK_IDS);
}

function buildResult({ submissionId, taskId, kind, entryIds }, index, acceptedAt) {
    if (index === 2) {
        const error = { code: 'CMMS_REFUSED', details: { reason: 'The cost center is locked.' } };
        return { submissionId, taskId, outcome: 'refused', error };
    }
    const taskIndex = COMPLETED_TASK_IDS.indexOf(taskId);
    const receipt = {
        submissionId,
        kind,
        entryIds,
        receiptNumber: `R-2048${taskIndex}`,
        acceptedAt,
        laborMinutes: 101 - taskIndex * 20,
        partCount: 1,
        photoCount: 0,
    };
    return { submissionId, taskId, outcome: 'accepted', receipt };
}

async function handOverTimedTask(control) {
    const acceptedAt = await control.runInApp(({ adapters }) => adapters.clock.getTime());
    await control.answerFunction('releaseTask', ({ submissionId }) => ({
        receipt: {
            submissionId,
            kind: 'handover',
            entryIds: ['time-entry'],
            receiptNumber: 'R-20483',
            acceptedAt,
            laborMinutes: 43,
        },
    }));
    await control.runInApp(({ userServices }) =>
        userServices.taskService.releaseTask('task-1042-1')
    );
}

/** @type {import('../loadScenarios.js').Scenario[]} */
export const scenarios = [
    {
        name: 'summary-offline',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            await control.openRoute('Receipts');
            await control.captureScreen('summary-no-receipts');
            await pressButton(page, 'Back');
            await control.openRoute('UploadResults');
            await control.captureScreen('summary-no-upload');
            await pressButton(page, 'Close');
            await openSummary(control);
            await control.captureScreen('summary-empty');
            await completeTasks(control);
            await control.runInApp(({ userServices: { entryService, store } }, taskId) => {
                const entries = store.getState().taskEntries.getGroup('parentId', taskId);
                const { id, workDate } = entries.find((entry) => entry.type === 'timeEntry');
                return entryService.updateTimeEntry({ entryId: id, minutes: 120, workDate });
            }, COMPLETED_TASK_IDS[0]);
            await control.receiveDocument('tasks', {
                id: COMPLETED_TASK_IDS[0],
                description:
                    'Tension and track the infeed belt, then inspect every return roller and both guards',
            });
            await control.runInApp(
                async ({ userServices: { draftService, timerService } }, taskId) => {
                    await timerService.pauseTimer();
                    await draftService.saveDraft(`comment-${taskId}`, {
                        text: 'One roller is noisy.',
                    });
                },
                COMPLETED_TASK_IDS[0]
            );
        },
    },
    {
        name: 'summary-manual-time',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            const taskId = 'task-1058-1';
            await control.openRoute('TaskDetail', { taskId });
            await page.getByRole('textbox', { name: 'Steam pressure' }).fill('7..3');
            const completedAt = await control.runInApp(({ adapters }) => adapters.clock.getTime());
            await control.receiveDocument('tasks', {
                id: taskId,
                status: 'completed',
                completedAt,
            });
            await pressButton(page, 'Back');
            await page.getByText('What you typed was not saved').click();
            await openSummary(control);
            await control.captureScreen('summary-invalid-answer');
            await control.runInApp(async ({ userServices, captureScene }, id) => {
                const { entryService, mediaService, store } = userServices;
                const workDate = store.getState().today;
                await entryService.addManualTime({ taskId: id, minutes: 45, workDate });
                await mediaService.addPhoto({ taskId: id, uri: await captureScene(0) });
            }, taskId);
        },
    },
    {
        name: 'summary-uploaded-task',
        user: 'sam',
        async prepareScreen(page, control) {
            await control.acceptWrites();
            await control.answerFunction('uploadTasks', async ({ submissions }) => {
                const now = await control.runInApp(({ adapters }) => adapters.clock.getTime());
                const results = submissions.map((request, index) =>
                    buildResult(request, index, now)
                );
                if (results.some((result) => result.error)) {
                    // The app reads a refused task again, and that request would stay pending.
                    control.setNetwork('unreachable');
                }
                return { results };
            });
            await completeTasks(control);
            await control.runInApp(({ userServices }) => userServices.syncService.refreshTasks());
            await openSummary(control);
            await control.captureScreen('summary-ready');
            await pressButton(page, 'Upload all');
            await page.getByText('2 of 3 uploaded').first().waitFor();
            await control.captureScreen('summary-upload-results');
            control.setNetwork('online');
            await pressButton(page, 'Try again');
            await page.getByText('3 of 3 uploaded').first().waitFor();
            await control.captureScreen('summary-upload-retried');
            await pressButton(page, 'Done');
            await control.captureScreen('summary-all-uploaded');
            await handOverTimedTask(control);
            await pressButton(page, /Receipts/);
            await control.captureScreen('summary-receipts');
            await pressButton(page, /Tension and track the belt/);
        },
    },
    {
        name: 'summary-selected-task',
        user: 'sam',
        async prepareScreen(page, control) {
            await control.acceptWrites();
            await completeTasks(control);
            await openSummary(control);
            await control.closeTaskWorkOrder(COMPLETED_TASK_IDS[0]);
            await pressButton(page, /^Dismiss/);
            await control.captureScreen('summary-needs-attention');
            await control.expireSession();
            await control.captureScreen('summary-session-expired');
            await pressButton(page, /^Change intake filters/);
        },
    },
    {
        name: 'summary-upload-session-expired',
        user: 'sam',
        async prepareScreen(page, control) {
            await control.acceptWrites();
            await control.rejectFunction('uploadTasks', 'SERVER_UNAVAILABLE');
            await completeTasks(control);
            await openSummary(control);
            await pressButton(page, 'Upload all');
            await page.getByText('Not confirmed yet').waitFor();
            await control.captureScreen('summary-upload-unconfirmed');
            await pressButton(page, 'Done');
            await control.captureScreen('summary-unconfirmed-tasks');
            await control.runInApp(({ userServices }) => userServices.syncService.refreshTasks());
            await control.openRoute('SyncStatus');
            await control.captureScreen('sync-failed');
            await control.expireSession();
            await control.openRoute('UploadResults');
        },
    },
    {
        name: 'sync-sending',
        user: 'sam',
        async prepareScreen(page, control) {
            // The captures can take longer than the timeout of the pending writes.
            await control.runInApp(({ adapters }) => {
                adapters.backend.requestTimeoutMs = 600_000;
            });
            await completeTasks(control);
            await openSummary(control);
            await pressButton(page, 'Upload all');
            await control.captureScreen('summary-uploading');
            await pressButton(page, 'Keep working');
            await control.captureScreen('summary-upload-running');
            await control.openRoute('SyncStatus');
        },
    },
];
