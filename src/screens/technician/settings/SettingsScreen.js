// The user's account, this device's preferences, its stored data and sign-out.
import { Role } from '@shiftwrench/functions/shared/constants';
import { useState } from 'react';
import {
    AppText,
    Badge,
    ListRow,
    ListSection,
    ScreenContainer,
    ScreenHeader,
    UserAvatar,
} from '../../../components/common';
import { ROLE_LABELS } from '../../../config/labels';
import { RouteName } from '../../../config/routeNames';
import { useServices } from '../../../context/ServicesContext';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useSelector } from '../../../hooks/useSelector';
import { selectIsManager, selectProfile } from '../../../store/selectors/session';
import { selectAttentionCount, selectWaitingCount } from '../../../store/selectors/sync';
import { useStyles } from '../../../theme';
import { formatNumber } from '../../../utils/numberFormat';
import SignOutDialog from '../../auth/SignOutDialog';
import { describeLastSync } from '../sync/syncText';
import AppearanceRow from './AppearanceRow';
import AppLockRow from './AppLockRow';
import CacheRow from './CacheRow';
import NotificationsRow from './NotificationsRow';

const SyncBadge = () => {
    const attentionCount = useSelector(selectAttentionCount);
    const waitingCount = useSelector(selectWaitingCount);
    if (attentionCount > 0) {
        return <Badge tone="danger" label={`${formatNumber(attentionCount)} to review`} />;
    }
    return waitingCount > 0 ? (
        <Badge tone="warning" label={`${formatNumber(waitingCount)} waiting`} />
    ) : null;
};

const SyncRow = ({ onPress }) => {
    const subtitle = useSelector(describeLastSync);
    return (
        <ListRow
            title="Sync"
            subtitle={subtitle}
            icon="sync"
            trailing={<SyncBadge />}
            onPress={onPress}
        />
    );
};

const SettingsScreen = ({ navigation }) => {
    const closeScreen = useCloseScreen();
    const { appInfo } = useServices();
    const styles = useStyles(createStyles);
    const { displayName, siteName } = useSelector(selectProfile);
    const role = useSelector(selectIsManager) ? Role.MANAGER : Role.TECHNICIAN;
    const [isSignOutVisible, setIsSignOutVisible] = useState(false);

    return (
        <ScreenContainer header={<ScreenHeader title="Settings" onBack={closeScreen} />}>
            <ListSection>
                <ListRow
                    title={displayName}
                    titleVariant="cardTitle"
                    subtitle={`${ROLE_LABELS[role]} · ${siteName}`}
                    leading={<UserAvatar name={displayName} />}
                    style={styles.profile}
                />
            </ListSection>
            <ListSection title="This device">
                <AppLockRow />
                <NotificationsRow />
                <AppearanceRow />
            </ListSection>
            <ListSection title="Data">
                <SyncRow onPress={() => navigation.navigate(RouteName.SYNC_STATUS)} />
                <CacheRow />
            </ListSection>
            <ListSection style={styles.signOut}>
                <ListRow
                    title="Sign out"
                    icon="logout"
                    tone="danger"
                    hasChevron={false}
                    onPress={() => setIsSignOutVisible(true)}
                />
            </ListSection>
            <AppText variant="secondary" isCentered style={styles.version}>
                {`ShiftWrench ${appInfo.version}`}
            </AppText>
            {isSignOutVisible ? <SignOutDialog onClose={() => setIsSignOutVisible(false)} /> : null}
        </ScreenContainer>
    );
};

const createStyles = ({ spacing }) => ({
    profile: { paddingVertical: spacing.lg },
    signOut: { marginTop: spacing.lg },
    version: { marginTop: spacing.sm },
});

export default SettingsScreen;
