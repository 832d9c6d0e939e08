/** @jest-environment ./tests/support/timeZoneEnvironment.js */
/* global setTimeZone */
import { buildLaborChart } from './laborChart';

const TODAY = '2027-01-31';

describe.each(['Asia/Kolkata', 'America/Los_Angeles'])('in %s', (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));

    test('the first bar sums the whole month 11 months ago', () => {
        const dates = ['2026-01-31', '2026-02-01', '2026-02-28', '2026-03-01'];
        const { bars } = buildLaborChart(
            dates.map((date) => ({ date, laborMinutes: 30 })),
            TODAY
        );
        expect(bars[0]).toMatchObject({ date: '2026-02-01', laborMinutes: 60 });
    });

    test('the twelfth bar is the current month', () => {
        expect(buildLaborChart([], TODAY).bars.slice(11)).toMatchObject([
            { date: '2027-01-01', isCurrentMonth: true },
        ]);
    });
});

test('heights are relative to the month with the most labor', () => {
    const items = [
        { date: '2026-12-05', laborMinutes: 120 },
        { date: '2027-01-05', laborMinutes: 30 },
    ];
    const { bars } = buildLaborChart(items, TODAY);
    expect(bars.slice(-3).map((bar) => bar.heightRatio)).toEqual([0, 1, 0.25]);
});

test('an empty history has bars of height 0', () => {
    expect(buildLaborChart([], TODAY).bars[0].heightRatio).toBe(0);
});

test('the total excludes older and deleted items', () => {
    const items = [
        { date: '2026-01-05', laborMinutes: 100 },
        { date: '2027-01-05', laborMinutes: 10, isDeleted: true },
        { date: '2027-01-05', laborMinutes: 1 },
    ];
    expect(buildLaborChart(items, TODAY).totalMinutes).toBe(1);
});
