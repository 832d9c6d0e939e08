import { EntryType, InspectionResult } from '@shiftwrench/functions/shared/constants';
import { sortBy } from 'es-toolkit';
import {
    selectChecklistItems,
    selectMeterSeries,
    selectOrphanedAnswers,
} from '../../src/store/selectors/inspection';
import {
    CHECK_STEP,
    CHECKLIST,
    NUMBER_STEP,
    PASS_FAIL_STEP,
    TEXT_STEP,
} from '../support/checklistSteps';
import { createTestDevice } from '../support/createTestDevice';
import { createTestSite } from '../support/testSite';

/** In the order of their step ids. */
const EXPECTED_ANSWERS = [
    { stepLabel: TEXT_STEP.label, value: 'Blue, steady' },
    { stepLabel: CHECK_STEP.label, value: true },
    { stepLabel: NUMBER_STEP.label, value: 7.3, unit: 'bar' },
    { stepLabel: PASS_FAIL_STEP.label, value: InspectionResult.FAIL },
];

let site;
let device;
let taskId;

beforeEach(async () => {
    site = await createTestSite({
        tasks: [{ checklist: CHECKLIST }],
        meterReadings: [
            { name: 'Dew point', unit: '°C', value: -38, readAt: '2026-01-05T08:00:00.000Z' },
        ],
    });
    taskId = site.tasks[0].id;
    device = await createTestDevice({ user: site.users.sam });
    device.goOffline();
});

async function answerEveryStep() {
    const { checklistService } = device;
    await checklistService.saveAnswer({ taskId, step: CHECK_STEP, value: true });
    await checklistService.saveAnswer({
        taskId,
        step: PASS_FAIL_STEP,
        value: InspectionResult.PASS,
    });
    await checklistService.saveAnswer({
        taskId,
        step: PASS_FAIL_STEP,
        value: InspectionResult.FAIL,
    });
    await checklistService.saveAnswerText({ taskId, step: NUMBER_STEP, text: '7,3' });
    await checklistService.saveAnswerText({ taskId, step: TEXT_STEP, text: 'Blue, steady' });
}

/** Resolves to the entries that the CMMS then has. */
async function uploadTask() {
    await device.taskService.completeTask(taskId, { isConfirmedWithoutTime: true });
    await device.goOnline();
    await device.uploadService.uploadAll();
    return site.cmms.getSubmittedEntries();
}

describe('checklist', () => {
    test('offline answers of every type reach the CMMS, one for each step', async () => {
        await answerEveryStep();

        expect(sortBy(await uploadTask(), ['stepId'])).toMatchObject(EXPECTED_ANSWERS);
    });

    test('a cleared number does not reach the CMMS as a reading', async () => {
        await device.checklistService.saveAnswerText({ taskId, step: NUMBER_STEP, text: '73' });
        await device.checklistService.saveAnswerText({ taskId, step: NUMBER_STEP, text: '' });

        expect(await uploadTask()).toMatchObject([{ value: '' }]);
    });
});

describe('a checklist that the CMMS changed while it was answered offline', () => {
    beforeEach(async () => {
        await answerEveryStep();
        const checklist = [CHECK_STEP, PASS_FAIL_STEP, { ...NUMBER_STEP, unit: 'psi' }];
        await site.cmms.saveRecord('tasks', { id: taskId, checklist });
    });

    test('reopens the changed step', async () => {
        await device.goOnline();

        const state = device.getState();
        expect(selectChecklistItems(state, taskId).map((item) => item.isAnswered)).toEqual([
            true,
            true,
            false,
        ]);
    });

    test('keeps the answers to changed and removed steps visible', async () => {
        await device.goOnline();

        const answers = selectOrphanedAnswers(device.getState(), taskId);
        expect(sortBy(answers, ['stepId'])).toMatchObject([
            { value: 'Blue, steady' },
            { value: 7.3, unit: 'bar' },
        ]);
    });

    test('submits every answer with the wording that was answered', async () => {
        expect(sortBy(await uploadTask(), ['stepId'])).toMatchObject(EXPECTED_ANSWERS);
    });
});

describe('an offline meter reading', () => {
    beforeEach(() =>
        device.entryService.addEntry({
            type: EntryType.METER_READING,
            taskId,
            fields: {
                assetId: site.assets[0].id,
                name: 'Dew point',
                unit: '°C',
                value: -41.5,
                readAt: device.clock.getTime(),
            },
        })
    );

    test('becomes a reading in the CMMS', async () => {
        await uploadTask();

        expect(sortBy(await site.cmms.getRecords('meterReadings'), ['readAt'])).toMatchObject([
            { value: -38 },
            { value: -41.5, unit: '°C' },
        ]);
    });

    test("appears once in the meter's series after its upload", async () => {
        await uploadTask();
        await site.cmms.importAllRecords();

        await device.syncService.syncNow();

        expect(selectMeterSeries(device.getState(), site.assets[0].id, taskId)).toMatchObject([
            { readings: [{ value: -38 }, { value: -41.5 }] },
        ]);
    });
});
