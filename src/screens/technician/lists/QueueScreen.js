// The Queue tab: the site's unassigned tasks. They are part of the catalog, which loads after Home.
import { ActionButton, EmptyView, InlineBanner, LoadingView } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { TaskListName } from '../../../domain/taskList';
import { useSelector } from '../../../hooks/useSelector';
import { selectIsOnline, selectSessionErrorCode } from '../../../store/selectors/session';
import { selectQueuedCount, selectTaskDownload } from '../../../store/selectors/taskLists';
import { useTheme } from '../../../theme';
import { formatCountOfTotal } from '../../../utils/labelFormat';
import ListDetailLayout from './ListDetailLayout';
import TaskListPane from './TaskListPane';
import { useTaskRefresh } from './useTaskRefresh';

function selectHasSyncFailed(state) {
    return state.syncError !== null;
}

/** Returns why the device does not have the whole queue yet, or null if no download is due. */
function selectDownloadMessage(state) {
    const download = selectTaskDownload(state);
    if (download?.isComplete) {
        return null;
    }
    if (selectHasSyncFailed(state)) {
        return 'The download stopped before it finished.';
    }
    if (download === undefined) {
        return null;
    }
    if (selectSessionErrorCode(state) !== null) {
        return 'The download continues after you sign in again.';
    }
    if (!selectIsOnline(state)) {
        return 'The download continues once you are online.';
    }
    const { loadedCount, totalCount } = download;
    return totalCount === null
        ? "Downloading the site's tasks."
        : `Downloading the site's tasks: ${formatCountOfTotal(loadedCount, totalCount)}.`;
}

const DownloadBanner = () => {
    const { spacing } = useTheme();
    const message = useSelector(selectDownloadMessage);
    const hasTasks = useSelector((state) => selectQueuedCount(state) > 0);
    const hasFailed = useSelector(selectHasSyncFailed);
    const refreshAction = useTaskRefresh();
    return message && hasTasks ? (
        <InlineBanner
            icon="cloud-download-outline"
            title="This is only part of the queue"
            message={message}
            actionLabel={hasFailed ? 'Try again' : null}
            onAction={refreshAction.runAction}
            style={{ marginTop: spacing.sm }}
        />
    ) : null;
};

const QueueEmptyView = ({ onOpenToday }) => {
    const message = useSelector(selectDownloadMessage);
    const isLoading = useSelector((state) => selectTaskDownload(state) === undefined);
    const hasFailed = useSelector(selectHasSyncFailed);
    const refreshAction = useTaskRefresh();
    if (message) {
        return (
            <EmptyView
                icon={hasFailed ? 'alert-circle-outline' : 'cloud-download-outline'}
                variant={hasFailed ? 'error' : 'unavailable'}
                title="Queue not downloaded yet"
                message={message}
            >
                {hasFailed ? (
                    <ActionButton
                        label="Try again"
                        icon="refresh"
                        variant="secondary"
                        isBusy={refreshAction.isRunning}
                        onPress={refreshAction.runAction}
                    />
                ) : null}
            </EmptyView>
        );
    }
    if (isLoading) {
        return <LoadingView message="Loading the queue…" />;
    }
    return (
        <EmptyView
            icon="inbox-outline"
            title="The queue is empty"
            message="Every open task has someone on it. Pull down to check for new ones."
        >
            <ActionButton label="Back to Today" variant="secondary" onPress={onOpenToday} />
        </EmptyView>
    );
};

const QueueScreen = ({ navigation }) => (
    <ListDetailLayout
        renderList={(selectionProps) => (
            <TaskListPane
                listName={TaskListName.QUEUE}
                banner={<DownloadBanner />}
                emptyView={
                    <QueueEmptyView onOpenToday={() => navigation.navigate(RouteName.HOME)} />
                }
                {...selectionProps}
            />
        )}
    />
);

export default QueueScreen;
