import { millisecondsInMinute } from 'date-fns/constants';
import { View } from 'react-native';

import { AppIcon, AppText } from '../../../components/common';
import { getUserSentence } from '../../../config/userMessages';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useShallowSelector } from '../../../hooks/useSelector';
import { useStyles } from '../../../theme';
import { formatAge } from '../../../utils/dateFormat';
import { describeOutboxItem } from './changeText';

/** Unlike a ListRow's value, the age shares only the title's line, so the task gets the full width. */
const WaitingItemRow = ({ item }) => {
    const styles = useStyles(createStyles);
    const now = useCurrentTime(millisecondsInMinute);
    const { icon, title, caption } = useShallowSelector(describeOutboxItem, item);
    return (
        <View accessible style={styles.row}>
            <AppIcon name={icon} />
            <View style={styles.fill}>
                <View style={styles.titleLine}>
                    <AppText variant="bodyStrong" style={styles.fill}>
                        {title}
                    </AppText>
                    <AppText variant="secondary" isTabular>
                        {formatAge(item.createdAt, now)}
                    </AppText>
                </View>
                <AppText variant="secondary" numberOfLines={1}>
                    {caption}
                </AppText>
                {item.lastError === null ? null : (
                    <AppText variant="secondary" tone="warning">
                        {getUserSentence(item.lastError)}
                    </AppText>
                )}
            </View>
        </View>
    );
};

const createStyles = ({ spacing }) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
    },
    fill: { flex: 1 },
    titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});

export default WaitingItemRow;
