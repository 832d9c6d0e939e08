import { useMemo } from 'react';

import { displayToast } from '../../../components/common';
import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useClaimTask } from './useClaimTask';

/**
 * Returns the actions that all cards of a list share. Claiming, pinning and starting a timer each
 * move the card, so the second tap of a double tap lands on another task. Sharing one action, and
 * with it one repeat interval, ignores that tap.
 */
export function useCardActions({ openTask, openAssignSheet }) {
    const { taskService } = useServices();

    const claimTask = useClaimTask(openTask);
    const { runAction: setPinned } = useAsyncAction(async (taskId, isPinned) => {
        await taskService.setPinned(taskId, isPinned);
        if (isPinned) {
            displayToast({ message: 'Pinned to the top of Today' });
        }
    });
    const { runAction: runTimerAction } = useAsyncAction((toggleTimer) => toggleTimer());

    return useMemo(
        () => ({ openTask, openAssignSheet, claimTask, setPinned, runTimerAction }),
        [openTask, openAssignSheet, claimTask, setPinned, runTimerAction]
    );
}
