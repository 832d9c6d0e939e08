// The user's wording for the state of sync.
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

import { getUserMessage } from '../../../config/userMessages';
import { SyncStatus } from '../../../store/selectors/syncStatus';
import { formatTimestamp } from '../../../utils/dateFormat';
import { formatCount } from '../../../utils/numberFormat';

export const SYNC_STATUS_DISPLAY = Object.freeze({
    [SyncStatus.SIGN_IN_REQUIRED]: {
        text: 'Sign in',
        tone: 'warning',
        icon: 'account-lock-outline',
    },
    [SyncStatus.OFFLINE]: { text: 'Offline', tone: 'warning', icon: 'cloud-off-outline' },
    [SyncStatus.RETRYING]: { text: 'Waiting', tone: 'warning', icon: 'cloud-clock-outline' },
    [SyncStatus.SENDING]: { text: 'Sending', tone: 'info', icon: 'cloud-upload-outline' },
    [SyncStatus.BLOCKED]: { text: 'Waiting', tone: 'warning', icon: 'cloud-clock-outline' },
    [SyncStatus.FAILED]: { text: 'No sync', tone: 'warning', icon: 'cloud-alert-outline' },
    [SyncStatus.CONNECTING]: { text: 'Syncing', tone: 'info', icon: 'cloud-sync-outline' },
    [SyncStatus.SYNCED]: { text: 'Synced', tone: 'success', icon: 'cloud-check-outline' },
});

/** "1 change is waiting to send", "7 changes are saved on this device" */
export function describeChanges(changeCount, predicate) {
    return `${formatCount(changeCount, 'change is', 'changes are')} ${predicate}`;
}

export function describeAttentionCount(attentionCount) {
    return `${formatCount(attentionCount, 'item needs', 'items need')} your attention`;
}

export function describeLastSync({ lastSyncedAt, storedSyncTime, today }) {
    const syncTime = lastSyncedAt ?? storedSyncTime;
    return syncTime === null
        ? 'Not synced since the app opened'
        : `Last synced ${formatTimestamp(syncTime, today)}`;
}

/** "in 25 seconds", "in 2 minutes" */
export function formatDelay(delayMs) {
    if (delayMs <= 0) {
        return 'now';
    }
    return delayMs < millisecondsInMinute
        ? `in ${formatCount(Math.ceil(delayMs / millisecondsInSecond), 'second')}`
        : `in ${formatCount(Math.round(delayMs / millisecondsInMinute), 'minute')}`;
}

export function describeSessionEnd(code) {
    return code === ErrorCode.ACCOUNT_DISABLED
        ? getUserMessage({ code })
        : 'Your session has ended';
}
