import { isTaskUnfinished } from '../../domain/taskListMembership';
import { selectCommentDraftText } from './drafts';
import { selectIsManager } from './session';
import { selectTask, selectTaskConflictCode } from './tasks';

/** The user's timer if it belongs to the task, or null. */
export function selectTaskTimer(state, taskId) {
    return state.timer?.taskId === taskId ? state.timer : null;
}

export function selectOpenDurationQuestion(state) {
    return state.durationQuestions.getAll().find((question) => !question.isDeferred);
}

export function selectHasDurationQuestion(state, taskId) {
    return state.durationQuestions.getGroup('taskId', taskId).length > 0;
}

export function selectHasCommentDraft(state, taskId) {
    return selectCommentDraftText(state, taskId) !== '';
}

export function selectIsOwnUnfinishedTask(state, taskId) {
    return (
        selectTaskConflictCode(state, taskId) === null &&
        isTaskUnfinished(selectTask(state, taskId))
    );
}

export function selectCanAssignTask(state, taskId) {
    return selectIsManager(state) && isTaskUnfinished(selectTask(state, taskId));
}
