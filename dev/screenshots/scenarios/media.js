import { pressButton, scrollToHeading } from '../pageActions.js';

const TASK_ID = 'task-1042-1';
const LONG_SIGNER_NAME = 'Dana Cole-Vanderbilt, night shift production supervisor';
const LONG_CAPTION =
    'Scoring on the shaft where the inner race has spun, seen from the motor side. ';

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
        const { entryService, mediaService } = userServices;
        for (const [index, caption] of ['Before removal', 'Outer race is pitted', ''].entries()) {
            await mediaService.addPhoto({ taskId, caption, uri: await captureScene(index) });
        }
        await entryService.addEntry({
            type: 'comment',
            taskId,
            fields: { text: 'Shaft measures fine.' },
        });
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
            await pressButton(page, /^Photo 2,/);
            await control.captureScreen('photo-viewer');
            await pressButton(page, 'Zoom in');
            await page.mouse.move(150, 200);
            await page.mouse.down();
            await page.mouse.move(100, 300, { steps: 5 });
            await page.mouse.up();
            await control.captureScreen('photo-viewer-zoomed');
            await pressButton(page, 'Next');
            await pressButton(page, 'Next');
            await control.captureScreen('photo-viewer-offline');
            await pressButton(page, 'Next');
        },
    },
    {
        name: 'photos-limit',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            await control.openRoute('PhotoCapture', { taskId: TASK_ID });
            await control.captureScreen('photo-capture-first');
            await pressButton(page, 'Take photo');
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
            await control.captureScreen('photo-capture-limit');
            await pressButton(page, 'Done');
            await control.openRoute('TaskDetail', { taskId: TASK_ID });
            await scrollToHeading(page, /^Photos/);
        },
    },
    {
        name: 'photo-capture-denied',
        user: 'sam',
        settings: { cameraPermission: 'blocked' },
        prepareScreen: (page, control) => control.openRoute('PhotoCapture', { taskId: TASK_ID }),
    },
    {
        name: 'photo-capture-unreadable',
        user: 'sam',
        settings: { hasCamera: false },
        async prepareScreen(page, control) {
            await control.openRoute('PhotoCapture', { taskId: TASK_ID });
            await control.captureScreen('photo-capture-no-camera');
            const [fileChooser] = await Promise.all([
                page.waitForEvent('filechooser'),
                pressButton(page, 'Choose from your photos'),
            ]);
            const buffer = Buffer.from('not an image');
            await fileChooser.setFiles({ name: 'corrupt.jpg', mimeType: 'image/jpeg', buffer });
        },
    },
    {
        name: 'photo-viewer-download-failed',
        user: 'sam',
        settings: { isMediaFailing: true },
        async prepareScreen(page, control) {
            await control.acceptWrites();
            await recordEntries(control);
            await receiveColleagueEntries(control);
            await control.runInApp(({ userServices }) => userServices.syncService.pushChanges());
            await control.openRoute('TaskDetail', { taskId: TASK_ID });
            await scrollToHeading(page, /^Photos/);
            await control.captureScreen('photos-transfer-failed');
            await pressButton(page, /^Photo 1,/);
            await control.captureScreen('photo-viewer-transfer-failed');
            await pressButton(page, 'Edit caption');
            await page.getByRole('textbox', { name: 'Caption' }).fill(LONG_CAPTION.repeat(2));
            await control.captureScreen('photo-caption-sheet');
            await pressButton(page, 'Save caption');
            await control.captureScreen('photo-viewer-long-caption');
            await pressButton(page, 'Delete');
            await control.captureScreen('photo-delete');
            await pressButton(page, 'Cancel');
            await pressButton(page, 'Close');
            await pressButton(page, /^Photo 4,/);
        },
    },
    {
        name: 'photo-viewer-deleted',
        user: 'sam',
        settings: { mediaDelayMs: 600_000 },
        async prepareScreen(page, control) {
            await receiveColleagueEntries(control);
            await control.openRoute('MediaViewer', { entryId: 'sent-photo' });
            await control.captureScreen('photo-viewer-loading');
            await control.receiveDocument('taskEntries', { id: 'sent-photo', isDeleted: true });
        },
    },
    {
        name: 'signature-not-restored',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            async function restartOnSignature() {
                await control.startApp();
                await control.openRoute('Signature', { taskId: TASK_ID });
            }
            await control.openRoute('Signature', { taskId: TASK_ID });
            await control.drawSignature();
            await page.getByLabel('Signer name').fill('Dana Cole');
            await page.waitForFunction(() =>
                window.previewControl.userServices.store
                    .getState()
                    .drafts.getAll()
                    .some(({ values }) => values.signerName)
            );
            await restartOnSignature();
            await control.captureScreen('signature-restored');
            await pressButton(page, 'Close');
            await control.captureScreen('signature-discard');
            await pressButton(page, 'Keep editing');
            await control.updateDeviceSettings({ isStorageFull: true });
            await pressButton(page, 'Save signature');
            await control.captureScreen('signature-save-failed');
            await control.updateDeviceSettings({ isStorageFull: false });
            await control.advanceClock(60);
            await restartOnSignature();
        },
    },
    {
        name: 'signature-limit',
        user: 'sam',
        async prepareScreen(page, control) {
            await control.acceptWrites();
            await recordEntries(control);
            await control.openRoute('TaskDetail', { taskId: TASK_ID });
            await pressButton(page, 'Sign');
            await pressButton(page, 'Save signature');
            await control.captureScreen('signature-empty');
            await control.drawSignature();
            await pressButton(page, 'Save signature');
            await control.captureScreen('signature-no-name');
            await page.getByLabel('Signer name').fill('Dana Cole');
            await control.captureScreen('signature-pad');
            await pressButton(page, 'Save signature');
            await page.getByText('Signature saved').click();
            await scrollToHeading(page, /^Signatures/);
            await control.captureScreen('signature-row');
            await pressButton(page, /Dana Cole/);
            await control.captureScreen('signature-viewer');
            await pressButton(page, 'Change name');
            await page.getByRole('textbox', { name: 'Signer name' }).fill(LONG_SIGNER_NAME);
            await control.captureScreen('signature-name-sheet');
            await pressButton(page, 'Save name');
            await control.captureScreen('signature-viewer-long-name');
            await pressButton(page, 'Close');
            await control.runInApp(async ({ userServices }, taskId) => {
                const fields = { signerName: 'Lee Park', remoteKey: null, signedAt: Date.now() };
                for (let index = 1; index < 5; index += 1) {
                    await userServices.entryService.addEntry({ type: 'signature', taskId, fields });
                }
            }, TASK_ID);
            await scrollToHeading(page, /^Signatures/);
            await control.captureScreen('signature-rows-limit');
            await control.openRoute('Signature', { taskId: TASK_ID });
        },
    },
];
