import { selectIsDownloadComplete } from '../../../store/selectors/catalog';
import { selectIsOnline } from '../../../store/selectors/session';
import { formatCountOfTotal } from '../../../utils/labelFormat';
import { CATALOG_DISPLAY } from './catalogDisplay';

/** The `{ title, message }` for the first of `collections` that is incomplete, or null if none is. */
export function describeIncompleteDownload(state, collections) {
    const collection = collections.find((candidate) => !selectIsDownloadComplete(state, candidate));
    if (collection === undefined) {
        return null;
    }
    const { pluralLabel } = CATALOG_DISPLAY[collection];
    if (!state.isCatalogLoaded) {
        return { title: `${pluralLabel} are still loading`, message: 'Try again in a moment.' };
    }
    const progress = state.downloadProgress[collection];
    const countText = progress?.totalCount
        ? `${formatCountOfTotal(progress.loadedCount, progress.totalCount)} are on this device.`
        : 'Not all are on this device yet.';
    return {
        title: `${pluralLabel} are still downloading`,
        message: selectIsOnline(state) ? countText : `${countText} The rest need a connection.`,
    };
}
