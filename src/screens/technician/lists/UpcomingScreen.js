// The Upcoming tab: the user's tasks that are due after today.
import { ActionButton, EmptyView } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { TaskListName } from '../../../domain/taskList';
import ListDetailLayout from './ListDetailLayout';
import TaskListPane from './TaskListPane';

const UpcomingScreen = ({ navigation }) => {
    const emptyView = (
        <EmptyView
            icon="calendar-blank-outline"
            title="Nothing coming up"
            message="None of your tasks is due after today. You can take one from the queue."
        >
            <ActionButton label="Open queue" onPress={() => navigation.navigate(RouteName.QUEUE)} />
        </EmptyView>
    );

    return (
        <ListDetailLayout
            renderList={(selectionProps) => (
                <TaskListPane
                    listName={TaskListName.UPCOMING}
                    emptyView={emptyView}
                    {...selectionProps}
                />
            )}
        />
    );
};

export default UpcomingScreen;
