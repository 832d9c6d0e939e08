import { useState } from 'react';

import { PageHeading, ProgressMeter } from '../../../components/common';
import { useSelector } from '../../../hooks/useSelector';
import { selectUnsentItemCount } from '../../../store/selectors/summary';
import { formatCountOfTotal } from '../../../utils/labelFormat';
import { formatCount, formatNumber } from '../../../utils/numberFormat';

/** Each unsent change or file of the run's tasks is one step, and so is each task's submission. */
const UploadProgress = ({ uploadRun: { taskIds, resultsByTaskId } }) => {
    const unsentCount = useSelector(selectUnsentItemCount, taskIds);
    const [stepCount] = useState(unsentCount + taskIds.length);
    const resultCount = Object.keys(resultsByTaskId).length;
    const remainingStepCount = unsentCount + taskIds.length - resultCount;
    const isSendingChanges = unsentCount > 0 && resultCount === 0;
    return (
        <>
            <PageHeading
                title={`Uploading ${formatCount(taskIds.length, 'task')}`}
                subtitle={
                    isSendingChanges
                        ? `Sending changes and photos first: ${formatNumber(unsentCount)} left.`
                        : `${formatCountOfTotal(resultCount, taskIds.length)} done. You can keep working meanwhile.`
                }
            />
            <ProgressMeter label="Upload progress" progress={1 - remainingStepCount / stepCount} />
        </>
    );
};

export default UploadProgress;
