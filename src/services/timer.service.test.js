/** @jest-environment ./tests/support/timeZoneEnvironment.js */
/* global setTimeZone */
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { TaskStatus, TimeSource } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { ALEX, buildTimeEntry, SAM, TEST_DATE, TEST_TIME } from '../../tests/support/builders';
import {
    createTaskDevice,
    getTask,
    getTimeEntries,
    OTHER_TASK_ID,
    runTimer,
    TASK_ID,
} from '../../tests/support/createTaskDevice';
import { isHomeTask } from '../domain/taskListMembership';
import { getElapsedMs } from '../domain/timer';
import { selectOpenDurationQuestion } from '../store/selectors/taskDetail';

const ORIGINAL_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => setTimeZone(ORIGINAL_TIME_ZONE));

/** Returns a device in New York whose timer ran between two ISO 8601 instants. */
async function runTimerBetween(startText, stopText, taskFields) {
    setTimeZone('America/New_York');
    const device = await createTaskDevice(taskFields, { time: Date.parse(startText) });
    await device.timerService.startTimer(TASK_ID);
    device.clock.setTime(Date.parse(stopText));
    await device.timerService.stopTimer();
    return device;
}

function getQuestion(device) {
    return selectOpenDurationQuestion(device.getState());
}

describe('startTimer', () => {
    test.each([TaskStatus.ASSIGNED, TaskStatus.ON_HOLD])(
        'changes status %s to in_progress',
        async (status) => {
            const device = await createTaskDevice({ status });

            await device.timerService.startTimer(TASK_ID);

            expect(getTask(device).status).toBe(TaskStatus.IN_PROGRESS);
        }
    );

    test('claims a queued task', async () => {
        const device = await createTaskDevice({ assigneeId: null });

        await device.timerService.startTimer(TASK_ID);

        expect(getTask(device).assigneeId).toBe(SAM.id);
    });

    test("logs the previous task's timer", async () => {
        const device = await createTaskDevice();
        await runTimer(device, 10);

        await device.timerService.startTimer(OTHER_TASK_ID);

        expect(getTimeEntries(device)).toMatchObject([{ minutes: 10, source: TimeSource.TIMER }]);
        expect(device.getState().timer.taskId).toBe(OTHER_TASK_ID);
    });

    test("refuses a colleague's task and keeps the running timer", async () => {
        const device = await createTaskDevice({ assigneeId: ALEX.id });
        await runTimer(device, 10, OTHER_TASK_ID);

        await expect(device.timerService.startTimer(TASK_ID)).rejects.toMatchObject({
            code: ErrorCode.TASK_REASSIGNED,
        });
        expect(device.getState().timer.taskId).toBe(OTHER_TASK_ID);
    });

    test('keeps the elapsed time when called again for the same task', async () => {
        const device = await createTaskDevice();
        await runTimer(device, 10);

        await device.timerService.startTimer(TASK_ID);

        expect(await device.timerService.stopTimer()).toBe(10);
    });

    test('keeps counting across a restart', async () => {
        const device = await createTaskDevice();
        await runTimer(device, 3);

        await device.restartApp();

        expect(getElapsedMs(device.getState().timer, device.clock.getTime())).toBe(
            3 * millisecondsInMinute
        );
    });
});

describe('pauseTimer', () => {
    test('writes no entry', async () => {
        const device = await createTaskDevice();
        await runTimer(device, 10);

        await device.timerService.pauseTimer();

        expect(getTimeEntries(device)).toEqual([]);
    });

    test('excludes the pause and rounds the intervals up once', async () => {
        const device = await createTaskDevice();
        await runTimer(device, 1.25);
        await device.timerService.pauseTimer();
        device.clock.advanceHours(14);
        await runTimer(device, 1.25);

        await device.timerService.stopTimer();

        expect(getTimeEntries(device)).toMatchObject([{ minutes: 3 }]);
    });
});

describe('stopTimer', () => {
    test.each([
        [0, 1],
        [60, 1],
        [61, 2],
    ])('logs %i seconds as %i minutes', async (seconds, minutes) => {
        const device = await createTaskDevice();
        await device.timerService.startTimer(TASK_ID);
        device.clock.advanceSeconds(seconds);

        await device.timerService.stopTimer();

        expect(getTimeEntries(device)).toMatchObject([{ minutes }]);
    });

    test('writes one entry on a double tap', async () => {
        const device = await createTaskDevice();
        await runTimer(device, 10);

        await Promise.all([device.timerService.stopTimer(), device.timerService.stopTimer()]);

        expect(getTimeEntries(device)).toHaveLength(1);
    });

    test('keeps the timer running when the disk is full', async () => {
        const device = await createTaskDevice();
        await runTimer(device, 10);
        device.storage.isFull = true;

        await expect(device.timerService.stopTimer()).rejects.toMatchObject({
            code: ErrorCode.STORAGE_WRITE_FAILED,
        });
        expect(device.getState().timer).toMatchObject({ startedAt: TEST_TIME, pausedAt: null });
    });

    test('logs timed work beyond the daily limit', async () => {
        const taskEntries = [buildTimeEntry({ taskId: TASK_ID, minutes: 1440 })];
        const device = await createTaskDevice({}, { taskEntries });
        await runTimer(device, 10);

        expect(await device.timerService.stopTimer()).toBe(10);
    });
});

