// The status, asset, work order and problem report rows of Task detail.
import { useNavigation, useRoute } from '@react-navigation/native';

import { ListRow, ListSection } from '../../../components/common';
import TaskStatusIndicator from '../../../components/task/TaskStatusIndicator';
import { getWorkOrderLabel, STATUS_DISPLAY } from '../../../config/labels';
import { RouteName } from '../../../config/routeNames';
import { isTaskUnfinished } from '../../../domain/taskListMembership';
import { useSelector } from '../../../hooks/useSelector';
import { selectToday } from '../../../store/selectors/session';
import { formatDayMonth } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/labelFormat';
import { formatCount } from '../../../utils/numberFormat';
import { selectLastServiceDate } from '../asset/historySelectors';

const NOT_DOWNLOADED_TEXT = 'Not downloaded yet';

function describeAsset(asset, lastServiceDate, today) {
    if (asset === undefined) {
        return NOT_DOWNLOADED_TEXT;
    }
    const serviceText = lastServiceDate && `serviced ${formatDayMonth(lastServiceDate, today)}`;
    return joinDetails([asset.location || asset.code, serviceText]);
}

function selectUnfinishedTaskCount(state, workOrderId) {
    return state.tasks.getGroup('workOrderId', workOrderId).filter(isTaskUnfinished).length;
}

function describeWorkOrder(task, workOrder, unfinishedCount) {
    if (workOrder === undefined) {
        return task.isNewWorkOrder ? 'Gets its number once it is sent' : NOT_DOWNLOADED_TEXT;
    }
    const countText =
        unfinishedCount > 0 ? formatCount(unfinishedCount, 'open task') : 'no open tasks';
    return `${workOrder.number} · ${task.isWorkOrderClosed ? 'closed' : countText}`;
}

/** Without `onChangeStatus`, the status is read-only. */
const TaskFacts = ({ task, onChangeStatus }) => {
    const { assetId, workOrderId, status, problemReportId: reportId } = task;
    const navigation = useNavigation();
    const route = useRoute();
    const today = useSelector(selectToday);
    const asset = useSelector((state) => state.assets.get(assetId));
    const workOrder = useSelector((state) => state.workOrders.get(workOrderId));
    const unfinishedCount = useSelector(selectUnfinishedTaskCount, workOrderId);
    const lastServiceDate = useSelector(selectLastServiceDate, assetId);
    // In the detail pane of Work order view, the work order is already open.
    const canOpenWorkOrder = workOrder !== undefined && route.name !== RouteName.WORK_ORDER;
    const openWorkOrder = () => navigation.navigate(RouteName.WORK_ORDER, { workOrderId });
    // Without a title, these rows would read as part of the checklist above them.
    const title = task.checklist.length > 0 ? 'Details' : undefined;
    return (
        <ListSection title={title}>
            <ListRow
                icon="progress-wrench"
                title="Status"
                aria-label={`Status: ${STATUS_DISPLAY[status].label}`}
                trailing={<TaskStatusIndicator status={status} />}
                onPress={onChangeStatus}
            />
            <ListRow
                icon="engine-outline"
                title={asset?.name ?? 'Asset'}
                subtitle={describeAsset(asset, lastServiceDate, today)}
                onPress={() => navigation.navigate(RouteName.ASSET, { assetId })}
            />
            <ListRow
                icon="clipboard-text-outline"
                title={workOrder?.title || getWorkOrderLabel(task, workOrder)}
                subtitle={describeWorkOrder(task, workOrder, unfinishedCount)}
                onPress={canOpenWorkOrder ? openWorkOrder : undefined}
            />
            {reportId ? (
                <ListRow
                    icon="alert-outline"
                    title="Reported problem"
                    subtitle="The report and its photos"
                    onPress={() => navigation.navigate(RouteName.PROBLEM_REPORT, { reportId })}
                />
            ) : null}
        </ListSection>
    );
};

export default TaskFacts;
