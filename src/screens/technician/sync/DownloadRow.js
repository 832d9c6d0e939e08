import { ListRow, ProgressMeter } from '../../../components/common';
import { useSelector } from '../../../hooks/useSelector';
import { selectCanDownload } from '../../../store/selectors/session';
import { formatCountOfTotal } from '../../../utils/labelFormat';
import { CATALOG_DISPLAY } from '../scan/catalogDisplay';

const DownloadRow = ({ collection }) => {
    const { loadedCount, totalCount } = useSelector((state) => state.downloadProgress[collection]);
    const isPaused = !useSelector(selectCanDownload);
    const title = CATALOG_DISPLAY[collection].pluralLabel;
    const hasTotal = totalCount > 0;
    const countText = hasTotal ? formatCountOfTotal(loadedCount, totalCount) : 'Not downloaded yet';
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
