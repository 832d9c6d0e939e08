import { Collection } from '@shiftwrench/functions/shared/constants';
import { useState } from 'react';

import { ListRow, ListSection } from '../../../components/common';
import { useSelector } from '../../../hooks/useSelector';
import {
    selectIsDownloadComplete,
    selectUnfinishedAssetTasks,
} from '../../../store/selectors/catalog';
import { formatNumber } from '../../../utils/numberFormat';
import TaskListRow from './TaskListRow';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_INCREMENT = 20;

const OpenTasksSection = ({ assetId, excludedTaskId, title = 'Open tasks' }) => {
    const assetTasks = useSelector(selectUnfinishedAssetTasks, assetId);
    const hasAllTasks = useSelector(selectIsDownloadComplete, Collection.TASKS);
    const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
    const tasks = assetTasks.filter((task) => task.id !== excludedTaskId);
    const hasTasks = tasks.length > 0;
    return (
        <ListSection title={hasTasks ? `${title} · ${formatNumber(tasks.length)}` : title}>
            {tasks.slice(0, rowCount).map((task) => (
                <TaskListRow key={task.id} taskId={task.id} />
            ))}
            {tasks.length > rowCount ? (
                <ListRow
                    title="Show more tasks"
                    tone="accent"
                    hasChevron={false}
                    onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
                />
            ) : null}
            {hasAllTasks && !hasTasks ? (
                <ListRow icon="check-circle-outline" iconTone="success" title="No open tasks" />
            ) : null}
            {hasAllTasks ? null : (
                <ListRow
                    icon="cloud-download-outline"
                    title="Tasks are still downloading"
                    subtitle="More may appear here."
                />
            )}
        </ListSection>
    );
};

export default OpenTasksSection;
