import { InlineBanner } from '../../../components/common';
import { useSelector } from '../../../hooks/useSelector';
import { selectIsDownloadComplete } from '../../../store/selectors/catalog';
import { selectIsOnline } from '../../../store/selectors/session';
import { formatCountOfTotal } from '../../../utils/labelFormat';
import { CATALOG_DISPLAY } from './catalogDisplay';

/** Names the first of `collections` that is not completely on the device, if there is one. */
const DownloadNotice = ({ collections }) => {
    const collection = useSelector((state) =>
        collections.find((candidate) => !selectIsDownloadComplete(state, candidate))
    );
    const progress = useSelector((state) => state.downloadProgress[collection]);
    const isCatalogLoaded = useSelector((state) => state.isCatalogLoaded);
    const isOnline = useSelector(selectIsOnline);

    if (collection === undefined) {
        return null;
    }
    const { pluralLabel } = CATALOG_DISPLAY[collection];
    if (!isCatalogLoaded) {
        return (
            <InlineBanner
                title={`${pluralLabel} are still loading`}
                message="Try again in a moment."
            />
        );
    }
    const countText = progress?.totalCount
        ? `${formatCountOfTotal(progress.loadedCount, progress.totalCount)} are on this device.`
        : 'Not all are on this device yet.';
    return (
        <InlineBanner
            icon="cloud-download-outline"
            title={`${pluralLabel} are still downloading`}
            message={isOnline ? countText : `${countText} The rest need a connection.`}
        />
    );
};

export default DownloadNotice;
