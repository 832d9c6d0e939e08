import { EntryType } from '@shiftwrench/functions/shared/constants';
import { millisecondsInMinute } from 'date-fns/constants';
import { getHours } from 'date-fns/getHours';
import { startOfDay } from 'date-fns/startOfDay';

import { MetricBar, PageHeading } from '../../../components/common';
import { buildDayTimeline } from '../../../domain/dayTimeline';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useIsVeryShortWindow } from '../../../hooks/useIsShortWindow';
import { useSelector, useShallowSelector } from '../../../hooks/useSelector';
import { selectOwnEntriesOfType } from '../../../store/selectors/entries';
import { selectProfile, selectToday } from '../../../store/selectors/session';
import { selectCompletionTimes, selectOwnTaskCounts } from '../../../store/selectors/taskLists';
import { formatDateHeading } from '../../../utils/dateFormat';
import { formatMinutes } from '../../../utils/durationFormat';
import { formatNumber } from '../../../utils/numberFormat';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

function getGreeting(now) {
    const hour = getHours(now);
    if (hour < AFTERNOON_START_HOUR) {
        return 'Good morning';
    }
    return hour < EVENING_START_HOUR ? 'Good afternoon' : 'Good evening';
}

/** Accepts "Sam Rivera" and "Rivera, Sam", since a CMMS may store either. */
function getFirstName(displayName) {
    const [leadingName, nameAfterComma] = displayName.split(',').map((part) => part.trim());
    const isFamilyNameFirst = nameAfterComma && !leadingName.includes(' ');
    return (isFamilyNameFirst ? nameAfterComma : leadingName).split(' ')[0];
}

/** The greeting and the day's metrics. As on Summary, a night shift counts as one day. */
const DayOverview = () => {
    const now = useCurrentTime(millisecondsInMinute);
    const today = useSelector(selectToday);
    const { displayName, siteName } = useSelector(selectProfile);
    const { todoCount, overdueCount } = useShallowSelector(selectOwnTaskCounts);
    const completionTimes = useShallowSelector(selectCompletionTimes);
    const entries = useSelector(selectOwnEntriesOfType, EntryType.TIME_ENTRY);
    const timer = useSelector((state) => state.timer);
    // The greeting would push the first card out of a very short window.
    const hasGreeting = !useIsVeryShortWindow();

    const { segments, totalMinutes } = buildDayTimeline({ entries, timer, now });
    const shiftStart = Math.min(startOfDay(now).getTime(), segments[0]?.start ?? now);
    const doneCount = completionTimes.filter((completedAt) => completedAt >= shiftStart).length;

    return (
        <>
            {hasGreeting ? (
                <PageHeading
                    title={`${getGreeting(now)}, ${getFirstName(displayName)}`}
                    subtitle={`${formatDateHeading(today)} · ${siteName}`}
                />
            ) : null}
            <MetricBar
                metrics={[
                    { label: 'To do', value: formatNumber(todoCount) },
                    {
                        label: 'Overdue',
                        value: formatNumber(overdueCount),
                        tone: overdueCount > 0 ? 'danger' : undefined,
                    },
                    { label: 'Done', value: formatNumber(doneCount) },
                    { label: 'Logged', value: formatMinutes(totalMinutes) },
                ]}
            />
        </>
    );
};

export default DayOverview;
