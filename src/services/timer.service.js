import { millisecondsInMinute } from 'date-fns/constants';
import { assertDailyMinutes } from '../domain/entryLimits';
import {
    buildPausedTimer,
    buildResumedTimer,
    buildRunningTimer,
    isDurationPlausible,
} from '../domain/timer';
import { removeDraft } from '../store/changes/draftChanges';
import { startTask } from '../store/changes/taskChanges';
import { createTimerEntry, stopTimer } from '../store/changes/timerChanges';
import { LocalTable } from '../store/initialState';
import { selectEntries } from '../store/selectors/entries';
import { toDateString } from '../utils/calendarDate';

function reopenQuestion(transaction, question) {
    transaction.putRecord(LocalTable.DURATION_QUESTIONS, { ...question, isDeferred: false });
}

/** Runs the user's one timer. Its elapsed time is computed from stored instants. */
export class TimerService {
    constructor({ store }) {
        this.store = store;
    }

    /** Starts or resumes. Resolves to the minutes that another task's timer logged, or null. */
    startTimer(taskId) {
        return this.store.runTransaction((transaction) => {
            const { now } = transaction;
            const { timer } = transaction.state;
            startTask(transaction, taskId);
            if (timer?.taskId === taskId) {
                transaction.setValue('timer', buildResumedTimer(timer, now));
                return null;
            }
            const loggedMinutes = stopTimer(transaction);
            const workDate = toDateString(now);
            transaction.setValue('timer', buildRunningTimer({ taskId, workDate, now }));
            return loggedMinutes;
        });
    }

    pauseTimer() {
        return this.store.runTransaction((transaction) => {
            const { timer } = transaction.state;
            if (timer !== null) {
                transaction.setValue('timer', buildPausedTimer(timer, transaction.now));
            }
        });
    }

    /** Resolves to the logged minutes, or null if the duration must be asked for. */
    stopTimer(options) {
        return this.store.runTransaction((transaction) => stopTimer(transaction, options));
    }

    answerDurationQuestion(questionId, minutes, { draftId } = {}) {
        return this.updateDurationQuestion(questionId, (transaction, question) => {
            const { taskId, startedAt, workDate } = question;
            const end = startedAt + minutes * millisecondsInMinute;
            createTimerEntry(transaction, taskId, { start: startedAt, end, minutes, workDate });
            assertDailyMinutes(selectEntries(transaction.state, taskId), { minutes, workDate });
            transaction.removeRecord(LocalTable.DURATION_QUESTIONS, questionId);
            removeDraft(transaction, draftId);
        });
    }

    /** Moves the question to "Needs your attention". */
    deferDurationQuestion(questionId) {
        return this.updateDurationQuestion(questionId, (transaction, question) =>
            transaction.putRecord(LocalTable.DURATION_QUESTIONS, { ...question, isDeferred: true })
        );
    }

    reopenDurationQuestion(questionId) {
        return this.updateDurationQuestion(questionId, reopenQuestion);
    }

    /** Asks now for each of the task's unknown durations, which stops an implausible timer. */
    askDurationQuestions(taskId) {
        return this.store.runTransaction((transaction) => {
            const { timer, durationQuestions } = transaction.state;
            if (timer?.taskId === taskId && !isDurationPlausible(timer, transaction.now)) {
                stopTimer(transaction);
            }
            for (const question of durationQuestions.getGroup('taskId', taskId)) {
                reopenQuestion(transaction, question);
            }
        });
    }

    discardDurationQuestion(questionId, { draftId } = {}) {
        return this.updateDurationQuestion(questionId, (transaction) => {
            transaction.removeRecord(LocalTable.DURATION_QUESTIONS, questionId);
            removeDraft(transaction, draftId);
        });
    }

    updateDurationQuestion(questionId, buildChanges) {
        return this.store.runTransaction((transaction) => {
            const question = transaction.state.durationQuestions.get(questionId);
            if (question !== undefined) {
                buildChanges(transaction, question);
            }
        });
    }
}
