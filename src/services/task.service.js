import { v4 as generateUuid } from 'uuid';
import { FunctionName, TaskStatus } from '@shiftwrench/functions/shared/constants';
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { parseInput } from '@shiftwrench/functions/shared/fieldSchemas';
import { holdSchema } from '@shiftwrench/functions/shared/requestSchemas';
import { buildHandoverFields } from '@shiftwrench/functions/shared/taskDocument';
import { findOpenRequiredStep } from '../domain/checklist';
import { Transport } from '../domain/outbox';
import { isTaskClaimable } from '../domain/task';
import { isDurationPlausible } from '../domain/timer';
import { removeDraft, saveCommentDraft } from '../store/changes/draftChanges';
import { createComment } from '../store/changes/entryChanges';
import { acquireTask, changeTaskStatus, startTask, updateTask } from '../store/changes/taskChanges';
import { stopTaskTimer } from '../store/changes/timerChanges';
import { selectEntries, selectTimeEntries } from '../store/selectors/entries';
import { selectHasDurationQuestion } from '../store/selectors/taskDetail';
import {
    selectCompletedTasks,
    selectIsTaskLocked,
    selectOwnTasks,
    selectTask,
    selectTaskConflictCode,
} from '../store/selectors/tasks';
import { toDateString } from '../utils/calendarDate';

function assertRequiredStepsAnswered(state, task) {
    const step = findOpenRequiredStep(task.checklist, selectEntries(state, task.id));
    if (step) {
        const message = `Required step ${step.id} of task ${task.id} has no answer`;
        throw new AppError(ErrorCode.REQUIRED_STEP_OPEN, message, { details: { stepId: step.id } });
    }
}

function assertTimeRecorded(state, taskId) {
    const hasTime =
        state.timer?.taskId === taskId ||
        selectHasDurationQuestion(state, taskId) ||
        selectTimeEntries(state, taskId).some((entry) => entry.authorId === state.profile.id);
    if (!hasTime) {
        throw new AppError(
            ErrorCode.TIME_CONFIRMATION_REQUIRED,
            `Task ${taskId} has no time entry`
        );
    }
}

/** A handover submits the user's time, so all of it must be known. */
function assertReleasable({ state, now }, task) {
    if (task.status === TaskStatus.COMPLETED) {
        throw new AppError(ErrorCode.TASK_ALREADY_COMPLETED, `Task ${task.id} is completed`);
    }
    const hasUnknownDuration =
        selectHasDurationQuestion(state, task.id) ||
        (state.timer?.taskId === task.id && !isDurationPlausible(state.timer, now));
    if (hasUnknownDuration) {
        const message = `Task ${task.id} has a timer of unknown duration`;
        throw new AppError(ErrorCode.TIMER_DURATION_REQUIRED, message);
    }
}

/** Stops work on the task and returns the validated hold fields. */
function suspendWork(transaction, task, { holdReason = null, holdNote = '', draftId }) {
    const holdFields = parseInput(holdSchema, { holdReason, holdNote });
    stopTaskTimer(transaction, task.id);
    // Resuming clears holdNote. As a comment, the note stays on the task and reaches the CMMS.
    if (holdFields.holdNote !== '' && holdFields.holdNote !== task.holdNote) {
        createComment(transaction, task.id, holdFields.holdNote);
    }
    removeDraft(transaction, draftId);
    return holdFields;
}

/** Changes a task that the user holds. Working on a queued task claims it first. */
export class TaskService {
    constructor({ store, checklistService }) {
        this.store = store;
        this.checklistService = checklistService;
    }

    claimTask(taskId) {
        return this.store.runTransaction((transaction) => {
            const { state } = transaction;
            const isTaken =
                selectTaskConflictCode(state, taskId) === ErrorCode.TASK_REASSIGNED &&
                !isTaskClaimable(selectTask(state, taskId));
            if (isTaken) {
                throw new AppError(ErrorCode.TASK_ALREADY_TAKEN, `Task ${taskId} has an assignee`);
            }
            acquireTask(transaction, taskId);
        });
    }