describe('daylight saving', () => {
    const runRepeatedHourTimer = () =>
        runTimerBetween('2027-11-07T01:30-04:00', '2027-11-07T01:15-05:00');

    test('01:30 EDT to 01:15 EST is 45 minutes', async () => {
        expect(getTimeEntries(await runRepeatedHourTimer())).toMatchObject([{ minutes: 45 }]);
    });

    test('the entry spans the same 45 minutes after an edit and its reversal', async () => {
        const device = await runRepeatedHourTimer();
        const [{ id: entryId, workDate, start, end }] = getTimeEntries(device);

        await device.entryService.updateTimeEntry({ entryId, minutes: 50, workDate });
        await device.entryService.updateTimeEntry({ entryId, minutes: 45, workDate });

        expect(getTimeEntries(device)).toMatchObject([{ minutes: 45, start, end }]);
    });

    test('01:45 EST to 03:15 EDT is 30 minutes', async () => {
        const device = await runTimerBetween('2027-03-14T01:45-05:00', '2027-03-14T03:15-04:00');

        expect(getTimeEntries(device)).toMatchObject([{ minutes: 30 }]);
    });
});

describe('night shift', () => {
    const runNightShiftTimer = (taskFields) =>
        runTimerBetween('2027-01-08T23:30-05:00', '2027-01-09T00:45-05:00', taskFields);

    test('23:30 to 00:45 is 75 minutes on the start day', async () => {
        expect(getTimeEntries(await runNightShiftTimer())).toMatchObject([
            { minutes: 75, workDate: '2027-01-08' },
        ]);
    });

    test('a task claimed before midnight stays on Home after it', async () => {
        const device = await runNightShiftTimer({ assigneeId: null, dueDate: '2027-01-20' });

        expect(isHomeTask(getTask(device), SAM.id, '2027-01-09')).toBe(true);
    });
});

describe('the 12-hour limit', () => {
    const runWeekendTimer = () =>
        runTimerBetween('2027-01-08T15:00-05:00', '2027-01-11T07:00-05:00');

    test('Friday 15:00 to Monday 07:00 logs nothing and asks for the duration', async () => {
        const device = await runWeekendTimer();

        expect(getTimeEntries(device)).toEqual([]);
        expect(getQuestion(device).taskId).toBe(TASK_ID);
    });

    test('exactly 12 hours is logged without a question', async () => {
        const device = await runTimerBetween('2027-01-08T06:00-05:00', '2027-01-08T18:00-05:00');

        expect(getTimeEntries(device)).toMatchObject([{ minutes: 720 }]);
    });

    test('the question survives a restart', async () => {
        const device = await runWeekendTimer();

        await device.restartApp();

        expect(getQuestion(device).taskId).toBe(TASK_ID);
    });

    test('an answer given twice logs one entry on the start day', async () => {
        const device = await runWeekendTimer();
        const { id } = getQuestion(device);

        await device.timerService.answerDurationQuestion(id, 90);
        await device.timerService.answerDurationQuestion(id, 90);

        expect(getTimeEntries(device)).toMatchObject([{ minutes: 90, workDate: TEST_DATE }]);
    });

    test('an answer over 24 hours is refused and the question remains', async () => {
        const device = await runWeekendTimer();
        const { id } = getQuestion(device);

        await expect(device.timerService.answerDurationQuestion(id, 1441)).rejects.toMatchObject({
            code: ErrorCode.MINUTES_OUT_OF_RANGE,
        });
        expect(getQuestion(device).id).toBe(id);
    });

    test('askDurationQuestions reopens a deferred question', async () => {
        const device = await runWeekendTimer();
        const { id } = getQuestion(device);
        await device.timerService.deferDurationQuestion(id);

        await device.timerService.askDurationQuestions(TASK_ID);

        expect(getQuestion(device).id).toBe(id);
    });

    test('askDurationQuestions leaves a new timer running', async () => {
        const device = await runWeekendTimer();
        await runTimer(device, 5);

        await device.timerService.askDurationQuestions(TASK_ID);

        expect(device.getState().timer.taskId).toBe(TASK_ID);
    });
});

describe('clock set back', () => {
    test('10:00 to 09:00 logs nothing and asks for the duration', async () => {
        const device = await runTimerBetween('2027-01-08T10:00-05:00', '2027-01-08T09:00-05:00');

        expect(getTimeEntries(device)).toEqual([]);
        expect(getQuestion(device).taskId).toBe(TASK_ID);
    });

    test('a negative interval before a pause still asks for the duration', async () => {
        const device = await createTaskDevice();
        await device.timerService.startTimer(TASK_ID);
        device.clock.setTime(TEST_TIME - millisecondsInHour);
        await device.timerService.pauseTimer();
        await runTimer(device, 90);

        expect(await device.timerService.stopTimer()).toBeNull();
    });

    test('a change during a pause logs the timed minutes, with start before end', async () => {
        const device = await createTaskDevice();
        await runTimer(device, 10);
        await device.timerService.pauseTimer();
        device.clock.setTime(TEST_TIME - millisecondsInHour);
        await runTimer(device, 5);

        await device.timerService.stopTimer();

        const [{ minutes, start, end }] = getTimeEntries(device);
        expect({ minutes, spanMs: end - start }).toEqual({
            minutes: 15,
            spanMs: 15 * millisecondsInMinute,
        });
    });
});
