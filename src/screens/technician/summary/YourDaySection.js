// The user's labor today on all tasks, whether completed, uploaded or still open.
import { millisecondsInMinute } from 'date-fns/constants';
import { View } from 'react-native';

import { AppText, Panel, SectionHeader } from '../../../components/common';
import { buildDayTimeline } from '../../../domain/dayTimeline';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useSelector } from '../../../hooks/useSelector';
import { selectOwnEntries } from '../../../store/selectors/entries';
import { useStyles } from '../../../theme';
import { formatTimeRange } from '../../../utils/dateFormat';
import { formatMinutes } from '../../../utils/durationFormat';
import DayTimelineChart from './DayTimelineChart';

const YourDaySection = () => {
    const styles = useStyles(createStyles);
    const entries = useSelector(selectOwnEntries);
    const timer = useSelector((state) => state.timer);
    const now = useCurrentTime(millisecondsInMinute);
    const timeline = buildDayTimeline({ entries, timer, now });
    const { segments, overlaps, totalMinutes, untimedMinutes, pausedMinutes } = timeline;

    if (segments.length === 0 && totalMinutes === 0) {
        return null;
    }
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
                        {`The bars include about ${formatMinutes(pausedMinutes)} of pauses, which are not logged.`}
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
