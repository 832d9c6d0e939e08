import { View } from 'react-native';
import { AppIcon, AppText, Panel, TextLink } from '../../../components/common';
import { useSelector } from '../../../hooks/useSelector';
import { selectPreference } from '../../../store/selectors/preferences';
import { useStyles } from '../../../theme';
import { useNotificationSetting } from './useNotificationSetting';

/** Says what notifications are for before the system asks, which iOS does only once. */
const NotificationPrompt = () => {
    const styles = useStyles(createStyles);
    const hasAnswered = useSelector(selectPreference, 'hasAnsweredNotificationPrompt');
    const { permissionStatus, setNotificationsEnabled } = useNotificationSetting();
    if (hasAnswered || permissionStatus !== 'requestable') {
        return null;
    }
    return (
        <Panel style={styles.panel}>
            <AppIcon name="bell-ring-outline" tone="accent" />
            <View style={styles.body}>
                <AppText variant="button">Know when you get work</AppText>
                <AppText variant="secondary">Get a notification for each new task.</AppText>
                <View style={styles.actions}>
                    <TextLink
                        label="Turn on"
                        aria-label="Turn on notifications"
                        variant="button"
                        onPress={() => setNotificationsEnabled(true)}
                    />
                    <TextLink
                        label="Not now"
                        variant="button"
                        tone="secondary"
                        onPress={() => setNotificationsEnabled(false)}
                    />
                </View>
            </View>
        </Panel>
    );
};

const createStyles = ({ spacing }) => ({
    panel: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingBottom: 0 },
    body: { flex: 1 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
});

export default NotificationPrompt;
