// The top of Conflict review: which task, why the user lost it, and any time not logged yet.
import { InlineBanner, ListSection, PageHeading } from '../../../components/common';
import { getUserMessage } from '../../../config/userMessages';
import { useSelector } from '../../../hooks/useSelector';
import {
    selectColleagueName,
    selectTaskTitle,
    selectWorkOrderLabel,
} from '../../../store/selectors/displayNames';
import { selectTask } from '../../../store/selectors/tasks';
import { joinDetails } from '../../../utils/labelFormat';
import { CONFLICT_DISPLAY } from './conflictText';
import DurationQuestionRow from './DurationQuestionRow';

function selectSubtitle(state, taskId) {
    const task = selectTask(state, taskId);
    const asset = state.assets.get(task?.assetId);
    const details = joinDetails([task && selectWorkOrderLabel(state, taskId), asset?.name]);
    const assigneeName = task?.assigneeId && selectColleagueName(state, task.assigneeId);
    return assigneeName ? `${details}\nNow assigned to ${assigneeName}` : details;
}

/** `conflictCode` is null while the outcome of "Send anyway" is unknown. */
const ConflictHeader = ({ taskId, conflictCode }) => {
    const title = useSelector(selectTaskTitle, taskId);
    const subtitle = useSelector(selectSubtitle, taskId);
    const questions = useSelector((state) => state.durationQuestions.getGroup('taskId', taskId));
    return (
        <>
            <PageHeading title={title} subtitle={subtitle} />
            {conflictCode === null ? (
                <InlineBanner
                    icon="cloud-upload-outline"
                    title="Sending your work"
                    message="The app checks at each sync until the maintenance system answers. Nothing is counted twice."
                />
            ) : (
                <InlineBanner
                    tone="danger"
                    icon={CONFLICT_DISPLAY[conflictCode].icon}
                    title={getUserMessage({ code: conflictCode })}
                    message={CONFLICT_DISPLAY[conflictCode].advice}
                />
            )}
            {questions.length > 0 ? (
                <ListSection>
                    {questions.map((question) => (
                        <DurationQuestionRow key={question.id} question={question} />
                    ))}
                </ListSection>
            ) : null}
        </>
    );
};

export default ConflictHeader;
