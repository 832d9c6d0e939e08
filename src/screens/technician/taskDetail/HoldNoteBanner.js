import { TaskStatus } from '@shiftwrench/functions/shared/constants';

import { InlineBanner } from '../../../components/common';
import { HOLD_REASON_LABELS } from '../../../config/labels';
import { useSelector } from '../../../hooks/useSelector';
import { selectColleagueName } from '../../../store/selectors/displayNames';
import { joinDetails } from '../../../utils/labelFormat';

function describeOrigin(task, releaserName) {
    if (task.status === TaskStatus.ON_HOLD) {
        return 'On hold';
    }
    // A manager's reassignment keeps the hold fields and sets no releasedBy.
    return task.releasedBy === null ? 'Was on hold' : `Handed over by ${releaserName ?? 'you'}`;
}

/** The reason and note of a hold or a handover, until work resumes. */
const HoldNoteBanner = ({ task }) => {
    const releaserName = useSelector(selectColleagueName, task.releasedBy);
    const titleParts = [describeOrigin(task, releaserName), HOLD_REASON_LABELS[task.holdReason]];
    return (
        <InlineBanner
            tone="warning"
            icon={task.status === TaskStatus.ON_HOLD ? 'pause-circle-outline' : 'swap-horizontal'}
            title={joinDetails(titleParts)}
            message={task.holdNote}
        />
    );
};

export default HoldNoteBanner;
