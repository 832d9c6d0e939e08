import { pressButton, scrollToHeading } from '../pageActions.js';

const TASK_ID = 'task-1042-1';
const SENTENCE = 'The outer race is pitted, and the old grease had water in it. ';

/** @type {import('../loadScenarios.js').Scenario[]} */
export const scenarios = [
    {
        name: 'comment-draft-recovered',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            const commentField = page.getByLabel('Your comment');
            await control.advanceClock(9 * 60);
            await control.openRoute('TaskDetail', { taskId: TASK_ID });
            await pressButton(page, 'Comment');
            await pressButton(page, 'Save comment');
            await control.captureScreen('comment-empty');
            await commentField.fill(SENTENCE.repeat(33));
            await pressButton(page, 'Save comment');
            await control.captureScreen('comment-too-long');
            await commentField.fill('Alignment is off by 0.2 mm');
            await control.captureScreen('comment-sheet');
            await pressButton(page, 'Close sheet', { position: { x: 5, y: 5 } });
            await control.captureScreen('comment-discard');
            await pressButton(page, 'Keep as a draft');
            await scrollToHeading(page, /^Comments/);
            await control.captureScreen('comment-draft');
            await control.reassignTask(TASK_ID, 'user-alex');
            await control.runInApp(({ userServices }) => userServices.syncService.runSync());
            await control.openRoute('ConflictReview', { taskId: TASK_ID });
            await page.getByRole('button', { name: /Send .*anyway/ }).waitFor();
        },
    },
    {
        name: 'comment-edit-not-saved',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            await control.runInApp(
                ({ userServices }, input) => userServices.entryService.addEntry(input),
                { type: 'comment', taskId: TASK_ID, fields: { text: SENTENCE.repeat(4) } }
            );
            await control.openRoute('TaskDetail', { taskId: TASK_ID });
            await pressButton(page, /^The outer race/);
            await page.getByLabel('Your comment').fill(SENTENCE);
            await control.captureScreen('comment-edit');
            await pressButton(page, 'Delete');
            await control.captureScreen('comment-delete');
            await control.startApp();
            await control.openRoute('TaskDetail', { taskId: TASK_ID });
            await scrollToHeading(page, /^Comments/);
        },
    },
];
