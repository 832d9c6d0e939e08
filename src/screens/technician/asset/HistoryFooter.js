import { View } from 'react-native';

import { ActionButton, EmptyView, LoadingView, Panel } from '../../../components/common';
import { getUserSentence } from '../../../config/userMessages';
import { useStyles } from '../../../theme';
import ConnectionNote from '../workOrder/ConnectionNote';

const NOT_DOWNLOADED_NOTICE = {
    icon: 'cloud-off-outline',
    variant: 'unavailable',
    title: 'History not downloaded',
    message: 'Connect once, and it stays on this device.',
};

function buildFailureNotice(error) {
    return {
        icon: 'alert-circle-outline',
        variant: 'error',
        title: 'The history did not load',
        message: getUserSentence(error),
    };
}

const MissingHistoryView = ({ canDownload, isRefreshing, refreshError, reloadAction }) => {
    if (isRefreshing) {
        return <LoadingView message="Loading the history…" />;
    }
    const hasFailed = canDownload && refreshError !== null;
    const notice = hasFailed ? buildFailureNotice(refreshError) : NOT_DOWNLOADED_NOTICE;
    return (
        <EmptyView {...notice}>
            <ActionButton
                label="Try again"
                icon="refresh"
                variant="secondary"
                isBusy={reloadAction.isRunning}
                onPress={reloadAction.runAction}
            />
        </EmptyView>
    );
};

/** Ends the history, or says why there is none. `assetDownload` is from `useAssetDownload`. */
const HistoryFooter = ({ assetDownload, hasHistory }) => {
    const styles = useStyles(createStyles);
    const { download, canDownload, olderHistoryAction } = assetDownload;

    if (download === undefined) {
        return (
            <Panel isPadded={false}>
                <MissingHistoryView {...assetDownload} />
            </Panel>
        );
    }
    if (!hasHistory) {
        return (
            <Panel isPadded={false}>
                <EmptyView
                    icon="history"
                    title="No services yet"
                    message="Work on this asset appears here once it is uploaded."
                />
            </Panel>
        );
    }
    if (download.olderHistoryCursor === null) {
        return null;
    }
    return (
        <View style={styles.paging}>
            {canDownload ? null : <ConnectionNote />}
            <ActionButton
                label="Show older history"
                variant="secondary"
                isBusy={olderHistoryAction.isRunning}
                isDisabled={!canDownload}
                onPress={olderHistoryAction.runAction}
            />
        </View>
    );
};

const createStyles = ({ spacing }) => ({
    paging: { gap: spacing.sm, paddingTop: spacing.md },
});

export default HistoryFooter;
