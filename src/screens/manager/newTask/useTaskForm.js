import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import { displayToast } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { useServices } from '../../../context/ServicesContext';
import { useScreenDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useDraft } from '../../../hooks/useDraft';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { selectToday } from '../../../store/selectors/session';
import { describeAssignment } from '../assignmentText';
import { buildDraftId } from './taskDrafts';

/** The result of useFormSubmission, with `values` and `dialogProps`. `params` are the route's. */
export function useTaskForm(params, initialValues) {
    const { refusedTaskId, problemReportId, workOrderId } = params;
    const navigation = useNavigation();
    const { store, assignmentService } = useServices();
    // The id is fixed for the form's lifetime, so a second press on Save cannot add a second task.
    const [taskId] = useState(() => refusedTaskId ?? generateUuid());
    const draftId = buildDraftId(params);
    const draft = useDraft(draftId, initialValues, { refusedTaskId, problemReportId, workOrderId });
    const { dialogProps, closeSavedForm } = useScreenDiscardGuard(draft);

    const submission = useFormSubmission(draft, async (values) => {
        const dueDate = values.dueDate ?? selectToday(store.getState());
        const input = { ...values, dueDate, draftId };
        if (refusedTaskId) {
            await assignmentService.correctTask(taskId, input);
        } else {
            await assignmentService.createTask({ ...input, taskId, problemReportId });
        }
        closeSavedForm();
        displayToast({
            message: describeAssignment(store.getState(), values.assigneeId),
            actionLabel: 'Open',
            onAction: () => navigation.navigate(RouteName.TASK_DETAIL, { taskId }),
        });
    });

    return { ...submission, values: draft.values, dialogProps };
}
