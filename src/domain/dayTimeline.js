// "Your day": the user's timed work on one axis. The day is the calendar day, extended backwards
// over midnight for as long as the work was continuous, so that a night shift stays whole.
import { EntryType } from '@shiftwrench/functions/shared/constants';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfHour } from 'date-fns/startOfHour';
import { partition, range, sortBy, sumBy } from 'es-toolkit';
import { toDateString } from '../utils/calendarDate';
import { getElapsedMinutes, isTimerRunning } from './timer';

export const SegmentKind = Object.freeze({
    LOGGED: 'logged',
    RUNNING: 'running',
    PAUSED: 'paused',
});

/** An interval without work that is at least this long separates two shifts. */
const MIN_SHIFT_GAP_MS = 4 * millisecondsInHour;
/** Shorter gaps and overlaps result from rounding to whole minutes. */
const MIN_SPAN_MS = millisecondsInMinute;
const AXIS_STEP_COUNT = 4;
const MIN_AXIS_STEP_HOURS = 2;

/**
 * @typedef {object} TimelineSpan
 * @property {number} start
 * @property {number} end
 * @property {number} offsetRatio Where it starts on the axis, from 0 to 1.
 * @property {number} widthRatio
 */

/**
 * @typedef {object} DayTimeline
 * @property {TimelineSpan[]} segments By start. Each also has `id` and a SegmentKind as `kind`.
 * @property {TimelineSpan[]} overlaps
 * @property {number[]} ticks Evenly spaced timestamps, from the axis's start to its end.
 * @property {number} totalMinutes All logged labor. The active timer has logged none yet.
 * @property {number} untimedMinutes The part of `totalMinutes` that has no start and end.
 * @property {number} pausedMinutes Pauses inside the segments. Their times are not recorded.
 * @property {number} gapMinutes
 * @property {number} overlapMinutes
 */

function findShiftSegments(segments, now) {
    const dayStart = startOfDay(now).getTime();
    const dayEnd = endOfDay(now).getTime();
    const earliestStart = Math.min(dayStart, now - millisecondsInDay);
    const candidates = segments.filter(({ start, end }) => end > earliestStart && start <= dayEnd);
    const shiftSegments = [];
    let shiftStart = now;
    for (const segment of sortBy(candidates, ['end']).reverse()) {
        if (segment.end <= dayStart && shiftStart - segment.end >= MIN_SHIFT_GAP_MS) {
            break;
        }
        shiftStart = Math.min(shiftStart, segment.start);
        shiftSegments.push({ ...segment, start: Math.max(segment.start, earliestStart) });
    }
    return sortBy(shiftSegments, ['start', 'end']);
}

function findGapsAndOverlaps(segments) {
    const gaps = [];
    const overlaps = [];
    let latestEnd = segments[0]?.start;
    for (const { start, end } of segments) {
        gaps.push({ start: latestEnd, end: start });
        overlaps.push({ start, end: Math.min(end, latestEnd) });
        latestEnd = Math.max(latestEnd, end);
    }
    const isSignificant = ({ start, end }) => end - start >= MIN_SPAN_MS;
    return { gaps: gaps.filter(isSignificant), overlaps: overlaps.filter(isSignificant) };
}

function buildTicks(start, end) {
    const axisStart = startOfHour(start).getTime();
    const stepHours = Math.ceil((end - axisStart) / AXIS_STEP_COUNT / millisecondsInHour);
    const stepMs = Math.max(stepHours, MIN_AXIS_STEP_HOURS) * millisecondsInHour;
    return range(AXIS_STEP_COUNT + 1).map((index) => axisStart + index * stepMs);
}

function positionSpans(spans, ticks) {
    const axisMs = ticks[AXIS_STEP_COUNT] - ticks[0];
    return spans.map((span) => ({
        ...span,
        offsetRatio: (span.start - ticks[0]) / axisMs,
        widthRatio: (span.end - span.start) / axisMs,
    }));
}

function sumSpanMinutes(spans) {
    return Math.round(sumBy(spans, ({ start, end }) => end - start) / millisecondsInMinute);
}

function getPausedMinutes({ start, end, minutes }) {
    return Math.max(0, Math.floor((end - start) / millisecondsInMinute) - minutes);
}

function buildSegments(timedEntries, timer, now) {
    const segments = timedEntries.map((entry) => ({ ...entry, kind: SegmentKind.LOGGED }));
    const timerEnd = timer?.pausedAt ?? now;
    if (timer !== null && timer.startedAt <= timerEnd) {
        segments.push({
            id: 'timer',
            kind: isTimerRunning(timer) ? SegmentKind.RUNNING : SegmentKind.PAUSED,
            start: timer.startedAt,
            end: timerEnd,
            minutes: getElapsedMinutes(timer, now),
        });
    }
    return segments;
}

/**
 * @param {object} options
 * @param {TaskEntry[]} options.entries The user's own entries, of any type and day.
 * @param {ActiveTimer|null} [options.timer]
 * @param {number} options.now
 * @returns {DayTimeline}
 */
export function buildDayTimeline({ entries, timer = null, now }) {
    const [timedEntries, untimedEntries] = partition(
        entries.filter((entry) => entry.type === EntryType.TIME_ENTRY && !entry.isDeleted),
        ({ start, end }) => start !== null && end !== null && start <= end
    );
    const segments = findShiftSegments(buildSegments(timedEntries, timer, now), now);
    const loggedSegments = segments.filter(({ kind }) => kind === SegmentKind.LOGGED);
    const shiftStart = segments[0]?.start ?? now;
    const ticks = buildTicks(shiftStart, Math.max(shiftStart, ...segments.map(({ end }) => end)));
    const { gaps, overlaps } = findGapsAndOverlaps(segments);

    const today = toDateString(now);
    const shiftDate = toDateString(shiftStart);
    const isInShift = ({ workDate, createdAt }) =>
        workDate === today || (workDate === shiftDate && shiftStart - createdAt < MIN_SHIFT_GAP_MS);
    const untimedMinutes = sumBy(untimedEntries.filter(isInShift), (entry) => entry.minutes);
    return {
        segments: positionSpans(segments, ticks),
        overlaps: positionSpans(overlaps, ticks),
        ticks,
        totalMinutes: sumBy(loggedSegments, (segment) => segment.minutes) + untimedMinutes,
        untimedMinutes,
        pausedMinutes: sumBy(segments, getPausedMinutes),
        gapMinutes: sumSpanMinutes(gaps),
        overlapMinutes: sumSpanMinutes(overlaps),
    };
}
