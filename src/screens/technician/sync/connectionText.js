// The user's wording for the banner at the top of Sync status.
import { getUserSentence } from '../../../config/userMessages';
import { selectAttentionCount, selectWaitingCount } from '../../../store/selectors/sync';
import { SyncStatus } from '../../../store/selectors/syncStatus';
import { formatTimestamp } from '../../../utils/dateFormat';
import { formatCount } from '../../../utils/numberFormat';
import { describeChanges, describeSessionEnd } from './syncText';

/** Until the first sync after a launch, `offlineSince` is only the time of that launch. */
function describeOfflinePeriod({ connection, lastSyncedAt, today }) {
    return lastSyncedAt === null
        ? 'You are offline'
        : `Offline since ${formatTimestamp(connection.offlineSince, today)}`;
}

/** The `{ title, message }` for the SyncStatus `status`. */
export function describeConnection(state, status) {
    const { connection, syncError } = state;
    const waitingCount = selectWaitingCount(state);
    const savedText =
        waitingCount > 0
            ? describeChanges(waitingCount, 'saved on this device.')
            : 'You can keep working.';
    const reconnectionText = connection.isConnected
        ? 'the server answers again'
        : 'you are back online';
    switch (status) {
        case SyncStatus.SIGN_IN_REQUIRED:
            return {
                title: describeSessionEnd(connection.sessionErrorCode),
                message: `${savedText} Sync continues after you sign in.`,
            };
        case SyncStatus.OFFLINE:
            return {
                title: describeOfflinePeriod(state),
                message: `${savedText} Sync continues by itself when ${reconnectionText}.`,
            };
        case SyncStatus.RETRYING:
            return {
                title: 'Not everything has been sent',
                message: `${savedText} The app keeps trying.`,
            };
        case SyncStatus.BLOCKED:
            return {
                title: 'Waiting for your decision',
                message: `${savedText} Sending continues once you decide on the items below.`,
            };
        case SyncStatus.FAILED:
            return { title: 'The last sync did not finish', message: getUserSentence(syncError) };
        case SyncStatus.SENDING:
            return { title: 'Online', message: `Sending ${formatCount(waitingCount, 'change')}.` };
        case SyncStatus.CONNECTING:
            return { title: 'Connecting', message: 'Checking for new tasks and changes.' };
        default:
            return {
                title: 'Online',
                message:
                    selectAttentionCount(state) > 0
                        ? 'Only the items below are not sent.'
                        : 'Your changes are backed up as you make them.',
            };
    }
}
