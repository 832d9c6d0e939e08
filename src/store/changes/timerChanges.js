import { v4 as generateUuid } from 'uuid';
import { EntryType, TimeSource } from '@shiftwrench/functions/shared/constants';
import { getElapsedMinutes, isDurationPlausible } from '../../domain/timer';
import { LocalTable } from '../initialState';
import { createEntry } from './entryChanges';

export function createTimerEntry(transaction, taskId, fields) {
    createEntry(transaction, {
        type: EntryType.TIME_ENTRY,
        taskId,
        fields: { ...fields, source: TimeSource.TIMER },
    });
}

/**
 * Stops the timer, if there is one, and returns the minutes that it logged, or null. An implausible
 * timer logs nothing and leaves a duration question. With `isQuestionDeferred`, that question waits
 * under "Needs your attention" and is not asked at once.
 */
export function stopTimer(transaction, { isQuestionDeferred = false } = {}) {
    const { now } = transaction;
    const { timer } = transaction.state;
    if (timer === null) {
        return null;
    }
    transaction.setValue('timer', null);
    const { taskId, startedAt, workDate } = timer;
    const stoppedAt = timer.pausedAt ?? now;
    if (!isDurationPlausible(timer, now)) {
        transaction.putRecord(LocalTable.DURATION_QUESTIONS, {
            id: generateUuid(),
            taskId,
            startedAt,
            stoppedAt,
            workDate,
            isDeferred: isQuestionDeferred,
        });
        return null;
    }
    const minutes = getElapsedMinutes(timer, now);
    createTimerEntry(transaction, taskId, { start: startedAt, end: stoppedAt, minutes, workDate });
    return minutes;
}

export function stopTaskTimer(transaction, taskId) {
    if (transaction.state.timer?.taskId === taskId) {
        stopTimer(transaction);
    }
}
