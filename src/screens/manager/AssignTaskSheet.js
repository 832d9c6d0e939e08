// A manager assigns a task, reassigns it or returns it to the queue.
import { useState } from 'react';

import { ActionButton, displayToast, InlineBanner } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { isTaskInProgress } from '../../domain/workload';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSelector } from '../../hooks/useSelector';
import { selectColleagueName, selectTaskCaption } from '../../store/selectors/displayNames';
import { selectTask } from '../../store/selectors/tasks';
import AssigneeSheet from './AssigneeSheet';
import { describeAssignment } from './assignmentText';

function selectActionLabel(state, selectedId) {
    if (selectedId === undefined) {
        return 'Choose a person';
    }
    return selectedId === null
        ? 'Return to the queue'
        : `Assign to ${selectColleagueName(state, selectedId) ?? 'me'}`;
}

/** Null for a task that is queued or gone. */
function selectAssigneeText(state, taskId) {
    const task = selectTask(state, taskId);
    if (!task?.assigneeId) {
        return null;
    }
    const name = selectColleagueName(state, task.assigneeId) ?? 'you';
    return isTaskInProgress(task) ? `In progress with ${name}` : `Assigned to ${name}`;
}

const AssignTaskSheet = ({ taskId, onClose }) => {
    const { store, assignmentService } = useServices();
    const assigneeId = useSelector((state) => selectTask(state, taskId)?.assigneeId);
    const caption = useSelector(selectTaskCaption, taskId);
    const assigneeText = useSelector(selectAssigneeText, taskId);
    const [selection, setSelection] = useState({});
    // A user id, null for the queue, or undefined until the manager has chosen. If a sync changes
    // the assignee, the manager must choose again, and so cannot override a claim unknowingly.
    const selectedId = selection.previousAssigneeId === assigneeId ? selection.id : undefined;
    const actionLabel = useSelector(selectActionLabel, selectedId);
    const {
        runAction: assignTask,
        errorMessage,
        clearError,
    } = useAsyncAction(
        async () => {
            await assignmentService.assignTask(taskId, selectedId);
            onClose();
            displayToast({ message: describeAssignment(store.getState(), selectedId) });
        },
        { isErrorInline: true }
    );

    function changeSelection(id) {
        clearError();
        setSelection({ id, previousAssigneeId: assigneeId });
    }

    const footer = (
        <>
            {errorMessage ? <InlineBanner tone="danger" message={errorMessage} /> : null}
            <ActionButton
                label={actionLabel}
                isDisabled={selectedId === undefined}
                onPress={assignTask}
            />
        </>
    );
    return (
        <AssigneeSheet
            title={assigneeId ? 'Reassign' : 'Assign'}
            subtitle={[caption, assigneeText].filter(Boolean).join('\n')}
            queueLabel={assigneeId ? 'Return to the queue' : null}
            excludedUserId={assigneeId}
            selectedId={selectedId}
            footer={footer}
            onSelect={changeSelection}
            onClose={onClose}
        />
    );
};

export default AssignTaskSheet;
