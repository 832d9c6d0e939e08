import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { useSelector } from '../../../hooks/useSelector';
import { selectTaskTitle, selectWorkOrderLabel } from '../../../store/selectors/displayNames';
import { selectEntryConflictCode } from '../../../store/selectors/sync';

/** A task with the `detail` of its upload. It opens the task, or the review of its conflict. */
const UploadRow = ({ taskId, detail, ...rowProps }) => {
    const navigation = useNavigation();
    const title = useSelector(selectTaskTitle, taskId);
    const workOrderLabel = useSelector(selectWorkOrderLabel, taskId);
    const conflictCode = useSelector(selectEntryConflictCode, taskId);
    const routeName = conflictCode === null ? RouteName.TASK_DETAIL : RouteName.CONFLICT_REVIEW;
    return (
        <ListRow
            title={title}
            titleLineCount={2}
            subtitle={`${workOrderLabel} · ${detail}`}
            onPress={() => navigation.navigate(routeName, { taskId })}
            {...rowProps}
        />
    );
};

export default UploadRow;
