import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/common';
import { SegmentKind } from '../../../domain/dayTimeline';
import { useStyles } from '../../../theme';
import { formatHour, formatTimeRange } from '../../../utils/dateFormat';
import { formatMinutes } from '../../../utils/durationFormat';

const { LOGGED, RUNNING, PAUSED } = SegmentKind;
/** With larger text, only every second tick has the space for its label. */
const MAX_ALL_TICKS_FONT_SCALE = 1.1;

function getSpanPosition({ offsetRatio, widthRatio }) {
    return { left: `${offsetRatio * 100}%`, width: `${widthRatio * 100}%` };
}

/** Centers a label on its time. The first and last labels end at the chart's edges. */
function getTickPosition(index, tickCount) {
    const widthPercent = 100 / (tickCount - 1);
    const width = `${widthPercent}%`;
    const overlapMargin = `${-widthPercent / 2}%`;
    if (index === 0) {
        return { width, marginRight: overlapMargin, textAlign: 'left' };
    }
    if (index === tickCount - 1) {
        return { width, marginLeft: overlapMargin, textAlign: 'right' };
    }
    return { width, textAlign: 'center' };
}

/** `kind` names the style of an item's swatch. */
function buildLegendItems({ segments, totalMinutes, untimedMinutes, gapMinutes, overlapMinutes }) {
    const timedMinutes = totalMinutes - untimedMinutes;
    const hasSegment = (kind) => segments.some((segment) => segment.kind === kind);
    return [
        timedMinutes > 0 && { kind: LOGGED, label: `${formatMinutes(timedMinutes)} timed` },
        hasSegment(RUNNING) && { kind: RUNNING, label: 'Running now' },
        hasSegment(PAUSED) && { kind: PAUSED, label: 'Paused, not logged yet' },
        gapMinutes > 0 && { kind: 'gap', label: `${formatMinutes(gapMinutes)} in gaps` },
        overlapMinutes > 0 && {
            kind: 'overlap',
            label: `${formatMinutes(overlapMinutes)} overlapping`,
        },
    ].filter(Boolean);
}

/** Draws a DayTimeline that has at least one segment. */
const DayTimelineChart = ({ timeline }) => {
    const styles = useStyles(createStyles);
    const { segments, overlaps, ticks } = timeline;
    const tickStep = useWindowDimensions().fontScale > MAX_ALL_TICKS_FONT_SCALE ? 2 : 1;
    const labeledTicks = ticks.filter((_tick, index) => index % tickStep === 0);
    const rangesText = segments.map(({ start, end }) => formatTimeRange(start, end)).join(', ');
    return (
        <>
            <View
                accessible
                role="img"
                aria-label={`Timed work: ${rangesText}`}
                style={styles.chart}
            >
                <View style={styles.track}>
                    {segments.map((segment) => (
                        <View
                            key={segment.id}
                            style={[styles.span, styles[segment.kind], getSpanPosition(segment)]}
                        />
                    ))}
                    {overlaps.map((overlap, index) => (
                        <View
                            key={index}
                            style={[styles.span, styles.overlap, getSpanPosition(overlap)]}
                        />
                    ))}
                </View>
                <View style={styles.axis}>
                    {labeledTicks.map((tick, index) => (
                        <AppText
                            key={tick}
                            variant="caption"
                            isTabular
                            style={getTickPosition(index, labeledTicks.length)}
                        >
                            {formatHour(tick)}
                        </AppText>
                    ))}
                </View>
            </View>
            <View style={styles.legend}>
                {buildLegendItems(timeline).map(({ kind, label }) => (
                    <View key={kind} style={styles.legendItem}>
                        <View style={[styles.swatch, styles[kind]]} />
                        <AppText variant="caption">{label}</AppText>
                    </View>
                ))}
            </View>
        </>
    );
};

const createStyles = ({ colors, radii, spacing }) => ({
    chart: { gap: spacing.xs },
    track: {
        height: 22,
        overflow: 'hidden',
        borderRadius: radii.badge,
        backgroundColor: colors.mutedFill,
    },
    span: {
        position: 'absolute',
        height: '100%',
        minWidth: 4,
        borderRadius: 4,
        borderRightWidth: 1,
        borderColor: colors.surface,
    },
    logged: { backgroundColor: colors.accentFill },
    running: { backgroundColor: colors.success },
    // The paused and gap fills have under 3:1 contrast, so they need an outline.
    paused: { borderWidth: 1, borderColor: colors.accent, backgroundColor: colors.accentMuted },
    gap: { borderWidth: 1, borderColor: colors.textTertiary, backgroundColor: colors.mutedFill },
    overlap: { backgroundColor: colors.warning },
    axis: { flexDirection: 'row' },
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
    legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    swatch: { width: 10, height: 10, borderRadius: 3 },
});

export default DayTimelineChart;
