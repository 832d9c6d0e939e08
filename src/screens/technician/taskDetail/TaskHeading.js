import { getTaskTitle } from '@shiftwrench/functions/shared/taskDocument';
import { View } from 'react-native';

import { AppText } from '../../../components/common';
import PriorityBadge from '../../../components/task/PriorityBadge';
import SyncStateBadge from '../../../components/task/SyncStateBadge';
import { isTaskOverdue, isTaskUnfinished } from '../../../domain/taskListMembership';
import { useSelector } from '../../../hooks/useSelector';
import { selectToday } from '../../../store/selectors/session';
import { selectTaskSyncState } from '../../../store/selectors/sync';
import { useStyles } from '../../../theme';
import { formatDueDate } from '../../../utils/dateFormat';

/** `actions` stand beside the badges when the view has no header. */
const TaskHeading = ({ task, actions }) => {
    const styles = useStyles(createStyles);
    const today = useSelector(selectToday);
    const syncState = useSelector(selectTaskSyncState, task.id);
    const instructions = task.description.split('\n').slice(1).join('\n').trim();
    const dueTextProps = isTaskOverdue(task, today)
        ? { variant: 'label', tone: 'danger' }
        : { variant: 'secondary' };
    return (
        <View style={styles.heading}>
            <View style={styles.topRow}>
                <View style={styles.badges}>
                    <PriorityBadge priority={task.priority} />
                    <SyncStateBadge syncState={syncState} />
                    {isTaskUnfinished(task) ? (
                        <AppText {...dueTextProps}>{formatDueDate(task.dueDate, today)}</AppText>
                    ) : null}
                </View>
                {actions ? <View style={styles.actions}>{actions}</View> : null}
            </View>
            <AppText variant="heading">{getTaskTitle(task)}</AppText>
            {instructions ? (
                <AppText tone="secondary" selectable>
                    {instructions}
                </AppText>
            ) : null}
        </View>
    );
};

const createStyles = ({ spacing }) => ({
    heading: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
    topRow: { zIndex: 1, flexDirection: 'row', alignItems: 'center' },
    badges: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: spacing.sm,
    },
    actions: { flexDirection: 'row', marginVertical: -spacing.md, marginRight: -spacing.lg },
});

export default TaskHeading;
