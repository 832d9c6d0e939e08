// The user's labor today on all tasks, whether completed, uploaded or still open.
import { millisecondsInMinute } from 'date-fns/constants';
import { sumBy } from 'es-toolkit';
import { View } from 'react-native';

import { AppText, Panel, SectionHeader } from '../../../components/common';
import { buildDayTimeline } from '../../../domain/dayTimeline';
import { isTimerRunning } from '../../../domain/timer';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useSelector } from '../../../hooks/useSelector';
import { selectOwnEntries } from '../../../store/selectors/entries';
import { useStyles } from '../../../theme';
import { formatTimeRange } from '../../../utils/dateFormat';
import { formatMinutes } from '../../../utils/durationFormat';
import DayTimelineChart from './DayTimelineChart';

/** An entry records how long its timer was paused, but not when, so its segment has no gap. */
function getPausedMinutes({ start, end, minutes, isRunning }) {
    return isRunning ? 0 : Math.max(0, Math.floor((end - start) / millisecondsInMinute) - minutes);
}

const YourDaySection = () => {
    const styles = useStyles(createStyles);
    const entries = useSelector(selectOwnEntries);
    const runningTimer = useSelector(({ timer }) => (isTimerRunning(timer) ? timer : null));
    const now = useCurrentTime(millisecondsInMinute);
    const timeline = buildDayTimeline({ entries, runningTimer, now });
    const { segments, overlaps, totalMinutes, untimedMinutes } = timeline;

    if (segments.length === 0 && totalMinutes === 0) {
        return null;
    }
    const pausedMinutes = sumBy(segments, getPausedMinutes);
    const overlapsText = overlaps.map(({ start, end }) => formatTimeRange(start, end)).join(', ');
    return (
        <View>
            <SectionHeader
                title={
                    totalMinutes > 0
                        ? `Your day · ${formatMinutes(totalMinutes)} logged`
                        : 'Your day'
                }
            />
            <Panel style={styles.panel}>
                {segments.length > 0 ? <DayTimelineChart timeline={timeline} /> : null}
                {pausedMinutes > 0 ? (
                    <AppText variant="secondary">
                        {`The bars include ${formatMinutes(pausedMinutes)} of pauses, which is not logged.`}
                    </AppText>
                ) : null}
                {untimedMinutes > 0 ? (
                    <AppText variant="secondary">
                        {`${formatMinutes(untimedMinutes)} entered by hand, without a time of day.`}
                    </AppText>
                ) : null}
                {overlaps.length > 0 ? (
                    <AppText variant="secondary" tone="warning">
                        {`Check your time: ${overlapsText} is logged twice.`}
                    </AppText>
                ) : null}
            </Panel>
        </View>
    );
};

const createStyles = ({ spacing }) => ({
    panel: { gap: spacing.sm },
});

export default YourDaySection;
