import { TaskStatus } from '@shiftwrench/functions/shared/constants';
import { useMemo } from 'react';

import { BottomSheet, RadioRow } from '../../../components/common';
import SearchableList from '../../../components/form/SearchableList';
import { getWorkOrderLabel } from '../../../config/labels';
import { buildTaskRow } from '../../../domain/taskListRow';
import { sortRowsByUrgency } from '../../../domain/taskListSort';
import { useSelector, useShallowSelector } from '../../../hooks/useSelector';
import { selectToday } from '../../../store/selectors/session';
import { selectReapplyTargets } from '../../../store/selectors/syncStatus';
import { joinDetails } from '../../../utils/labelFormat';
import NoTargetSheet from './NoTargetSheet';

const NOTE_BY_STATUS = {
    [TaskStatus.QUEUED]: 'Take it back from the queue',
    [TaskStatus.COMPLETED]: 'Completed',
};

function getSearchFields({ task, workOrder, asset }) {
    return [task.description, getWorkOrderLabel(task, workOrder), asset?.name ?? ''];
}

function describeTarget({ task, workOrder, asset }) {
    return joinDetails([
        getWorkOrderLabel(task, workOrder),
        asset?.name,
        NOTE_BY_STATUS[task.status],
    ]);
}

/** Lists the tasks that can take the entries of `taskId`. */
const TargetTaskSheet = ({ taskId, targetTaskId, onSelect, onClose }) => {
    const tasks = useShallowSelector(selectReapplyTargets, taskId);
    const workOrders = useSelector((state) => state.workOrders);
    const assets = useSelector((state) => state.assets);
    const today = useSelector(selectToday);
    const rows = useMemo(() => {
        const buildRow = (task) =>
            buildTaskRow({
                task,
                workOrder: workOrders.get(task.workOrderId),
                asset: assets.get(task.assetId),
                loggedMinutes: 0,
            });
        return sortRowsByUrgency(tasks.map(buildRow), today);
    }, [assets, tasks, today, workOrders]);

    const renderRow = (row, position) => (
        <RadioRow
            title={row.title}
            titleLineCount={2}
            subtitle={describeTarget(row)}
            isChecked={row.id === targetTaskId}
            onPress={() => onSelect(row.id)}
            {...position}
        />
    );
    if (rows.length === 0) {
        return <NoTargetSheet onClose={onClose} />;
    }
    return (
        <BottomSheet title="Re-apply to" isScrollable={false} onClose={onClose}>
            <SearchableList
                items={rows}
                placeholder="Task, work order or asset"
                getSearchFields={getSearchFields}
                renderRow={renderRow}
            />
        </BottomSheet>
    );
};

export default TargetTaskSheet;
