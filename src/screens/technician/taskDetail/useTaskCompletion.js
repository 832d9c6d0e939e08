import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { displayToast } from '../../../components/common';
import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSelector } from '../../../hooks/useSelector';
import { selectHasCommentDraft } from '../../../store/selectors/taskDetail';

/** Keeps the step clear of the toast that explains the scroll. */
const STEP_SCROLL_MARGIN = 120;

/**
 * Completes the task. Without time it opens the dialog of `dialogProps`. If a checklist step is
 * open or invalid, it scrolls the view of `scrollRef` to that step, which `checklistProps` marks.
 */
export function useTaskCompletion(taskId, onCompleted) {
    const { taskService } = useServices();
    const hasCommentDraft = useSelector(selectHasCommentDraft, taskId);
    const [isConfirming, setIsConfirming] = useState(false);
    const isMotionReduced = useReducedMotion();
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
                message: hasCommentDraft
                    ? 'Completed. Your draft comment was added.'
                    : 'Completed and moved to Summary',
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
