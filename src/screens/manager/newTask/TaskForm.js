import { useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ActionButton, InlineBanner, ScreenContainer } from '../../../components/common';
import { DateField } from '../../../components/form';
import DiscardDialog from '../../../components/form/DiscardDialog';
import DescriptionAndPriorityFields from '../../../components/task/DescriptionAndPriorityFields';
import { useSelector } from '../../../hooks/useSelector';
import { selectIsOnline, selectToday } from '../../../store/selectors/session';
import { selectCanAddWorkOrderTask } from '../../../store/selectors/workOrders';
import AssetField from '../../technician/asset/AssetField';
import ConnectionNote from '../../technician/workOrder/ConnectionNote';
import AssigneeField from './AssigneeField';
import TaskSourceBanner from './TaskSourceBanner';
import { useTaskForm } from './useTaskForm';
import WorkOrderField from './WorkOrderField';

/** `params` are the parameters of the NewTask route. */
const TaskForm = ({ header, params, initialValues }) => {
    const form = useTaskForm(params, initialValues);
    const { values, updateValues, getFieldError, invalidField, formError } = form;
    const today = useSelector(selectToday);
    const isOnline = useSelector(selectIsOnline);
    // If the route's work order stops accepting tasks, the typed task can go to another one.
    const canAddTask = useSelector(selectCanAddWorkOrderTask, params.workOrderId);
    const isWorkOrderFixed =
        canAddTask && values.workOrderId === params.workOrderId && !values.isNewWorkOrder;
    const isConnectionNeeded = !values.isNewWorkOrder && !isOnline;
    const isMotionReduced = useReducedMotion();
    const scrollRef = useRef(null);

    // On a small screen, the field with the error may be out of view.
    useEffect(() => {
        if (invalidField === 'assigneeId') {
            scrollRef.current.scrollToEnd({ animated: !isMotionReduced });
        } else if (invalidField === 'assetId' || invalidField === 'workOrderId') {
            scrollRef.current.scrollTo({ y: 0, animated: !isMotionReduced });
        }
    }, [invalidField, isMotionReduced]);

    const footer = (
        <>
            {formError ? <InlineBanner tone="danger" message={formError} /> : null}
            {isConnectionNeeded ? <ConnectionNote /> : null}
            <ActionButton
                label="Save task"
                isDisabled={isConnectionNeeded}
                onPress={form.submitForm}
            />
        </>
    );
    return (
        <ScreenContainer header={header} footer={footer} scrollRef={scrollRef}>
            <TaskSourceBanner
                refusedTaskId={params.refusedTaskId}
                problemReportId={params.problemReportId}
            />
            <AssetField
                assetId={values.assetId}
                error={getFieldError('assetId')}
                onChange={(assetId) => updateValues({ assetId })}
            />
            <WorkOrderField
                values={values}
                isFixed={isWorkOrderFixed}
                error={getFieldError('workOrderId')}
                onChange={updateValues}
            />
            <DescriptionAndPriorityFields
                label="Description"
                placeholder="What needs doing? The first line is the title."
                values={values}
                error={getFieldError('description')}
                onChange={updateValues}
            />
            <DateField
                label="Due date"
                value={values.dueDate ?? today}
                minimumDate={today}
                error={getFieldError('dueDate')}
                onChange={(dueDate) => updateValues({ dueDate })}
            />
            <AssigneeField
                assigneeId={values.assigneeId}
                error={getFieldError('assigneeId')}
                onChange={(assigneeId) => updateValues({ assigneeId })}
            />
            <DiscardDialog {...form.dialogProps} />
        </ScreenContainer>
    );
};

export default TaskForm;
