import { useSelector } from '../../../hooks/useSelector';
import { selectEntryConflictCode } from '../../../store/selectors/sync';
import UploadRow from '../summary/UploadRow';
import { CONFLICT_DISPLAY } from './conflictText';

const ConflictRow = ({ taskId }) => {
    const conflictCode = useSelector(selectEntryConflictCode, taskId);
    if (conflictCode === null) {
        return null;
    }
    const detail = `${CONFLICT_DISPLAY[conflictCode].label}\nYour work is kept.`;
    return <UploadRow taskId={taskId} detail={detail} icon="alert-circle" iconTone="danger" />;
};

export default ConflictRow;
