import {
    Collection,
    EntryType,
    InspectionResult,
    TaskStatus,
} from '@shiftwrench/functions/shared/constants';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { RouteName } from '../../src/config/routeNames';
import { formatDayMonth } from '../../src/utils/dateFormat';
import {
    ALEX,
    buildSnapshot,
    buildTimeEntry,
    DEFAULT_ASSET,
    TEST_DATE,
    TEST_TIME,
} from '../support/builders';
import {
    buildAnswer,
    CHECK_STEP,
    CHECKLIST,
    NUMBER_STEP,
    PASS_FAIL_STEP,
    TEXT_STEP,
} from '../support/checklistSteps';
import { createTaskDevice, getTask, TASK_ID } from '../support/createTaskDevice';
import { getEntries } from '../support/mediaEntries';
import { pressButton, renderApp, runAndSettle, typeText } from '../support/renderApp';
import { connectIdleBackend } from '../support/syncControls';

let device;

const renderTask = () => renderApp(device, RouteName.TASK_DETAIL, { taskId: TASK_ID });

async function openTask(taskFields, records) {
    device = await createTaskDevice(taskFields, records);
    await renderTask();
}

describe('checklist', () => {
    const getAnswers = () => getEntries(device, EntryType.CHECKLIST_ANSWER);
    const openChecklist = (checklist = CHECKLIST) =>
        openTask({ checklist }, { taskEntries: [buildTimeEntry({ taskId: TASK_ID })] });

    async function answerStep(step, text) {
        await typeText(step.label, text);
        await runAndSettle(() => fireEvent(screen.getByLabelText(step.label), 'blur'));
    }

    function receiveTaskChange(fields) {
        return runAndSettle(() =>
            device.snapshotService.storeDocuments(Collection.TASKS, [
                { ...getTask(device), ...fields, updatedAtMicros: 2 },
            ])
        );
    }

    test('each type of step counts toward the progress', async () => {
        await openChecklist();

        await pressButton(CHECK_STEP.label, 'checkbox');
        await pressButton('N/A', 'radio');
        await answerStep(NUMBER_STEP, '7,3');
        await answerStep(TEXT_STEP, 'Blue');

        expect(screen.getByText('Checklist · 4 of 4')).toBeOnTheScreen();
        expect(getAnswers().map(({ value }) => value)).toEqual([
            true,
            InspectionResult.NOT_APPLICABLE,
            7.3,
            'Blue',
        ]);
    });

    test('quick taps leave one answer with the last result', async () => {
        await openChecklist();
        const radios = ['Pass', 'Pass', 'Fail'].map((name) => screen.getByRole('radio', { name }));

        await runAndSettle(() => radios.forEach((radio) => fireEvent.press(radio)));

        expect(getAnswers()).toMatchObject([{ value: InspectionResult.FAIL }]);
    });

    test('a pause saves the answer without reformatting the field', async () => {
        await openChecklist();
        await typeText(NUMBER_STEP.label, '7,');

        await runAndSettle(() => device.clock.advanceSeconds(2));

        expect(getAnswers()).toMatchObject([{ value: 7 }]);
        expect(screen.getByLabelText(NUMBER_STEP.label)).toHaveDisplayValue('7,');
    });

    test('leaving straight from a field saves its answer', async () => {
        await openChecklist();
        await typeText(TEXT_STEP.label, 'Blue');

        await pressButton('Back');

        await waitFor(() => expect(getAnswers()).toMatchObject([{ value: 'Blue' }]));
    });

    test('Complete straight from a required field saves its answer once', async () => {
        await openChecklist([{ ...NUMBER_STEP, isRequired: true }]);
        await typeText(NUMBER_STEP.label, '7.3');

        await pressButton('Complete');

        expect(getTask(device).status).toBe(TaskStatus.COMPLETED);
        expect(getAnswers()).toMatchObject([{ value: 7.3 }]);
    });

    test('Complete stops at a field with an invalid number', async () => {
        await openChecklist();
        await typeText(NUMBER_STEP.label, '7..3');

        await pressButton('Complete');

        expect(getTask(device).status).toBe(TaskStatus.ASSIGNED);
        expect(await screen.findByHintText(/Use only digits/)).toHaveDisplayValue('7..3');
    });

    test('Complete marks an open required step', async () => {
        await openChecklist([{ ...CHECK_STEP, isRequired: true }]);

        await pressButton('Complete');

        expect(screen.getByText('Required to complete the task')).toBeOnTheScreen();
    });

    test('an invalid number and its error return after a restart', async () => {
        await openChecklist();
        await typeText(NUMBER_STEP.label, '7..3');

        screen.unmount();
        await device.restartApp();
        await renderTask();

        expect(await screen.findByHintText(/Use only digits/)).toHaveDisplayValue('7..3');
    });

    test.each([
        [
            PASS_FAIL_STEP.label,
            () => pressButton('Fail', 'radio'),
            'Failed check: Relief valve lifts',
        ],
        [
            NUMBER_STEP.label,
            () => answerStep(NUMBER_STEP, '9.2'),
            'Steam pressure is 9.2 bar. Expected 6 to 8 bar.',
        ],
    ])('a problem with "%s" offers a prefilled report', async (label, giveAnswer, description) => {
        await openChecklist();
        await giveAnswer();

        await pressButton(`Report this problem: ${label}`);

        expect(await screen.findByDisplayValue(description)).toBeOnTheScreen();
        expect(
            screen.getByRole('button', { name: `Asset: ${DEFAULT_ASSET.name}` })
        ).toBeOnTheScreen();
    });

    test('an invalid number hides the "Out of range" badge of the saved answer', async () => {
        await openChecklist();
        await answerStep(NUMBER_STEP, '9.2');

        await answerStep(NUMBER_STEP, '7..3');

        expect(screen.queryByText('Out of range')).not.toBeOnTheScreen();
    });

    test('the "Out of range" badge returns when an invalid number is corrected', async () => {
        await openChecklist();
        await answerStep(NUMBER_STEP, '9..2');

        await answerStep(NUMBER_STEP, '9.2');

        expect(screen.getByText('Out of range')).toBeOnTheScreen();
    });

    test('a reported step links to its report', async () => {
        await openChecklist();
        await pressButton('Fail', 'radio');
        await pressButton(`Report this problem: ${PASS_FAIL_STEP.label}`);
        await pressButton('Send report');

        await pressButton(`Problem reported: ${PASS_FAIL_STEP.label}`);

        expect(await screen.findByText('Waiting for review')).toBeOnTheScreen();
    });

    test('text typed while the CMMS changes its step stays with the earlier step', async () => {
        await openChecklist();
        await typeText(NUMBER_STEP.label, '7.3');

        await receiveTaskChange({ checklist: [{ ...NUMBER_STEP, unit: 'psi' }] });

        expect(await screen.findByText('7.3 bar')).toBeOnTheScreen();
        expect(screen.getByLabelText(NUMBER_STEP.label)).toHaveDisplayValue('');
    });

    test('text typed while the task is reassigned is saved', async () => {
        await openChecklist();
        await typeText(TEXT_STEP.label, 'Blue');

        await receiveTaskChange({ assigneeId: ALEX.id, assignmentVersion: 5 });

        await waitFor(() => expect(getAnswers()).toMatchObject([{ value: 'Blue' }]));
    });

    describe('an invalid number whose step the CMMS removes', () => {
        beforeEach(async () => {
            await openChecklist();
            await typeText(NUMBER_STEP.label, '7..3');
            await receiveTaskChange({ checklist: [CHECK_STEP] });
        });

        test('stays visible', () => {
            expect(screen.getByText('Typed but not saved')).toBeOnTheScreen();
            expect(screen.getByText('7..3')).toBeOnTheScreen();
        });

        test('is discarded after a confirmation', async () => {
            await pressButton(`Discard the text for ${NUMBER_STEP.label}`);
            await pressButton('Discard text');

            expect(screen.queryByText('Typed but not saved')).not.toBeOnTheScreen();
        });
    });

    test("a colleague's checklist is named and read-only", async () => {
        const taskEntries = [buildAnswer(CHECK_STEP, { value: true, authorId: ALEX.id })];

        await openTask({ checklist: CHECKLIST, assigneeId: ALEX.id }, { taskEntries });

        expect(screen.getByText('By Alex Novak')).toBeOnTheScreen();
        expect(screen.queryByRole('checkbox')).toBeNull();
    });
});

