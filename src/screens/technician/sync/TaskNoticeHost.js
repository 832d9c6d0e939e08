// Tells the user, above any screen, that they lost a task or that an assignment was refused.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import NoticeBanner from '../../../components/sync/NoticeBanner';
import { RouteName } from '../../../config/routeNames';
import { getUserMessage } from '../../../config/userMessages';
import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsAppVisible } from '../../../hooks/useIsAppVisible';
import { useSelector, useShallowSelector } from '../../../hooks/useSelector';
import { selectTaskCaption } from '../../../store/selectors/displayNames';
import { selectEntryConflictCode } from '../../../store/selectors/sync';
import { selectNextNotices } from '../../../store/selectors/syncStatus';
import { formatCount } from '../../../utils/numberFormat';
import { CONFLICT_DISPLAY } from './conflictText';

const MAX_NAMED_TASK_COUNT = 3;

function selectTaskLines(state, taskIds) {
    const captions = taskIds
        .slice(0, MAX_NAMED_TASK_COUNT)
        .map((taskId) => selectTaskCaption(state, taskId));
    const unnamedCount = taskIds.length - captions.length;
    return unnamedCount > 0
        ? [...captions, `and ${formatCount(unnamedCount, 'more task')}`]
        : captions;
}

/** A notice counts as seen only when the user dismisses it, so that it cannot go unnoticed. */
const TaskNotice = ({ notices }) => {
    const navigation = useNavigation();
    const { conflictService } = useServices();
    const [{ code }] = notices;
    const taskIds = notices.map((notice) => notice.id);
    const lines = useShallowSelector(selectTaskLines, taskIds);
    const conflictTaskIds = useShallowSelector((state) =>
        taskIds.filter((taskId) => selectEntryConflictCode(state, taskId) !== null)
    );
    const dismissAction = useAsyncAction(() => conflictService.markNoticesSeen(taskIds));

    const { label, pluralLabel } = CONFLICT_DISPLAY[code] ?? {};
    const title = notices.length > 1 ? pluralLabel : label;

    const reviewWork = () => {
        dismissAction.runAction();
        if (conflictTaskIds.length === 1) {
            navigation.navigate(RouteName.CONFLICT_REVIEW, { taskId: conflictTaskIds[0] });
        } else {
            navigation.navigate(RouteName.SYNC_STATUS);
        }
    };
    return (
        <NoticeBanner
            title={title ?? getUserMessage({ code })}
            lines={lines}
            actionLabel="Review your changes"
            onAction={conflictTaskIds.length > 0 ? reviewWork : undefined}
            onDismiss={dismissAction.runAction}
        />
    );
};

/** A visible notice takes the top safe area and moves `children` down, so that it covers nothing. */
const TaskNoticeHost = ({ children }) => {
    const insets = useSafeAreaInsets();
    const isAppVisible = useIsAppVisible();
    const notices = useSelector(selectNextNotices);
    const isVisible = notices.length > 0 && isAppVisible;
    return (
        <View style={styles.fill}>
            {isVisible ? <TaskNotice notices={notices} /> : null}
            <SafeAreaInsetsContext.Provider value={isVisible ? { ...insets, top: 0 } : insets}>
                {children}
            </SafeAreaInsetsContext.Provider>
        </View>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
});

export default TaskNoticeHost;
