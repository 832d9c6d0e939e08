// The cache is the site's catalog and the downloaded images. Neither holds any unsent work.
import { sum } from 'es-toolkit';
import { useEffect, useState } from 'react';
import {
    AppText,
    ConfirmDialog,
    displayToast,
    InlineBanner,
    ListRow,
} from '../../../components/common';
import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSelector } from '../../../hooks/useSelector';
import { selectCanDownload } from '../../../store/selectors/session';
import { formatByteSize } from '../../../utils/numberFormat';

/** Measures again whenever the download's progress changes, which includes clearing the cache. */
function useCacheSizeText() {
    const { catalogService, mediaService } = useServices();
    const downloadProgress = useSelector((state) => state.downloadProgress);
    const [sizeText, setSizeText] = useState(null);
    useEffect(() => {
        let isCurrent = true;
        Promise.all([catalogService.estimateSizeBytes(), mediaService.getDownloadSizeBytes()])
            .then((byteCounts) => formatByteSize(sum(byteCounts)))
            .catch(() => 'Unknown')
            .then((text) => isCurrent && setSizeText(text));
        return () => {
            isCurrent = false;
        };
    }, [catalogService, downloadProgress, mediaService]);
    return sizeText;
}

const ClearCacheDialog = ({ onClose }) => {
    const { catalogService, mediaService, syncService } = useServices();
    const canDownload = useSelector(selectCanDownload);
    const { runAction: clearCache } = useAsyncAction(async () => {
        await mediaService.removeDownloads();
        await catalogService.clearCatalog();
        syncService.syncNow();
        onClose();
        displayToast({ message: 'Cache cleared' });
    });
    return (
        <ConfirmDialog
            title="Clear the cache?"
            confirmLabel="Clear cache"
            isDestructive
            onConfirm={clearCache}
            onCancel={onClose}
        >
            {canDownload ? null : (
                <InlineBanner
                    tone="warning"
                    icon="cloud-off-outline"
                    message="After clearing, you cannot scan or look up assets and parts until the next sync."
                />
            )}
            <AppText tone="secondary">
                Site data and photos will download again. Your tasks and unsent work stay.
            </AppText>
        </ConfirmDialog>
    );
};

const CacheRow = () => {
    const sizeText = useCacheSizeText();
    const [isDialogVisible, setIsDialogVisible] = useState(false);
    return (
        <>
            <ListRow
                title="Cache size"
                subtitle="Clearing keeps unsent work"
                icon="database-outline"
                value={sizeText}
                onPress={() => setIsDialogVisible(true)}
            />
            {isDialogVisible ? (
                <ClearCacheDialog onClose={() => setIsDialogVisible(false)} />
            ) : null}
        </>
    );
};

export default CacheRow;
