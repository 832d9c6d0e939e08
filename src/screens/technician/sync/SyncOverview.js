// The top of Sync status: the connection, the last sync, the next retry and any unreadable records.
import { View } from 'react-native';

import { AppText, InlineBanner } from '../../../components/common';
import { getUserMessage } from '../../../config/userMessages';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useSelector, useShallowSelector } from '../../../hooks/useSelector';
import { selectAttentionCount, selectWaitingCount } from '../../../store/selectors/sync';
import {
    selectNextAttemptTime,
    selectSyncStatus,
    SyncStatus,
} from '../../../store/selectors/syncStatus';
import { useStyles } from '../../../theme';
import { formatTimestamp } from '../../../utils/dateFormat';
import { formatCount } from '../../../utils/numberFormat';
import {
    describeChanges,
    describeLastSync,
    describeSessionEnd,
    formatDelay,
    SYNC_STATUS_DISPLAY,
} from './syncText';

const COUNTDOWN_INTERVAL_MS = 1000;

/** Until the first sync after a launch, `offlineSince` is only the time of that launch. */
function describeOfflinePeriod({ connection, lastSyncedAt, today }) {
    return lastSyncedAt === null
        ? 'You are offline'
        : `Offline since ${formatTimestamp(connection.offlineSince, today)}`;
}

function describeConnection(state, status) {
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
                message: `${savedText} Sending continues once you retry or discard the refused change.`,
            };
        case SyncStatus.FAILED:
            return { title: 'The last sync did not finish', message: getUserMessage(syncError) };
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

const RetryCountdown = ({ attemptTime }) => {
    const now = useCurrentTime(COUNTDOWN_INTERVAL_MS);
    return (
        <AppText variant="secondary" isTabular>
            {`Next try ${formatDelay(attemptTime - now)}`}
        </AppText>
    );
};

const SyncOverview = () => {
    const styles = useStyles(createStyles);
    const status = useSelector(selectSyncStatus);
    const bannerText = useShallowSelector(describeConnection, status);
    const lastSyncText = useSelector(describeLastSync);
    const attemptTime = useSelector(selectNextAttemptTime);
    const isConnected = useSelector((state) => state.connection.isConnected);
    const unreadableCount = useSelector((state) => state.unreadableRecordCount);
    const isRetryScheduled =
        attemptTime !== null && isConnected && status !== SyncStatus.SIGN_IN_REQUIRED;
    const { tone, icon } = SYNC_STATUS_DISPLAY[status];
    return (
        <View style={styles.overview}>
            <InlineBanner tone={tone} icon={icon} {...bannerText} />
            {unreadableCount > 0 ? (
                <InlineBanner
                    tone="danger"
                    icon="database-alert-outline"
                    title={`${formatCount(unreadableCount, 'saved record')} could not be read`}
                    message="Nothing was deleted. Check your recent work, and contact your administrator before you remove the app."
                />
            ) : null}
            <View style={styles.times}>
                <AppText variant="secondary">{lastSyncText}</AppText>
                {isRetryScheduled ? <RetryCountdown attemptTime={attemptTime} /> : null}
            </View>
        </View>
    );
};

const createStyles = ({ spacing }) => ({
    overview: { gap: spacing.sm },
    times: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: spacing.md,
        paddingHorizontal: spacing.xs,
    },
});

export default SyncOverview;
