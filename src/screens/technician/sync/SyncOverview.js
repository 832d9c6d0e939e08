// The top of Sync status: the connection, the last sync, the next retry and any unreadable records.
import { View } from 'react-native';

import { AppText, InlineBanner } from '../../../components/common';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useSelector, useShallowSelector } from '../../../hooks/useSelector';
import {
    selectNextAttemptTime,
    selectSyncStatus,
    SyncStatus,
} from '../../../store/selectors/syncStatus';
import { useStyles } from '../../../theme';
import { formatCount } from '../../../utils/numberFormat';
import { describeConnection } from './connectionText';
import { describeLastSync, formatDelay, SYNC_STATUS_DISPLAY } from './syncText';

const COUNTDOWN_INTERVAL_MS = 1000;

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
