const TASK_ID = 'task-1042-1';

const findButton = (page, name) => page.getByRole('button', { name, exact: true }).last();

async function scrollToHeading(page, name) {
    await page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

async function receiveColleagueEntries(control) {
    const createdAt = await control.runInApp(({ adapters }) => adapters.clock.getTime());
    const commonFields = { taskId: TASK_ID, authorId: 'user-alex', createdAt, submissionId: null };
    const entries = [
        { id: 'sent-photo', type: 'photo', caption: 'Coupling guard', remoteKey: 'fake/guard.jpg' },
        { id: 'unsent-photo', type: 'photo', caption: '', remoteKey: null },
        {
            id: 'comment',
            type: 'comment',
            text: 'The spare bearing is in the cage, second shelf. Puller is on my cart.',
        },
    ];
    for (const entry of entries) {
        await control.receiveDocument('taskEntries', { ...commonFields, ...entry });
    }
}

function recordEntries(control) {
    return control.runInApp(async ({ userServices, captureScene }, taskId) => {
        const { draftService, entryService, mediaService } = userServices;
        for (const [index, caption] of ['Before removal', 'Outer race is pitted', ''].entries()) {
            await mediaService.addPhoto({ taskId, caption, uri: await captureScene(index) });
        }
        await entryService.addEntry({
            type: 'comment',
            taskId,
            fields: { text: 'Shaft measures fine.' },
        });
        await draftService.saveDraft(`comment-${taskId}`, { text: 'Alignment is off by' });
    }, TASK_ID);
}

/** @type {import('../loadScenarios.js').Scenario[]} */
export const scenarios = [
    {
        name: 'photo-viewer-not-sent',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            await control.advanceClock(9 * 60);
            await recordEntries(control);
            await receiveColleagueEntries(control);
            await control.openRoute('TaskDetail', { taskId: TASK_ID });
            await scrollToHeading(page, /^Photos/);
            await control.captureScreen('photos-and-comments');
            await findButton(page, /Not saved yet/).click();
            await control.captureScreen('comment-sheet');
            await findButton(page, 'Close sheet').click({ position: { x: 5, y: 5 } });
            await control.captureScreen('comment-discard');
            await findButton(page, 'Keep as a draft').click();
            await findButton(page, /^Photo 2,/).click();
            await control.captureScreen('photo-viewer');
            await findButton(page, 'Zoom in').click();
            await page.mouse.move(150, 200);
            await page.mouse.down();
            await page.mouse.move(100, 300, { steps: 5 });
            await page.mouse.up();
            await control.captureScreen('photo-viewer-zoomed');
            await findButton(page, 'Next').click();
            await findButton(page, 'Next').click();
            await control.captureScreen('photo-viewer-offline');
            await findButton(page, 'Next').click();
        },
    },
    {
        name: 'photo-capture-limit',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            await control.openRoute('PhotoCapture', { taskId: TASK_ID });
            await findButton(page, 'Take photo').click();
            await page.getByLabel('Caption for the last photo').waitFor();
            await control.captureScreen('photo-capture');
            await control.runInApp(async ({ userServices, captureScene }, taskId) => {
                for (let index = 1; index < 20; index += 1) {
                    await userServices.mediaService.addPhoto({
                        taskId,
                        uri: await captureScene(index % 3),
                    });
                }
            }, TASK_ID);
        },
    },
    {
        name: 'photo-capture-denied',
        user: 'sam',
        settings: { cameraPermission: 'blocked' },
        prepareScreen: (page, control) => control.openRoute('PhotoCapture', { taskId: TASK_ID }),
    },
    {
        name: 'signature-viewer',
        user: 'sam',
        async prepareScreen(page, control) {
            await control.acceptWrites();
            await recordEntries(control);
            await control.openRoute('TaskDetail', { taskId: TASK_ID });
            await findButton(page, 'Sign').click();
            await findButton(page, 'Save signature').click();
            await control.captureScreen('signature-empty');
            await page.getByLabel('Signer name').fill('Dana Cole');
            await control.drawSignature();
            await control.captureScreen('signature-pad');
            await findButton(page, 'Save signature').click();
            await page.getByText('Signature saved').click();
            await scrollToHeading(page, /^Signatures/);
            await control.captureScreen('signature-row');
            await findButton(page, /Dana Cole/).click();
        },
    },
];
