import { useCloseScreen } from '../../../hooks/useCloseScreen';
import TaskDetailView from './TaskDetailView';

const TaskDetailScreen = ({ route }) => {
    const closeScreen = useCloseScreen();
    return <TaskDetailView taskId={route.params.taskId} onClose={closeScreen} />;
};

export default TaskDetailScreen;
