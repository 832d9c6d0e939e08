import { Collection } from '@shiftwrench/functions/shared/constants';

import { ListRow, ProgressMeter } from '../../../components/common';
import { useSelector } from '../../../hooks/useSelector';
import { selectIsOnline, selectSessionErrorCode } from '../../../store/selectors/session';
import { formatNumber } from '../../../utils/numberFormat';

const TITLE_BY_COLLECTION = {
    [Collection.USERS]: 'People',
    [Collection.WORK_ORDERS]: 'Work orders',
    [Collection.TASKS]: 'Tasks',
    [Collection.PROBLEM_REPORTS]: 'Reported problems',
    [Collection.ASSETS]: 'Assets',
    [Collection.PARTS]: 'Parts',
};

function selectIsDownloadPaused(state) {
    return !selectIsOnline(state) || selectSessionErrorCode(state) !== null;
}

const DownloadRow = ({ collection }) => {
    const { loadedCount, totalCount } = useSelector((state) => state.downloadProgress[collection]);
    const isPaused = useSelector(selectIsDownloadPaused);
    const title = TITLE_BY_COLLECTION[collection];
    const hasTotal = totalCount > 0;
    const countText = hasTotal
        ? `${formatNumber(loadedCount)} of ${formatNumber(totalCount)}`
        : 'Not downloaded yet';
    return (
        <ListRow
            icon="cloud-download-outline"
            title={title}
            subtitle={isPaused ? `${countText} · Paused` : countText}
        >
            <ProgressMeter label={title} progress={hasTotal ? loadedCount / totalCount : 0} />
        </ListRow>
    );
};

export default DownloadRow;
