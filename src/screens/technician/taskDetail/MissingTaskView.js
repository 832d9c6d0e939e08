import { useNavigation } from '@react-navigation/native';

import { ActionButton, EmptyView, LoadingView } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { useSelector } from '../../../hooks/useSelector';
import { selectSessionErrorCode } from '../../../store/selectors/session';
import { DownloadStatus } from './useTaskDownload';

/** The content for a task that the device does not have, such as one opened from a notification. */
const MissingTaskView = ({ downloadStatus, onRetry, onClose }) => {
    const navigation = useNavigation();
    const hasSessionEnded = useSelector(selectSessionErrorCode) !== null;
    const isCatalogLoaded = useSelector((state) => state.isCatalogLoaded);

    if (downloadStatus === DownloadStatus.LOADING || !isCatalogLoaded) {
        return <LoadingView message="Loading the task…" />;
    }
    if (downloadStatus === DownloadStatus.SUCCEEDED) {
        return (
            <EmptyView
                icon="clipboard-remove-outline"
                variant="unavailable"
                title="Task not found"
                message="It was deleted in the maintenance system."
            >
                <ActionButton label="Back to your tasks" variant="secondary" onPress={onClose} />
            </EmptyView>
        );
    }
    return (
        <EmptyView
            icon="cloud-off-outline"
            variant="unavailable"
            title="This task is not on this device yet"
            message={
                hasSessionEnded
                    ? 'It opens after you sign in again.'
                    : 'It opens as soon as the connection is back.'
            }
        >
            {hasSessionEnded ? (
                <ActionButton
                    label="Sign in"
                    onPress={() => navigation.navigate(RouteName.SESSION_RENEWAL)}
                />
            ) : (
                <ActionButton
                    label="Try again"
                    icon="refresh"
                    variant="secondary"
                    onPress={onRetry}
                />
            )}
        </EmptyView>
    );
};

export default MissingTaskView;