    /** Starts an assigned task, resumes a held one or reopens a completed one, without a timer. */
    startTask(taskId) {
        return this.store.runTransaction((transaction) => startTask(transaction, taskId));
    }

    /** `hold` is `{ holdReason, holdNote, draftId }`, each optional. */
    holdTask(taskId, hold = {}) {
        return this.store.runTransaction((transaction) => {
            const task = acquireTask(transaction, taskId);
            const holdFields = suspendWork(transaction, task, hold);
            changeTaskStatus(transaction, task, TaskStatus.ON_HOLD, holdFields);
        });
    }

    /** Returns the task to the queue. The server submits the user's entries on it. */
    async releaseTask(taskId, hold = {}) {
        await this.checklistService.saveTaskDrafts(taskId);
        await this.store.runTransaction((transaction) => {
            if (isTaskClaimable(selectTask(transaction.state, taskId))) {
                throw new AppError(ErrorCode.TASK_REASSIGNED, `Task ${taskId} is already queued`);
            }
            const task = acquireTask(transaction, taskId);
            assertReleasable(transaction, task);
            saveCommentDraft(transaction, taskId);
            const holdFields = suspendWork(transaction, task, hold);
            const request = {
                ...holdFields,
                submissionId: generateUuid(),
                taskId,
                assignmentVersion: task.assignmentVersion,
                date: toDateString(transaction.now),
            };
            updateTask(transaction, task, buildHandoverFields(task, holdFields), {
                transport: Transport.FUNCTION,
                call: { functionName: FunctionName.RELEASE_TASK, request },
            });
        });
    }

    /**
     * Rejects with REQUIRED_STEP_OPEN, or with TIME_CONFIRMATION_REQUIRED when the user has no time
     * on the task and has not confirmed that.
     */
    async completeTask(taskId, { isConfirmedWithoutTime = false } = {}) {
        // An answer that is still being typed counts.
        await this.checklistService.saveTaskDrafts(taskId);
        await this.store.runTransaction((transaction) => {
            const { state, now } = transaction;
            const task = acquireTask(transaction, taskId);
            if (task.status === TaskStatus.COMPLETED) {
                return;
            }
            assertRequiredStepsAnswered(state, task);
            if (!isConfirmedWithoutTime) {
                assertTimeRecorded(state, taskId);
            }
            stopTaskTimer(transaction, taskId);
            saveCommentDraft(transaction, taskId);
            changeTaskStatus(transaction, task, TaskStatus.COMPLETED, { completedAt: now });
        });
    }

    /** Saves the comments and answers typed after completion, so that an upload includes them. */
    async saveCompletedTaskDrafts() {
        await this.checklistService.saveValidDrafts();
        await this.store.runTransaction((transaction) => {
            const { state } = transaction;
            for (const task of selectCompletedTasks(state)) {
                if (!selectIsTaskLocked(state, task.id)) {
                    saveCommentDraft(transaction, task.id);
                }
            }
        });
    }

    /** A newly pinned task goes after the others. */
    setPinned(taskId, pinned) {
        return this.store.runTransaction((transaction) => {
            const task = acquireTask(transaction, taskId);
            if (task.pinned === pinned) {
                return;
            }
            const pinOrders = selectOwnTasks(transaction.state).map((ownTask) => ownTask.pinOrder);
            const pinOrder = pinned ? Math.max(0, ...pinOrders) + 1 : 0;
            updateTask(transaction, task, { pinned, pinOrder });
        });
    }

    /** `taskIds` lists all pinned tasks in their new order. */
    reorderPinnedTasks(taskIds) {
        return this.store.runTransaction((transaction) => {
            for (const task of selectOwnTasks(transaction.state)) {
                const pinOrder = taskIds.indexOf(task.id) + 1;
                if (pinOrder > 0 && pinOrder !== task.pinOrder) {
                    updateTask(transaction, task, { pinOrder });
                }
            }
        });
    }
}
