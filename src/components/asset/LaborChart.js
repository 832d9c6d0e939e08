import { View } from 'react-native';

import { useStyles } from '../../theme';
import { formatMonthInitial, formatMonthYear } from '../../utils/dateFormat';
import { formatMinutes, formatMinutesInWords } from '../../utils/durationFormat';
import { AppText, Panel } from '../common';

const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 2;

function describeBars(bars) {
    return bars
        .filter((bar) => bar.laborMinutes > 0)
        .map((bar) => `${formatMonthYear(bar.date)}: ${formatMinutesInWords(bar.laborMinutes)}`)
        .join(', ');
}

/** `bars` come from `buildLaborChart`, and at least one has labor. `note` qualifies them. */
const LaborChart = ({ bars, note }) => {
    const styles = useStyles(createStyles);
    const tallestBar = bars.findLast((bar) => bar.heightRatio === 1);
    return (
        <Panel style={styles.panel}>
            <View
                accessible
                role="img"
                aria-label={`Labor by month. ${describeBars(bars)}`}
                style={styles.chart}
            >
                {bars.map(({ date, heightRatio, isCurrentMonth }) => (
                    <View key={date} style={styles.column}>
                        <View
                            style={[
                                styles.bar,
                                isCurrentMonth && styles.currentBar,
                                { height: Math.max(MIN_BAR_HEIGHT, heightRatio * MAX_BAR_HEIGHT) },
                            ]}
                        />
                        <AppText
                            variant="caption"
                            tone={isCurrentMonth ? 'accent' : 'secondary'}
                            isCentered
                        >
                            {formatMonthInitial(date)}
                        </AppText>
                    </View>
                ))}
            </View>
            <AppText variant="secondary">
                {note ??
                    `Most in ${formatMonthYear(tallestBar.date)}: ${formatMinutes(tallestBar.laborMinutes)}`}
            </AppText>
        </Panel>
    );
};

const createStyles = ({ colors, isDark, spacing }) => ({
    panel: { gap: spacing.sm },
    chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
    column: { flex: 1, gap: spacing.xs },
    bar: { borderRadius: 3, backgroundColor: isDark ? colors.accentFill : colors.accentMuted },
    currentBar: { backgroundColor: colors.accent },
});

export default LaborChart;
