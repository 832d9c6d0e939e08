import { pressButton, pressControl, scrollToHeading } from '../pageActions.js';

const CHECKLIST_TASK_ID = 'task-1058-1';
const METER_TASK_ID = 'task-1042-1';
const LONG_READING = {
    id: 'energy-reading',
    name: 'Energy used by the main drive motor',
    unit: 'kWh',
    value: 1284530.5,
    isCounter: true,
};
const LONG_LABEL_SUFFIX =
    ', as section 4.2 of the operating manual describes, with a second person standing by';

async function getChecklist(control) {
    const { checklist } = await control.runInApp(
        ({ userServices }, taskId) => userServices.store.getSnapshot('tasks', taskId),
        CHECKLIST_TASK_ID
    );
    return checklist;
}

function scrollToChecklist(page) {
    return scrollToHeading(page, /^Checklist/);
}

function scrollToCenter(locator) {
    return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

/** @type {import('../loadScenarios.js').Scenario[]} */
export const scenarios = [
    {
        name: 'checklist-read-only',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            const numberField = page.getByRole('textbox', { name: 'Steam pressure' });
            await control.openRoute('TaskDetail', { taskId: CHECKLIST_TASK_ID });
            await page.getByRole('checkbox', { name: 'Lock out the burner' }).click();
            await page.getByRole('radio', { name: 'Fail' }).click();
            await numberField.fill('9,2');
            await numberField.blur();
            await scrollToCenter(numberField);
            await control.captureScreen('checklist-problems');
            await pressControl(page, 'Report this problem: Steam pressure');
            await pressControl(page, 'Send report');
            await page.getByText(/^Report saved/).click();
            await scrollToCenter(numberField);
            await control.captureScreen('checklist-problem-reported');
            await page
                .getByRole('textbox', { name: 'Flame color' })
                .fill('Blue and steady, with a slight lift at high fire.');
            await numberField.fill('7..3');
            await numberField.blur();
            await scrollToCenter(numberField);
            await control.captureScreen('checklist-invalid-number');
            await numberField.fill('7.3');
            await page.getByRole('button', { name: 'Complete', exact: true }).click();
            await control.captureScreen('checklist-required-step');

            const checklist = await getChecklist(control);
            await control.receiveDocument('tasks', {
                id: CHECKLIST_TASK_ID,
                checklist: checklist.slice(0, -1),
                status: 'completed',
                submissionId: 'submission-1',
            });
            await page.getByText('Finish the required').waitFor({ state: 'hidden' });
            await scrollToChecklist(page);
        },
    },
    {
        name: 'checklist-long-text',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            const checklist = (await getChecklist(control))
                .slice(1)
                .map((step) => ({ ...step, label: `${step.label}${LONG_LABEL_SUFFIX}` }));
            await control.receiveDocument('tasks', { id: CHECKLIST_TASK_ID, checklist });
            await control.openRoute('TaskDetail', { taskId: CHECKLIST_TASK_ID });
            await scrollToChecklist(page);
        },
    },
    {
        name: 'checklist-discard-text',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            await control.openRoute('TaskDetail', { taskId: CHECKLIST_TASK_ID });
            await page.getByRole('textbox', { name: 'Steam pressure' }).fill('7..3');
            await pressControl(page, 'More actions');
            await pressControl(page, 'Return to the queue', 'menuitem');
            await pressControl(page, 'Return to the queue');
            await control.captureScreen('checklist-handover-refused');
            await pressButton(page, 'Close sheet', { position: { x: 5, y: 5 } });

            const checklist = (await getChecklist(control)).filter(({ unit }) => unit !== 'bar');
            await control.receiveDocument('tasks', { id: CHECKLIST_TASK_ID, checklist });
            await page.getByText('What you typed was not saved').click();
            await scrollToHeading(page, 'Typed but not saved');
            await control.captureScreen('checklist-unsaved-text');
            await pressControl(page, 'Discard the text for Steam pressure');
        },
    },
    {
        name: 'meter-delete',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            const readingField = page.getByRole('textbox', { name: 'Reading' });
            await control.openRoute('TaskDetail', { taskId: METER_TASK_ID });
            await page.getByRole('button', { name: 'Add a reading: Vibration' }).click();
            await readingField.fill('74');
            await control.captureScreen('meter-warning');
            await readingField.fill('high');
            await page.getByRole('button', { name: 'Save reading' }).click();
            await control.captureScreen('meter-invalid-number');
            await readingField.fill('4,2');
            await page.getByRole('button', { name: 'Save reading' }).click();
            await page.getByText('Vibration: 4.2').click();
            const readingRow = page.getByRole('button', { name: 'Edit your reading' });
            await scrollToCenter(readingRow);
            await control.captureScreen('meter-readings');
            await readingRow.click();
            await control.captureScreen('meter-edit');
            await pressControl(page, 'Delete');
        },
    },
    {
        name: 'meter-counter-decreased',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            const reading = await control.runInApp(({ userServices: { store } }, taskId) => {
                const { meterReadings, tasks } = store.getState();
                return meterReadings.getGroup('assetId', tasks.get(taskId).assetId)[0];
            }, METER_TASK_ID);
            await control.receiveDocument('meterReadings', { ...reading, ...LONG_READING });
            await control.openRoute('TaskDetail', { taskId: METER_TASK_ID });
            await scrollToHeading(page, 'Meter readings');
            await control.captureScreen('meter-long-text');
            await pressButton(page, /^Add a reading: Energy/);
            await page.getByRole('textbox', { name: 'Reading' }).fill('1248530.5');
        },
    },
];
