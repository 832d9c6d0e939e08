// The rows on Home that reopen a task form that was unsaved when the app was killed.
import { useNavigation } from '@react-navigation/native';
import { getTaskTitle } from '@shiftwrench/functions/shared/taskDocument';

import { ListRow, ListSection } from '../../components/common';
import { RouteName } from '../../config/routeNames';
import { useShallowSelector } from '../../hooks/useSelector';
import { parseDraftId, selectTaskDrafts } from './newTask/taskDrafts';

const TaskDraftRows = () => {
    const navigation = useNavigation();
    const drafts = useShallowSelector(selectTaskDrafts);
    if (drafts.length === 0) {
        return null;
    }
    return (
        <ListSection>
            {drafts.map(({ id, values }) => (
                <ListRow
                    key={id}
                    icon="pencil-outline"
                    title={getTaskTitle(values) || 'No description yet'}
                    titleLineCount={2}
                    subtitle="Task not saved yet"
                    onPress={() => navigation.navigate(RouteName.NEW_TASK, parseDraftId(id))}
                />
            ))}
        </ListSection>
    );
};

export default TaskDraftRows;
