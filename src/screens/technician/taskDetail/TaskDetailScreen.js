import TaskDetailView from './TaskDetailView';

const TaskDetailScreen = ({ navigation, route }) => {
    // A second tap during the exit transition must not also close the screen underneath.
    const closeScreen = () => navigation.isFocused() && navigation.goBack();
    return <TaskDetailView taskId={route.params.taskId} onClose={closeScreen} />;
};

export default TaskDetailScreen;
