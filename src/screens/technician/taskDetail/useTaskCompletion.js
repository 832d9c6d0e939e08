import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { dismissToast, displayToast } from '../../../components/common';
import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsCompactWindow } from '../../../hooks/useIsCompactWindow';
import { useSelector } from '../../../hooks/useSelector';
import { selectTaskTitle } from '../../../store/selectors/displayNames';
import { selectChecklistItems } from '../../../store/selectors/inspection';
import { selectHasCommentDraft } from '../../../store/selectors/taskDetail';
import { truncateText } from '../../../utils/labelFormat';

/** Keeps the step clear of the toast that explains the scroll. */
const STEP_SCROLL_MARGIN = 120;
const MAX_TOAST_TITLE_LENGTH = 40;

/**
 * Names the task, because the toast is still visible when the user opens the next one. In a compact
 * window, the title would make the toast too tall.
 */
function describeCompletion({ title, hasCommentDraft, isCompactWindow }) {
    const subject = isCompactWindow ? 'Task' : `“${truncateText(title, MAX_TOAST_TITLE_LENGTH)}”`;
    const message = `${subject} moved to Summary`;
    return hasCommentDraft ? `${message} with your draft comment` : message;
}

function selectIsStepAnswered(state, taskId, stepId) {
    return selectChecklistItems(state, taskId).some(
        ({ step, isAnswered }) => step.id === stepId && isAnswered
    );
}

/**
 * Completes the task. Without time it opens the dialog of `dialogProps`. If a checklist step is
 * open or invalid, it scrolls the view of `scrollRef` to that step, which `checklistProps` marks.
 */
export function useTaskCompletion(taskId, onCompleted) {
    const { taskService } = useServices();
    const title = useSelector(selectTaskTitle, taskId);
    const hasCommentDraft = useSelector(selectHasCommentDraft, taskId);
    const [isConfirming, setIsConfirming] = useState(false);
    const isMotionReduced = useReducedMotion();
    const isCompactWindow = useIsCompactWindow();
    const scrollRef = useRef(null);
    const highlightedStepRef = useRef(null);

    const undoAction = useAsyncAction(() => taskService.startTask(taskId));
    const { runAction, error } = useAsyncAction(
        async (options) => {
            setIsConfirming(false);
            try {
                await taskService.completeTask(taskId, options);
            } catch (completionError) {
                if (completionError.code !== ErrorCode.TIME_CONFIRMATION_REQUIRED) {
                    throw completionError;
                }
                setIsConfirming(true);
                return;
            }
            displayToast({
                message: describeCompletion({ title, hasCommentDraft, isCompactWindow }),
                actionLabel: 'Undo',
                onAction: undoAction.runAction,
            });
            onCompleted();
        },
        { repeatIntervalMs: 0 }
    );

    const highlightedStepId = error?.details?.stepId ?? null;
    // Each attempt has a new `error`, so each attempt scrolls.
    useEffect(() => {
        const scrollView = scrollRef.current;
        if (highlightedStepId !== null) {
            highlightedStepRef.current?.measureLayout(scrollView.getInnerViewRef(), (x, y) =>
                scrollView.scrollTo({
                    y: Math.max(0, y - STEP_SCROLL_MARGIN),
                    animated: !isMotionReduced,
                })
            );
        }
    }, [error, highlightedStepId, isMotionReduced]);

    const isStepAnswered = useSelector(selectIsStepAnswered, taskId, highlightedStepId);
    const isErrorResolved = error?.code === ErrorCode.REQUIRED_STEP_OPEN && isStepAnswered;
    useEffect(() => {
        if (isErrorResolved) {
            dismissToast();
        }
    }, [isErrorResolved]);

    return {
        completeTask: () => runAction(),
        scrollRef,
        checklistProps: { highlightedStepId, highlightedStepRef },
        dialogProps: {
            isVisible: isConfirming,
            onConfirm: () => runAction({ isConfirmedWithoutTime: true }),
            onCancel: () => setIsConfirming(false),
        },
    };
}
