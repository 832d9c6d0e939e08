import { EntryType, SubmissionKind } from '../shared/constants.js';
import { buildCmmsSubmission, buildHistoryItem, buildReceipt } from './submissionRecords.js';

const COMPLETION = { id: 'submission-1', kind: SubmissionKind.COMPLETION };

test("sends an entry's own fields to the CMMS, with instants as ISO 8601", () => {
    const fields = {
        id: 'a',
        type: EntryType.TIME_ENTRY,
        end: null,
        minutes: 5,
        source: 'timer',
        workDate: '2027-03-10',
    };
    const isoInstant = '2027-03-10T08:00:00.000Z';
    const instant = Date.parse(isoInstant);
    const entry = { ...fields, createdAt: instant, start: instant, lastDeviceId: 'device-1' };

    expect(buildCmmsSubmission(COMPLETION, [entry]).entries).toEqual([
        { ...fields, createdAt: isoInstant, start: isoInstant },
    ]);
});

test("sends a photo's own key, whatever key its author stored", () => {
    const photo = { id: 'a', siteId: 'site-1', type: EntryType.PHOTO, caption: '', takenAt: 0 };

    const { entries } = buildCmmsSubmission(COMPLETION, [{ ...photo, remoteKey: 'site-2/b.jpg' }]);

    expect(entries).toMatchObject([{ remoteKey: 'site-1/a.jpg' }]);
});

test('counts a part that was added twice once on the receipt', () => {
    const partUsage = { type: EntryType.PART_USAGE, partId: 'part-1' };

    expect(buildReceipt(COMPLETION, [partUsage, partUsage], {}).partCount).toBe(1);
});

test("records a completion without entries under the task's title", () => {
    const task = { description: 'Inspect the guard\r\nBoth sides.' };

    expect(buildHistoryItem(COMPLETION, [], task)).toMatchObject({
        summary: 'Inspect the guard',
        laborMinutes: 0,
    });
});
