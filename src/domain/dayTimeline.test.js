/** @jest-environment ./tests/support/timeZoneEnvironment.js */
/* global setTimeZone */
import { EntryType } from '@shiftwrench/functions/shared/constants';
import { buildDayTimeline, SegmentKind } from './dayTimeline';
import { buildPausedTimer, buildResumedTimer, buildRunningTimer } from './timer';

/** `dayAndTime` is a local time in January 2027, such as "08T07:30". */
const parseTime = (dayAndTime) => Date.parse(`2027-01-${dayAndTime}`);

function buildTimedEntry(startText, endText) {
    const [start, end] = [startText, endText].map(parseTime);
    return {
        id: startText,
        type: EntryType.TIME_ENTRY,
        start,
        end,
        minutes: (end - start) / 60_000,
    };
}

function buildManualEntry(workDate, createdAtText) {
    return {
        type: EntryType.TIME_ENTRY,
        start: null,
        end: null,
        minutes: 30,
        workDate,
        createdAt: parseTime(createdAtText),
    };
}

function buildTimeline(entries, nowText = '08T15:00') {
    return buildDayTimeline({ entries, now: parseTime(nowText) });
}

function buildTimer(startText) {
    return buildRunningTimer({ taskId: 'task', now: parseTime(startText) });
}

function buildTimerTimeline(timer, nowText) {
    return buildDayTimeline({ entries: [], timer, now: parseTime(nowText) });
}

describe.each(['Asia/Kolkata', 'America/Los_Angeles'])('in %s', (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));

    test('the axis starts on a whole hour and covers the work', () => {
        const { ticks } = buildTimeline([buildTimedEntry('08T05:20', '08T14:00')]);
        expect(ticks.map((tick) => new Date(tick).getHours())).toEqual([5, 8, 11, 14, 17]);
    });

    test('a segment is positioned on the axis', () => {
        const { segments } = buildTimeline([buildTimedEntry('08T07:30', '08T09:30')]);
        expect(segments).toMatchObject([{ offsetRatio: 0.5 / 8, widthRatio: 2 / 8 }]);
    });

    test('the time between two entries is a gap', () => {
        const entries = [
            buildTimedEntry('08T09:00', '08T10:00'),
            buildTimedEntry('08T07:00', '08T08:15'),
        ];
        expect(buildTimeline(entries).gapMinutes).toBe(45);
    });

    test('an entry inside another is an overlap and opens no gap', () => {
        const entries = [
            buildTimedEntry('08T07:00', '08T10:00'),
            buildTimedEntry('08T08:00', '08T08:30'),
            buildTimedEntry('08T10:00', '08T11:00'),
        ];
        expect(buildTimeline(entries)).toMatchObject({ overlapMinutes: 30, gapMinutes: 0 });
    });

    test('a night shift stays whole after midnight', () => {
        const entries = [
            buildTimedEntry('07T22:00', '07T23:00'),
            buildManualEntry('2027-01-07', '07T23:10'),
            buildTimedEntry('07T23:30', '08T00:45'),
        ];
        expect(buildTimeline(entries, '08T06:00').totalMinutes).toBe(60 + 30 + 75);
    });

    test("yesterday's day shift is excluded", () => {
        const entries = [
            buildTimedEntry('07T14:00', '07T16:00'),
            buildManualEntry('2027-01-07', '08T07:10'),
            buildTimedEntry('08T07:00', '08T08:00'),
        ];
        expect(buildTimeline(entries, '08T09:00').totalMinutes).toBe(60);
    });

    test('manual time counts without a segment', () => {
        expect(buildTimeline([buildManualEntry('2027-01-08', '08T09:00')])).toMatchObject({
            segments: [],
            totalMinutes: 30,
            untimedMinutes: 30,
        });
    });
});

test('a deleted entry is excluded', () => {
    const entry = { ...buildTimedEntry('08T07:00', '08T08:00'), isDeleted: true };
    expect(buildTimeline([entry]).totalMinutes).toBe(0);
});

test('a running timer is a segment that ends now', () => {
    expect(buildTimerTimeline(buildTimer('08T13:00'), '08T13:42').segments).toMatchObject([
        { kind: SegmentKind.RUNNING, end: parseTime('08T13:42') },
    ]);
});

test('a paused timer is a segment that ends at the pause', () => {
    const timer = buildPausedTimer(buildTimer('08T13:00'), parseTime('08T13:20'));
    expect(buildTimerTimeline(timer, '08T14:00').segments).toMatchObject([
        { kind: SegmentKind.PAUSED, end: parseTime('08T13:20') },
    ]);
});

test("a resumed timer's pause counts in pausedMinutes", () => {
    const pausedTimer = buildPausedTimer(buildTimer('08T13:00'), parseTime('08T13:20'));
    const timer = buildResumedTimer(pausedTimer, parseTime('08T13:50'));
    expect(buildTimerTimeline(timer, '08T14:00').pausedMinutes).toBe(30);
});

test('the timer does not count in totalMinutes', () => {
    expect(buildTimerTimeline(buildTimer('08T13:00'), '08T13:42').totalMinutes).toBe(0);
});

test('a timer that starts after now has no segment', () => {
    expect(buildTimerTimeline(buildTimer('08T10:00'), '08T09:00').segments).toEqual([]);
});

test('a segment across the end of daylight saving has its elapsed width', () => {
    setTimeZone('America/New_York');
    const start = Date.parse('2027-11-07T01:30-04:00');
    const end = Date.parse('2027-11-07T01:15-05:00');
    const entries = [{ type: EntryType.TIME_ENTRY, start, end, minutes: 45 }];
    expect(buildDayTimeline({ entries, now: end }).segments).toMatchObject([
        { widthRatio: 0.75 / 8 },
    ]);
});
