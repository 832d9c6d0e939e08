// A manager assigns a task, reassigns it or returns it to the queue.
import { useState } from 'react';

import { ActionButton, displayToast, InlineBanner } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { isTaskInProgress } from '../../domain/workload';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSelector } from '../../hooks/useSelector';
import { selectColleagueName, selectTaskCaption } from '../../store/selectors/taskDetail';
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

/** The name of the colleague who has the task in progress, or null. */
function selectWorkingColleagueName(state, taskId) {
    const task = selectTask(state, taskId);
    return task && isTaskInProgress(task) ? selectColleagueName(state, task.assigneeId) : null;
}

const AssignTaskSheet = ({ taskId, onClose }) => {
    const { store, assignmentService } = useServices();
    const assigneeId = useSelector((state) => selectTask(state, taskId)?.assigneeId);
    const caption = useSelector(selectTaskCaption, taskId);
    const workingColleagueName = useSelector(selectWorkingColleagueName, taskId);
    // A user id, null for the queue, or undefined until the manager has chosen.
    const [selectedId, setSelectedId] = useState(undefined);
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
        setSelectedId(id);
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
    const workingText = workingColleagueName && `In progress with ${workingColleagueName}`;
    return (
        <AssigneeSheet
            title={assigneeId ? 'Reassign' : 'Assign'}
            subtitle={[caption, workingText].filter(Boolean).join('\n')}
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
