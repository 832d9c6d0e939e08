import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';

import StatusPill from '../../../components/sync/StatusPill';
import { RouteName } from '../../../config/routeNames';
import { useSelector } from '../../../hooks/useSelector';
import { selectAttentionCount, selectWaitingCount } from '../../../store/selectors/sync';
import { selectSyncStatus, SyncStatus } from '../../../store/selectors/syncStatus';
import { describeAttentionCount, describeChanges, SYNC_STATUS_DISPLAY } from './syncText';

const ATTENTION_DISPLAY = { text: 'Attention', tone: 'danger', icon: 'alert-circle-outline' };

/** While sync has anything else to report, items that need attention add only a dot. */
const SyncPill = () => {
    const navigation = useNavigation();
    const status = useSelector(selectSyncStatus);
    const waitingCount = useSelector(selectWaitingCount);
    const attentionCount = useSelector(selectAttentionCount);
    const needsAttention = attentionCount > 0;
    const display =
        needsAttention && status === SyncStatus.SYNCED
            ? { ...ATTENTION_DISPLAY, count: attentionCount }
            : { ...SYNC_STATUS_DISPLAY[status], count: waitingCount, hasAlertDot: needsAttention };
    const sentences = compact([
        `Sync status: ${display.text}`,
        waitingCount > 0 && describeChanges(waitingCount, 'waiting to send'),
        needsAttention && describeAttentionCount(attentionCount),
    ]);
    return (
        <StatusPill
            {...display}
            label={sentences.join('. ')}
            onPress={() => navigation.navigate(RouteName.SYNC_STATUS)}
        />
    );
};

export default SyncPill;
