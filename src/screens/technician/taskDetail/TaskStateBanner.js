// Says why a task is read-only, or what happens to it next.
import { useNavigation } from '@react-navigation/native';
import { TaskStatus } from '@shiftwrench/functions/shared/constants';

import { InlineBanner } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { getUserMessage } from '../../../config/userMessages';
import { useSelector } from '../../../hooks/useSelector';
import { selectColleagueName } from '../../../store/selectors/displayNames';
import { selectToday } from '../../../store/selectors/session';
import { selectEntryConflictCode } from '../../../store/selectors/sync';
import { selectHasVisibleNotice } from '../../../store/selectors/syncStatus';
import {
    selectIsReleasePending,
    selectIsTaskLocked,
    selectTaskConflictCode,
} from '../../../store/selectors/tasks';
import { formatTimestamp } from '../../../utils/dateFormat';

const TaskStateBanner = ({ task }) => {
    const navigation = useNavigation();
    const today = useSelector(selectToday);
    const taskConflictCode = useSelector(selectTaskConflictCode, task.id);
    const entryConflictCode = useSelector(selectEntryConflictCode, task.id);
    const isLocked = useSelector(selectIsTaskLocked, task.id);
    const isReleasePending = useSelector(selectIsReleasePending, task.id);
    const colleagueName = useSelector(selectColleagueName, task.assigneeId);
    const hasVisibleNotice = useSelector(selectHasVisibleNotice, task.id);
    const appendTime = (label, time) =>
        time ? `${label} · ${formatTimestamp(time, today)}` : label;

    // The notice above the screen states the same cause until it is dismissed.
    if (hasVisibleNotice) {
        return null;
    }
    if (entryConflictCode !== null) {
        return (
            <InlineBanner
                tone="danger"
                title={getUserMessage({ code: entryConflictCode })}
                message="The work you recorded is kept. Choose what happens to it."
                actionLabel="Review your changes"
                onAction={() => navigation.navigate(RouteName.CONFLICT_REVIEW, { taskId: task.id })}
            />
        );
    }
    if (isLocked) {
        return (
            <InlineBanner
                icon="cloud-upload-outline"
                title="Upload in progress"
                message="The task cannot change until the maintenance system answers. The app checks again at each sync."
            />
        );
    }
    if (task.status === TaskStatus.UPLOADED) {
        return (
            <InlineBanner
                tone="success"
                icon="cloud-check-outline"
                title={appendTime('Uploaded', task.uploadedAt)}
                message="The maintenance system has this work. It can no longer be changed here."
            />
        );
    }
    if (task.isDeleted || task.isWorkOrderClosed) {
        return (
            <InlineBanner
                tone="warning"
                icon="lock-outline"
                title={getUserMessage({ code: taskConflictCode })}
                message="No more work can be recorded on it."
            />
        );
    }
    if (colleagueName !== null) {
        return (
            <InlineBanner
                icon="account-outline"
                title={`Assigned to ${colleagueName}`}
                message="Only they can record work on this task."
            />
        );
    }
    if (task.status === TaskStatus.COMPLETED) {
        return (
            <InlineBanner
                tone="success"
                title={appendTime('Completed', task.completedAt)}
                message="You can edit everything until you upload it from Summary."
            />
        );
    }
    if (isReleasePending && task.status === TaskStatus.QUEUED) {
        return (
            <InlineBanner
                icon="tray-full"
                title="Going back to the queue"
                message="Colleagues can take this task once your changes are sent."
            />
        );
    }
    return null;
};

export default TaskStateBanner;
