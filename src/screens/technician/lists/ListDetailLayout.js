import { useCallback } from 'react';

import { RouteName } from '../../../config/routeNames';
import TaskDetailView from '../taskDetail/TaskDetailView';
import TwoPaneLayout from './TwoPaneLayout';
import { useDetailPane } from './useDetailPane';

const EMPTY_DETAIL_PROPS = {
    icon: 'clipboard-text-outline',
    title: 'No task selected',
    message: 'Choose a task from the list to see it here.',
};

/**
 * The TwoPaneLayout of a list of tasks. It calls `renderList({ selectedTaskId, openTask })`.
 * `isEmbedded` is false outside a tab: each pane then has its own header.
 */
const ListDetailLayout = ({ renderList, isEmbedded = true }) => {
    const { detailParams, openDetail, closeDetail } = useDetailPane();
    const selectedTaskId = detailParams?.taskId ?? null;
    const openTask = useCallback(
        (taskId) => openDetail(RouteName.TASK_DETAIL, { taskId }),
        [openDetail]
    );

    const detail = selectedTaskId && (
        <TaskDetailView
            key={selectedTaskId}
            taskId={selectedTaskId}
            isEmbedded={isEmbedded}
            onClose={closeDetail}
        />
    );
    return (
        <TwoPaneLayout
            detail={detail}
            emptyDetailProps={EMPTY_DETAIL_PROPS}
            isEmbedded={isEmbedded}
            onCloseDetail={closeDetail}
        >
            {renderList({ selectedTaskId, openTask })}
        </TwoPaneLayout>
    );
};

export default ListDetailLayout;