describe('meters', () => {
    const READ_AT = TEST_TIME - 2 * millisecondsInDay;
    const getReadings = () => getEntries(device, EntryType.METER_READING);
    const meterReadings = [
        { name: 'Dew point', unit: '°C', value: -36, readAt: READ_AT - 1 },
        { name: 'Dew point', unit: '°C', value: -38 },
        { name: 'Run time', unit: 'h', value: 18240, isCounter: true },
    ].map((fields) =>
        buildSnapshot('reading', {
            assetId: DEFAULT_ASSET.id,
            readAt: READ_AT,
            isCounter: false,
            ...fields,
        })
    );

    async function typeReading(meterName, text) {
        await openTask({}, { meterReadings });
        await pressButton(new RegExp(`^Add a reading: ${meterName}`));
        await typeText('Reading', text);
    }

    test('a meter shows its latest value, unit and date', async () => {
        await openTask({}, { meterReadings });

        const name = `Add a reading: Dew point, -38 °C, ${formatDayMonth(READ_AT, TEST_DATE)}`;
        expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    });

    test('opening the task online downloads a reading that was uploaded minutes ago', async () => {
        const serveReadings = (readings) =>
            device.backend.queryDocuments.mockImplementation(async (_userId, { path }) =>
                path === Collection.METER_READINGS ? readings : []
            );
        const runTime = meterReadings.at(-1);
        device = await createTaskDevice();
        await connectIdleBackend(device);
        serveReadings([runTime]);
        await device.assetService.refreshAsset(DEFAULT_ASSET.id);
        serveReadings([{ ...runTime, id: 'new-reading', value: 18300, readAt: TEST_TIME }]);
        device.clock.advanceMinutes(3);

        await renderTask();

        expect(await screen.findByRole('button', { name: /Run time, 18,300 h/ })).toBeOnTheScreen();
    });

    test('only a meter with two readings has a trend', async () => {
        await openTask({}, { meterReadings });

        expect(screen.getAllByTestId('sparkline', { includeHiddenElements: true })).toHaveLength(1);
    });

    test('the sign button and a decimal comma give a negative reading', async () => {
        await typeReading('Dew point', '41,5');

        await pressButton('Plus or minus for Dew point');
        await pressButton('Save reading');

        expect(
            screen.getByRole('button', { name: 'Add a reading: Dew point, -41.5 °C, Today' })
        ).toBeOnTheScreen();
    });

    test.each([
        ['18100', 'Lower than the previous reading'],
        ['182500', 'Far from the earlier readings'],
    ])('a run time of %s warns and can still be saved', async (text, warning) => {
        await typeReading('Run time', text);
        expect(screen.getByText(warning)).toBeOnTheScreen();

        await pressButton('Save reading');

        expect(getReadings()).toMatchObject([{ value: Number(text), unit: 'h' }]);
    });

    test.each([
        ['', /Enter a number/],
        ['high', /Use only digits/],
        ['18,000', /thousands or decimals/],
    ])('"%s" is refused and stays in its field', async (text, message) => {
        await typeReading('Run time', text);

        await pressButton('Save reading');

        expect(screen.getByHintText(message)).toHaveDisplayValue(text);
    });

    describe('an own reading', () => {
        beforeEach(async () => {
            await typeReading('Run time', '18290');
            await pressButton('Save reading');
            await pressButton(/^Edit your reading/);
        });

        test('is compared with the reading before it', async () => {
            await typeText('Reading', '18260');

            expect(screen.getByText('Up 20 h')).toBeOnTheScreen();
        });

        test('is replaced by its correction', async () => {
            await typeText('Reading', '18260');

            await pressButton('Save reading');

            expect(getReadings()).toMatchObject([{ value: 18260 }]);
        });

        test('is deleted, which restores the previous value', async () => {
            await pressButton('Delete');
            await pressButton('Delete reading');

            expect(
                screen.getByRole('button', { name: /^Add a reading: Run time, 18,240 h/ })
            ).toBeOnTheScreen();
        });
    });
});
