import { createSelector } from 'reselect';
import { WorkOrderStatus } from '@shiftwrench/functions/shared/constants';
import { getTaskTitle } from '@shiftwrench/functions/shared/taskDocument';
import { getWorkOrderLabel } from '../../config/labels';
import { isTaskUnfinished } from '../../domain/taskListMembership';
import { selectCommentDraftText } from './drafts';
import { selectIsManager } from './session';
import { selectTask, selectTaskConflictCode } from './tasks';

/** The user's timer if it belongs to the task, or null. */
export function selectTaskTimer(state, taskId) {
    return state.timer?.taskId === taskId ? state.timer : null;
}

export function selectWorkOrderLabel(state, taskId) {
    const task = selectTask(state, taskId);
    return getWorkOrderLabel(task, state.workOrders.get(task?.workOrderId));
}

export function selectTaskTitle(state, taskId) {
    const task = selectTask(state, taskId);
    return task === undefined ? 'Deleted task' : getTaskTitle(task);
}

/** "WO-1042 · Replace drive-end bearing" */
export function selectTaskCaption(state, taskId) {
    return `${selectWorkOrderLabel(state, taskId)} · ${selectTaskTitle(state, taskId)}`;
}

/** Null when `userId` is null or the signed-in user. */
export function selectColleagueName(state, userId) {
    return userId === null || userId === state.profile.id
        ? null
        : (state.users.get(userId)?.displayName ?? 'a colleague');
}

/** `(state, assetId)`: the date of the newest downloaded history item, or undefined. */
export const selectLastServiceDate = createSelector(
    [(state, assetId) => state.assetHistory.getGroup('assetId', assetId)],
    (historyItems) =>
        historyItems
            .map((item) => item.date)
            .sort()
            .at(-1)
);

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

/** The work order must be open and known to the CMMS. A technician must also hold the task. */
export function selectCanAddToWorkOrder(state, taskId) {
    const task = selectTask(state, taskId);
    return (
        !task.isWorkOrderClosed &&
        state.workOrders.get(task.workOrderId)?.status === WorkOrderStatus.OPEN &&
        (selectIsManager(state) || selectTaskConflictCode(state, taskId) === null)
    );
}
