import { ListRow } from '../../../components/common';
import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSelector } from '../../../hooks/useSelector';
import { selectTaskCaption } from '../../../store/selectors/displayNames';

const DurationQuestionRow = ({ question }) => {
    const { timerService } = useServices();
    const caption = useSelector(selectTaskCaption, question.taskId);
    const reopenAction = useAsyncAction(() => timerService.reopenDurationQuestion(question.id));
    return (
        <ListRow
            icon="timer-alert-outline"
            iconTone="warning"
            title="Confirm how long you worked"
            subtitle={caption}
            onPress={reopenAction.runAction}
        />
    );
};

export default DurationQuestionRow;
