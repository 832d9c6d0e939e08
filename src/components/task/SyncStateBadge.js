import { SyncState } from '../../store/selectors/tasks';
import { Badge } from '../common';

const SYNC_STATE_DISPLAY = {
    [SyncState.PENDING]: { label: 'Pending', tone: 'neutral', icon: 'cloud-upload-outline' },
    [SyncState.CONFLICT]: { label: 'Needs review', tone: 'warning', icon: 'alert-outline' },
    [SyncState.ERROR]: { label: 'Not sent', tone: 'danger', icon: 'cloud-alert-outline' },
};

/** Renders nothing for a synced task. */
const SyncStateBadge = ({ syncState }) =>
    syncState === SyncState.SYNCED ? null : <Badge {...SYNC_STATE_DISPLAY[syncState]} />;

export default SyncStateBadge;
