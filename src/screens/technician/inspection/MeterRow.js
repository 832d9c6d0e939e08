import { useWindowDimensions, View } from 'react-native';

import { AppIcon, AppText, Touchable } from '../../../components/common';
import { useSelector } from '../../../hooks/useSelector';
import { selectToday } from '../../../store/selectors/session';
import { useStyles } from '../../../theme';
import { toDateString } from '../../../utils/calendarDate';
import { formatDayMonth } from '../../../utils/dateFormat';
import { formatQuantity } from '../../../utils/numberFormat';
import Sparkline from './Sparkline';

/** At a font scale of 1. The reading wraps under a name that would get less. */
const MIN_NAME_WIDTH = 80;
/** At a font scale of 1. Aligns the trends of values up to this width. */
const MIN_VALUE_WIDTH = 72;

/** A meter's latest value, date and trend. With `onAddReading`, the row is a button. */
const MeterRow = ({ series: { name, unit, readings, latestReading }, onAddReading }) => {
    const styles = useStyles(createStyles);
    const { fontScale } = useWindowDimensions();
    const today = useSelector(selectToday);
    const { readAt, value } = latestReading;
    const dateText = toDateString(readAt) === today ? 'Today' : formatDayMonth(readAt, today);
    const valueText = formatQuantity(value, unit);
    const content = (
        <>
            <View style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
                <AppText variant="bodyStrong">{name}</AppText>
                <AppText variant="secondary">{dateText}</AppText>
            </View>
            <View style={styles.reading}>
                <Sparkline readings={readings} />
                <AppText
                    tone="secondary"
                    isTabular
                    style={[styles.value, { minWidth: MIN_VALUE_WIDTH * fontScale }]}
                >
                    {valueText}
                </AppText>
                {onAddReading ? <AppIcon name="plus-circle-outline" tone="accent" /> : null}
            </View>
        </>
    );

    if (!onAddReading) {
        return (
            <View accessible style={styles.row}>
                {content}
            </View>
        );
    }
    return (
        <Touchable
            label={`Add a reading: ${name}, ${valueText}, ${dateText}`}
            feedback="highlight"
            onPress={onAddReading}
            style={styles.row}
        >
            {content}
        </Touchable>
    );
};

const createStyles = ({ spacing }) => ({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        columnGap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
    },
    name: { flexGrow: 1, flexShrink: 1 },
    reading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
    value: { flexShrink: 1, textAlign: 'right' },
});

export default MeterRow;
