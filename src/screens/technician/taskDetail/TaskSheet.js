import AssignTaskSheet from '../../manager/AssignTaskSheet';
import CommentSheet from '../comments/CommentSheet';
import TimeEntrySheet from '../time/TimeEntrySheet';
import HoldSheet from './HoldSheet';
import StatusSheet from './StatusSheet';
import { TaskSheetName } from './taskSheetNames';

/** The open sheet of Task detail. `sheetName` is a TaskSheetName, or null for none. */
const TaskSheet = ({ task, sheetName, onChangeSheet, onComplete, onReleased }) => {
    const closeSheet = () => onChangeSheet(null);
    switch (sheetName) {
        case TaskSheetName.STATUS:
            return (
                <StatusSheet
                    task={task}
                    onHold={() => onChangeSheet(TaskSheetName.HOLD)}
                    onComplete={onComplete}
                    onClose={closeSheet}
                />
            );
        case TaskSheetName.HOLD:
        case TaskSheetName.RELEASE:
            return (
                <HoldSheet
                    task={task}
                    isReleaseOnly={sheetName === TaskSheetName.RELEASE}
                    onReleased={onReleased}
                    onClose={closeSheet}
                />
            );
        case TaskSheetName.TIME:
            return <TimeEntrySheet taskId={task.id} onClose={closeSheet} />;
        case TaskSheetName.COMMENT:
            return <CommentSheet taskId={task.id} onClose={closeSheet} />;
        case TaskSheetName.ASSIGN:
            return <AssignTaskSheet taskId={task.id} onClose={closeSheet} />;
        default:
            return null;
    }
};

export default TaskSheet;
