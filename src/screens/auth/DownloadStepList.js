import { Collection } from '@shiftwrench/functions/shared/constants';
import { ListRow, ListSection, ProgressMeter } from '../../components/common';
import { useSelector } from '../../hooks/useSelector';
import { selectHasWorkingSet } from '../../store/selectors/firstDownload';
import { selectQueuedCount } from '../../store/selectors/taskLists';
import { selectOwnTasks } from '../../store/selectors/tasks';
import { formatCountOfTotal } from '../../utils/labelFormat';
import { formatNumber } from '../../utils/numberFormat';

/** `totalCount` is unknown until the first page has arrived. */
const DownloadStepRow = ({ step, isCurrent, isPaused }) => {
    const { title, isComplete, loadedCount, totalCount, finalCount = loadedCount } = step;
    if (isComplete) {
        const value = formatNumber(finalCount);
        return (
            <ListRow
                accessible
                title={title}
                icon="check-circle"
                iconTone="success"
                value={value}
            />
        );
    }
    if (!isCurrent) {
        return (
            <ListRow
                accessible
                title={title}
                icon="circle-outline"
                tone="tertiary"
                value="Waiting"
                valueTone="tertiary"
            />
        );
    }
    const status = isPaused ? 'Paused' : 'Starting…';
    const hasProgress = totalCount > 0;
    return (
        <ListRow
            title={title}
            subtitle={hasProgress && formatCountOfTotal(loadedCount, totalCount)}
            icon={isPaused ? 'pause-circle-outline' : 'progress-download'}
            iconTone={isPaused ? 'warning' : 'accent'}
            value={hasProgress ? null : status}
        >
            {hasProgress && <ProgressMeter label={title} progress={loadedCount / totalCount} />}
        </ListRow>
    );
};

const DownloadStepList = ({ isPaused }) => {
    const hasWorkingSet = useSelector(selectHasWorkingSet);
    const ownTaskCount = useSelector((state) => selectOwnTasks(state).length);
    const queuedTaskCount = useSelector(selectQueuedCount);
    const progressByCollection = useSelector((state) => state.downloadProgress);

    const steps = [
        { title: 'Your tasks', isComplete: hasWorkingSet, finalCount: ownTaskCount },
        // This step downloads all of the site's open tasks, of which the queue is a part.
        { title: 'Queue', ...progressByCollection[Collection.TASKS], finalCount: queuedTaskCount },
        { title: 'Assets', ...progressByCollection[Collection.ASSETS] },
        { title: 'Parts', ...progressByCollection[Collection.PARTS] },
    ];
    const currentStep = steps.find((step) => !step.isComplete);
    return (
        <ListSection>
            {steps.map((step) => (
                <DownloadStepRow
                    key={step.title}
                    step={step}
                    isCurrent={step === currentStep}
                    isPaused={isPaused}
                />
            ))}
        </ListSection>
    );
};

export default DownloadStepList;
