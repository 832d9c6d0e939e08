// Tells the user, over any screen, that they lost a task or that an assignment was refused.
import { useSyncExternalStore } from 'react';

import NoticeCard from '../../../components/sync/NoticeCard';
import { getUserMessage } from '../../../config/userMessages';
import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSelector } from '../../../hooks/useSelector';
import { selectIsContentHidden } from '../../../store/selectors/lock';
import { selectEntryConflictCode } from '../../../store/selectors/sync';
import { selectNextNotices } from '../../../store/selectors/syncStatus';
import { selectTaskCaption } from '../../../store/selectors/taskDetail';
import { CONFLICT_DISPLAY } from './conflictText';
import { useAttentionNavigation } from './useAttentionNavigation';

/** A notice counts as seen only when the user dismisses it, so that it cannot go unnoticed. */
const TaskNotice = ({ notices }) => {
    const { conflictService } = useServices();
    const openAttentionItems = useAttentionNavigation();
    const [{ code }] = notices;
    const taskIds = notices.map((notice) => notice.id);
    const captions = useSelector((state) =>
        taskIds.map((taskId) => selectTaskCaption(state, taskId)).join('\n')
    );
    const hasWorkToReview = useSelector((state) =>
        taskIds.some((taskId) => selectEntryConflictCode(state, taskId) !== null)
    );
    const dismissAction = useAsyncAction(() => conflictService.markNoticesSeen(taskIds));

    const reviewWork = () => {
        dismissAction.runAction();
        openAttentionItems();
    };
    return (
        <NoticeCard
            title={CONFLICT_DISPLAY[code]?.label ?? getUserMessage({ code })}
            message={captions}
            actionLabel="Review your work"
            onAction={hasWorkToReview ? reviewWork : undefined}
            onDismiss={dismissAction.runAction}
        />
    );
};

const TaskNoticeHost = () => {
    const { appLifecycle } = useServices();
    const appState = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.getState);
    const isContentHidden = useSelector(selectIsContentHidden);
    const notices = useSelector(selectNextNotices);
    const isVisible = notices.length > 0 && appState === 'active' && !isContentHidden;
    return isVisible ? <TaskNotice notices={notices} /> : null;
};

export default TaskNoticeHost;
