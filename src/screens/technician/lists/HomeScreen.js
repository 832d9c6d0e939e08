// The Today tab: the day's metrics, then the user's pinned and current tasks.
import { FloatingButton } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { TaskListName } from '../../../domain/taskList';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useSelector } from '../../../hooks/useSelector';
import { selectIsManager } from '../../../store/selectors/session';
import HomeShortcuts from '../../manager/HomeShortcuts';
import TaskDraftRows from '../../manager/TaskDraftRows';
import NotificationPrompt from '../settings/NotificationPrompt';
import AttentionBanner from '../sync/AttentionBanner';
import DayOverview from './DayOverview';
import HomeEmptyView from './HomeEmptyView';
import ListDetailLayout from './ListDetailLayout';
import TaskListPane from './TaskListPane';

const HomeScreen = ({ navigation }) => {
    const isManager = useSelector(selectIsManager);
    // In a short window a floating button would cover the timer button of the first card.
    const isShortWindow = useIsShortWindow();

    const overview = (
        <>
            <DayOverview />
            <AttentionBanner />
            <NotificationPrompt />
            <TaskDraftRows />
            <HomeShortcuts hasNewTaskRow={isShortWindow} />
        </>
    );
    const newTaskButton = (
        <FloatingButton
            icon="plus"
            label="New task"
            onPress={() => navigation.navigate(RouteName.NEW_TASK)}
        />
    );

    return (
        <ListDetailLayout
            renderList={(selectionProps) => (
                <TaskListPane
                    listName={TaskListName.HOME}
                    overview={overview}
                    emptyView={<HomeEmptyView />}
                    floatingButton={isManager && !isShortWindow ? newTaskButton : null}
                    {...selectionProps}
                />
            )}
        />
    );
};

export default HomeScreen;
