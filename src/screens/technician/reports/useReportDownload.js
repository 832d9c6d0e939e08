import { useEffect, useState } from 'react';

import { useServices } from '../../../context/ServicesContext';

/**
 * Pulls the report and its photos on mount and after each sync, since a photo can reach the server
 * after its report. Returns true until the first attempt has ended.
 */
export function useReportDownload(reportId) {
    const { store, problemReportService, syncService } = useServices();
    const [isDownloading, setIsDownloading] = useState(true);

    useEffect(() => {
        async function downloadReport() {
            await syncService.runStep(() => problemReportService.refreshReport(reportId));
            setIsDownloading(false);
        }
        downloadReport();
        return store.subscribe((state, previousState) => {
            if (state.lastSyncedAt !== previousState.lastSyncedAt) {
                downloadReport();
            }
        });
    }, [problemReportService, reportId, store, syncService]);

    return isDownloading;
}
