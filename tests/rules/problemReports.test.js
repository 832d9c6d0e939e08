import { Collection, Priority, ReportStatus } from '@shiftwrench/functions/shared/constants';
import { MAX_DESCRIPTION_LENGTH } from '@shiftwrench/functions/shared/limits';
import { problemReportSchema } from '@shiftwrench/functions/shared/requestSchemas';
import { omit } from 'es-toolkit';
import { COLLEAGUE, MANAGER, OTHER_SITE_ID, OWNER } from './support/callers';
import { WORK_TIME, buildReport, buildUpdate, seedReport } from './support/documents';
import {
    ID_SAMPLES,
    buildEnumSamples,
    buildFieldCases,
    buildTextSamples,
} from './support/fieldSamples';
import {
    ALLOWED,
    DENIED,
    attemptCreate,
    attemptSet,
    attemptUpdate,
    setUpRulesEnvironment,
} from './support/rulesEnvironment';

/** Values that a client can write neither in a new report nor in an update. */
const PROTECTED_FIELD_CASES = [
    ['siteId', OTHER_SITE_ID],
    ['authorId', COLLEAGUE.id],
    ['status', ReportStatus.CONVERTED],
    ['resolvedBy', MANAGER.id],
    ['resolvedAt', WORK_TIME],
    ['convertedTaskId', 'task-1'],
    ['dismissalReason', 'Duplicate'],
    ['unknownField', 1],
];

function attemptCreateReport(report) {
    return attemptCreate(OWNER, Collection.PROBLEM_REPORTS, report);
}

setUpRulesEnvironment();

describe('a new report', () => {
    const fieldCases = buildFieldCases(problemReportSchema, {
        assetId: ID_SAMPLES,
        sourceTaskId: ID_SAMPLES,
        description: buildTextSamples(MAX_DESCRIPTION_LENGTH),
        priority: buildEnumSamples(Priority),
    });

    test.each(fieldCases)(
        'whose $field is $label is $expected',
        async ({ field, value, expected }) => {
            expect(await attemptCreateReport(buildReport({ [field]: value }))).toBe(expected);
        }
    );

    test.each([...PROTECTED_FIELD_CASES, ['isDeleted', true]])(
        'that overrides %s is denied',
        async (field, value) => {
            expect(await attemptCreateReport(buildReport({ [field]: value }))).toBe(DENIED);
        }
    );

    test.each(Object.keys(buildReport()))('without %s is denied', async (field) => {
        expect(await attemptCreateReport(omit(buildReport(), [field]))).toBe(DENIED);
    });

    test('with an invalid id is denied', async () => {
        const path = `${Collection.PROBLEM_REPORTS}/report 1`;

        expect(await attemptSet(OWNER, path, buildReport())).toBe(DENIED);
    });
});

describe("the author's update", () => {
    test.each([
        ['description', 'Oil under the motor', ALLOWED],
        ['description', '', DENIED],
        ['priority', Priority.URGENT, ALLOWED],
        ['priority', 'unknown', DENIED],
        ['isDeleted', true, ALLOWED],
    ])('of %s to %j is %s', async (field, value, expected) => {
        expect(
            await attemptUpdate(OWNER, await seedReport(), buildUpdate({ [field]: value }))
        ).toBe(expected);
    });

    test.each([
        ...PROTECTED_FIELD_CASES,
        ['assetId', 'asset-2'],
        ['sourceTaskId', 'task-2'],
        ['createdAt', WORK_TIME + 1],
    ])('that changes %s is denied', async (field, value) => {
        expect(
            await attemptUpdate(OWNER, await seedReport(), buildUpdate({ [field]: value }))
        ).toBe(DENIED);
    });

    test.each([ReportStatus.CONVERTED, ReportStatus.DISMISSED])(
        'of a %s report is denied',
        async (status) => {
            const path = await seedReport({ status });

            expect(await attemptUpdate(OWNER, path, buildUpdate({ isDeleted: true }))).toBe(DENIED);
        }
    );

    test('that restores a deleted report is denied', async () => {
        const path = await seedReport({ isDeleted: true });

        expect(await attemptUpdate(OWNER, path, buildUpdate({ isDeleted: false }))).toBe(DENIED);
    });
});

test('a manager cannot resolve a report with a direct write', async () => {
    const update = buildUpdate({
        status: ReportStatus.DISMISSED,
        resolvedBy: MANAGER.id,
        resolvedAt: WORK_TIME,
        dismissalReason: 'Duplicate',
    });

    expect(await attemptUpdate(MANAGER, await seedReport(), update)).toBe(DENIED);
});
