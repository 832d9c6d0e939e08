// Stays under the top bar while sync waits for a new sign-in. It blocks no local work.
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { ActionButton, AppText } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { useSelector } from '../../../hooks/useSelector';
import { selectSessionErrorCode } from '../../../store/selectors/session';
import { selectWaitingCount } from '../../../store/selectors/sync';
import { useStyles } from '../../../theme';
import { describeChanges, describeSessionEnd } from './syncText';

const SessionBanner = () => {
    const navigation = useNavigation();
    const styles = useStyles(createStyles);
    const code = useSelector(selectSessionErrorCode);
    const waitingCount = useSelector(selectWaitingCount);
    if (code === null) {
        return null;
    }
    return (
        <View style={styles.banner}>
            <View accessible role="alert" style={styles.text}>
                <AppText variant="button" tone="warning">
                    {describeSessionEnd(code)}
                </AppText>
                <AppText variant="secondary" tone="warning">
                    {waitingCount > 0
                        ? describeChanges(waitingCount, 'waiting to send.')
                        : 'You can keep working.'}
                </AppText>
            </View>
            <ActionButton
                label="Sign in"
                variant="secondary"
                onPress={() => navigation.navigate(RouteName.SESSION_RENEWAL)}
            />
        </View>
    );
};

const createStyles = ({ spacing, tones }) => ({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderBottomWidth: 1,
        borderColor: tones.warning.border,
        backgroundColor: tones.warning.tint,
    },
    text: { flex: 1 },
});

export default SessionBanner;
