import { ActionButton, EmptyView, LoadingView } from '../../../components/common';
import { useSelector } from '../../../hooks/useSelector';
import { selectIsOnline } from '../../../store/selectors/session';

const NOT_FOUND_REASON = {
    icon: 'alert-outline',
    title: 'Report not found',
    message: 'This report may have been removed.',
};
const OFFLINE_REASON = {
    icon: 'cloud-off-outline',
    title: 'Not downloaded yet',
    message: 'This report appears here when you are back online.',
};

/** Says why a report is not on the device. */
const MissingReportView = ({ isDownloading, onBack }) => {
    const reason = useSelector(selectIsOnline) ? NOT_FOUND_REASON : OFFLINE_REASON;
    if (isDownloading) {
        return <LoadingView message="Loading the report…" />;
    }
    return (
        <EmptyView variant="unavailable" {...reason}>
            <ActionButton label="Go back" variant="secondary" onPress={onBack} />
        </EmptyView>
    );
};

export default MissingReportView;
