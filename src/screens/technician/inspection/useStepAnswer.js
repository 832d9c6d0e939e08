import { StepType } from '@shiftwrench/functions/shared/constants';

import { displayToast } from '../../../components/common';
import { getUserMessage } from '../../../config/userMessages';
import { useServices } from '../../../context/ServicesContext';
import { getAnswerDraftId } from '../../../domain/checklistAnswer';
import { useAutosavedText } from '../../../hooks/useAutosavedText';
import { formatNumberInput } from '../../../utils/numberFormat';

/** Returns `saveAnswer(value)`. It ignores no tap: saving is idempotent, and the last tap must win. */
export function useSaveAnswer(taskId, step) {
    const { checklistService } = useServices();
    return (value) =>
        checklistService
            .saveAnswer({ taskId, step, value })
            .catch((error) => displayToast({ message: getUserMessage(error), tone: 'danger' }));
}

/** Returns the TextField props for a ChecklistItem that is answered by typing. */
export function useAnswerField(taskId, { step, answer }, isHighlighted) {
    const { checklistService } = useServices();
    const value = answer?.value ?? '';
    return useAutosavedText({
        draftId: getAnswerDraftId(taskId, step),
        draftScope: step.type === StepType.TEXT ? { taskId, commentField: 'text' } : { taskId },
        shouldValidate: isHighlighted,
        draftValues: { taskId, step },
        savedText: typeof value === 'number' ? formatNumberInput(value) : String(value),
        saveText: (text) => checklistService.saveAnswerText({ taskId, step, text }),
    });
}
