import { useNavigation } from '@react-navigation/native';

import { InlineBanner } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSelector } from '../../../hooks/useSelector';
import { selectTaskSyncState } from '../../../store/selectors/sync';
import { selectHasDurationQuestion } from '../../../store/selectors/taskDetail';
import { SyncState } from '../../../store/selectors/tasks';
import ColleagueWorkBanner from './ColleagueWorkBanner';
import HoldNoteBanner from './HoldNoteBanner';
import TaskStateBanner from './TaskStateBanner';

const TaskBanners = ({ task }) => {
    const navigation = useNavigation();
    const { timerService } = useServices();
    const syncState = useSelector(selectTaskSyncState, task.id);
    const hasDurationQuestion = useSelector(selectHasDurationQuestion, task.id);
    const askAction = useAsyncAction(() => timerService.askDurationQuestions(task.id));
    const hasHoldNote = task.holdReason !== null || task.holdNote !== '';
    return (
        <>
            <TaskStateBanner task={task} />
            {syncState === SyncState.ERROR ? (
                <InlineBanner
                    tone="danger"
                    title="A change to this task was refused"
                    message="It is still saved on this device."
                    actionLabel="See why"
                    onAction={() => navigation.navigate(RouteName.SYNC_STATUS)}
                />
            ) : null}
            {hasDurationQuestion ? (
                <InlineBanner
                    tone="warning"
                    icon="timer-alert-outline"
                    title="Some time is not logged yet"
                    message="A timer on this task needs its real duration."
                    actionLabel="Enter the time"
                    onAction={askAction.runAction}
                />
            ) : null}
            {hasHoldNote ? <HoldNoteBanner task={task} /> : <ColleagueWorkBanner task={task} />}
        </>
    );
};

export default TaskBanners;
