import { PageHeading, ProgressMeter } from '../../../components/common';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { formatCountOfTotal } from '../../../utils/labelFormat';
import { formatNumber } from '../../../utils/numberFormat';

function describeRemainder(uploadedCount, remainingCount) {
    if (remainingCount === 0) {
        return 'The maintenance system has your work.';
    }
    if (uploadedCount === 0) {
        return 'Your work is safe on this device.';
    }
    return remainingCount === 1
        ? 'The other one is safe on this device.'
        : `The other ${formatNumber(remainingCount)} are safe on this device.`;
}

/** The heading of an upload run that has ended. */
const UploadOutcome = ({ uploadRun: { taskIds, resultsByTaskId } }) => {
    const uploadedCount = taskIds.filter((taskId) => resultsByTaskId[taskId]?.receipt).length;
    const title = `${formatCountOfTotal(uploadedCount, taskIds.length)} uploaded`;
    useAnnouncement(title);
    return (
        <>
            <PageHeading
                title={title}
                subtitle={describeRemainder(uploadedCount, taskIds.length - uploadedCount)}
            />
            <ProgressMeter
                label="Uploaded tasks"
                tone="success"
                progress={uploadedCount / taskIds.length}
            />
        </>
    );
};

export default UploadOutcome;
