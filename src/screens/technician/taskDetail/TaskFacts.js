// The status, asset, work order and problem report rows of Task detail.
import { useNavigation, useRoute } from '@react-navigation/native';

import { ListRow, ListSection } from '../../../components/common';
import TaskStatusIndicator from '../../../components/task/TaskStatusIndicator';
import { getWorkOrderLabel, STATUS_DISPLAY } from '../../../config/labels';
import { RouteName } from '../../../config/routeNames';
import { useSelector } from '../../../hooks/useSelector';
import { selectAssetHistory } from '../../../store/selectors/catalog';
import { selectToday } from '../../../store/selectors/session';
import { formatDayMonth } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/labelFormat';
import { formatCount } from '../../../utils/numberFormat';

const NOT_DOWNLOADED_TEXT = 'Not downloaded yet';

function describeAsset(asset, lastServiceDate, today) {
    if (asset === undefined) {
        return NOT_DOWNLOADED_TEXT;
    }
    const serviceText = lastServiceDate && `serviced ${formatDayMonth(lastServiceDate, today)}`;
    return joinDetails([asset.location || asset.code, serviceText]);
}

function describeWorkOrder(task, workOrder, openTaskCount) {
    if (workOrder === undefined) {
        return task.isNewWorkOrder ? 'Gets its number once it is sent' : NOT_DOWNLOADED_TEXT;
    }
    const countText = openTaskCount > 0 ? formatCount(openTaskCount, 'open task') : 'no open tasks';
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
    const openTaskCount = useSelector(
        (state) => state.tasks.getGroup('workOrderId', workOrderId).length
    );
    const lastServiceDate = useSelector(selectAssetHistory, assetId)[0]?.date;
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
                subtitle={describeWorkOrder(task, workOrder, openTaskCount)}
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
