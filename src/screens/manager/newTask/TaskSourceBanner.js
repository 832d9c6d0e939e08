import { InlineBanner } from '../../../components/common';
import { getUserSentence } from '../../../config/userMessages';
import { useSelector } from '../../../hooks/useSelector';
import { selectIsConversionObsolete } from '../../../store/selectors/reports';
import { selectRefusedCreation } from '../../../store/selectors/taskCreations';

function selectRefusalMessage(state, taskId) {
    const item = selectRefusedCreation(state, taskId);
    if (item === undefined) {
        return null;
    }
    const nextStep = selectIsConversionObsolete(state, item)
        ? 'Save it only if you need it as a separate task.'
        : 'Correct the task and save it again.';
    return `${getUserSentence(item.lastError)} ${nextStep}`;
}

/** Says where the form's values came from: a refused task, with the reason, or a report. */
const TaskSourceBanner = ({ refusedTaskId, problemReportId }) => {
    const refusalMessage = useSelector(selectRefusalMessage, refusedTaskId);
    if (refusalMessage !== null) {
        return (
            <InlineBanner
                tone="danger"
                title="This task was not created"
                message={refusalMessage}
            />
        );
    }
    return problemReportId ? (
        <InlineBanner message="Filled in from the problem report. Any photos go with the task." />
    ) : null;
};

export default TaskSourceBanner;
