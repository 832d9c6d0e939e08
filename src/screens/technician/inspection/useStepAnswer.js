import { useServices } from '../../../context/ServicesContext';
import { getAnswerDraftId } from '../../../domain/checklistAnswer';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAutosavedText } from '../../../hooks/useAutosavedText';
import { formatNumberInput } from '../../../utils/numberFormat';

/** Returns `saveAnswer(value)`, for a step that is answered with a tap. */
export function useSaveAnswer(taskId, step) {
    const { checklistService } = useServices();
    return useAsyncAction((value) => checklistService.saveAnswer({ taskId, step, value }), {
        repeatIntervalMs: 0,
    }).runAction;
}

/** Returns the TextField props for a ChecklistItem that is answered by typing. */
export function useAnswerField(taskId, { step, answer }) {
    const { checklistService } = useServices();
    const value = answer?.value ?? '';
    return useAutosavedText({
        draftId: getAnswerDraftId(taskId, step),
        draftValues: { taskId, step },
        savedText: typeof value === 'number' ? formatNumberInput(value) : String(value),
        saveText: (text) => checklistService.saveAnswerText({ taskId, step, text }),
    });
}
