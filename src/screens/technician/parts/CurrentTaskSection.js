import { ListRow, ListSection } from '../../../components/common';
import { useSelector } from '../../../hooks/useSelector';
import { selectTaskTitle, selectWorkOrderLabel } from '../../../store/selectors/displayNames';
import { selectPartTotals } from '../../../store/selectors/partUsage';
import { formatQuantity } from '../../../utils/numberFormat';

/** The task that has the timer, with the quantity of `part` that it has used. */
const CurrentTaskSection = ({ taskId, part, onPress }) => {
    const title = useSelector(selectTaskTitle, taskId);
    const workOrderLabel = useSelector(selectWorkOrderLabel, taskId);
    const total = useSelector(selectPartTotals, taskId).find(({ partId }) => partId === part.id);
    const usageText = total
        ? `${formatQuantity(total.quantity, total.unit)} used`
        : 'none used yet';
    return (
        <ListSection title="Your current task">
            <ListRow
                icon="timer-outline"
                iconTone="accent"
                title={title}
                subtitle={`${workOrderLabel} · ${usageText}`}
                onPress={onPress}
            />
        </ListSection>
    );
};

export default CurrentTaskSection;
