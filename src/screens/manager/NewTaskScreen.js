// The one form that creates a task: a manager's new task, anyone's addition to a work order, the
// conversion of a problem report, and the correction of a task that the server refused.
import { useState } from 'react';

import { ActionButton, EmptyView, ScreenContainer, ScreenHeader } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useSelector } from '../../hooks/useSelector';
import { selectIsManager } from '../../store/selectors/session';
import { selectInitialValues } from './newTask/initialValues';
import TaskForm from './newTask/TaskForm';

function getTitle({ refusedTaskId, workOrderId }, isManager) {
    if (refusedTaskId) {
        return 'Correct task';
    }
    return isManager && !workOrderId ? 'New task' : 'Add task';
}

const NewTaskScreen = ({ route }) => {
    const closeScreen = useCloseScreen();
    const { params = {} } = route;
    const { store } = useServices();
    const isManager = useSelector(selectIsManager);
    // Read once, so that a sync cannot replace the form while the user types.
    const [initialValues] = useState(() => selectInitialValues(store.getState(), params));
    const header = <ScreenHeader title={getTitle(params, isManager)} onClose={closeScreen} />;

    if (initialValues === null) {
        const message = params.refusedTaskId
            ? 'This task has already been sent again or discarded.'
            : 'The report for this task no longer exists.';
        return (
            <ScreenContainer header={header}>
                <EmptyView
                    icon="clipboard-remove-outline"
                    variant="unavailable"
                    title={params.refusedTaskId ? 'Nothing to correct' : 'Report not found'}
                    message={message}
                >
                    <ActionButton label="Go back" variant="secondary" onPress={closeScreen} />
                </EmptyView>
            </ScreenContainer>
        );
    }
    return <TaskForm header={header} params={params} initialValues={initialValues} />;
};

export default NewTaskScreen;
