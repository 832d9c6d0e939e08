import { ListRow, ListSection } from '../../../components/common';
import { summarizeEntries } from '../../../domain/entries';
import { useSelector } from '../../../hooks/useSelector';
import { selectTaskTitle, selectWorkOrderLabel } from '../../../store/selectors/displayNames';
import { selectEntries } from '../../../store/selectors/entries';
import { formatMinutes } from '../../../utils/durationFormat';
import { joinDetails } from '../../../utils/labelFormat';
import { formatCount } from '../../../utils/numberFormat';
import { useTaskTime } from '../time/useTaskTime';

/** Tells the signer which work they are signing for. */
const SignedWorkSummary = ({ taskId }) => {
    const title = useSelector(selectTaskTitle, taskId);
    const workOrderLabel = useSelector(selectWorkOrderLabel, taskId);
    const { partCount } = summarizeEntries(useSelector(selectEntries, taskId));
    const { totalMinutes } = useTaskTime(taskId);
    const details = [
        workOrderLabel,
        totalMinutes > 0 && formatMinutes(totalMinutes),
        partCount > 0 && formatCount(partCount, 'part'),
    ];
    return (
        <ListSection>
            <ListRow title={title} titleLineCount={3} subtitle={joinDetails(details)} />
        </ListSection>
    );
};

export default SignedWorkSummary;
