import { millisecondsInDay } from 'date-fns/constants';
import { Collection, FunctionName, ReportStatus } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { MAX_NOTE_LENGTH } from '@shiftwrench/functions/shared/limits';
import { MANAGER, SAM, TEST_TIME } from '../../tests/support/builders';
import { createTestServices } from '../../tests/support/createTestServices';
import {
    buildReport,
    buildReportInput,
    buildTaskInput,
    buildUnconfirmedConversion,
} from '../../tests/support/planning';
import { buildJpegBytes } from '../../tests/support/sampleImages';
import { selectEntries } from '../store/selectors/entries';
import { selectListedReports, selectReport } from '../store/selectors/reports';

const REPORT_ID = 'report-leak';

let device;

function createReport(fields) {
    return device.problemReportService.createReport(
        buildReportInput({ reportId: REPORT_ID, ...fields })
    );
}

describe('createReport', () => {
    beforeEach(async () => {
        device = await createTestServices();
    });

    test('keeps a report saved offline across a restart', async () => {
        await createReport();

        await device.restartApp();

        expect(selectReport(device.getState(), REPORT_ID)).toMatchObject({
            ...buildReportInput(),
            authorId: SAM.id,
            status: ReportStatus.OPEN,
        });
    });

    test('queues one report for two calls with one reportId', async () => {
        await Promise.all([createReport(), createReport()]);

        expect(device.getState().outbox.getAll()).toHaveLength(1);
    });

    test.each([
        ['assetId', null, ErrorCode.ASSET_REQUIRED],
        ['description', ' \n ', ErrorCode.DESCRIPTION_EMPTY],
    ])('refuses %s %j', async (field, value, code) => {
        await expect(createReport({ [field]: value })).rejects.toMatchObject({
            code,
            details: { field },
        });
    });
});

describe('discardReportDraft', () => {
    beforeEach(async () => {
        device = await createTestServices();
        const uri = device.files.createCacheFile(buildJpegBytes());
        await device.mediaService.addPhoto({ reportId: REPORT_ID, uri });
    });

    test("deletes the form's photos", async () => {
        await device.problemReportService.discardReportDraft({ reportId: REPORT_ID });

        expect(selectEntries(device.getState(), REPORT_ID)).toEqual([]);
    });

    test('keeps the photos of a report that has been saved', async () => {
        await createReport();

        await device.problemReportService.discardReportDraft({ reportId: REPORT_ID });

        expect(selectEntries(device.getState(), REPORT_ID)).toHaveLength(1);
    });
});

describe('dismissReport', () => {
    const problemReports = [buildReport({ id: REPORT_ID })];

    function dismissReport(fields) {
        const input = { reportId: REPORT_ID, dismissalReason: 'Already fixed', ...fields };
        return device.problemReportService.dismissReport(input);
    }

    beforeEach(async () => {
        device = await createTestServices({ user: MANAGER, problemReports });
    });

    test('shows the outcome before it is sent', async () => {
        await dismissReport();

        expect(selectReport(device.getState(), REPORT_ID)).toMatchObject({
            status: ReportStatus.DISMISSED,
            dismissalReason: 'Already fixed',
            resolvedBy: MANAGER.id,
        });
    });

    test.each([
        ['a blank reason', { dismissalReason: ' ' }, ErrorCode.REASON_EMPTY],
        [
            'an overlong reason',
            { dismissalReason: 'x'.repeat(MAX_NOTE_LENGTH + 1) },
            ErrorCode.TEXT_TOO_LONG,
        ],
        ['an unknown report', { reportId: 'report-unknown' }, ErrorCode.REPORT_NOT_FOUND],
    ])('refuses %s', async (_title, fields, code) => {
        await expect(dismissReport(fields)).rejects.toMatchObject({ code });
    });

    test('refuses a report whose task is waiting to send', async () => {
        await device.assignmentService.createTask(buildTaskInput({ problemReportId: REPORT_ID }));

        await expect(dismissReport()).rejects.toMatchObject({
            code: ErrorCode.REPORT_ALREADY_RESOLVED,
        });
    });

    test('refuses a technician', async () => {
        device = await createTestServices({ user: SAM, problemReports });

        await expect(dismissReport()).rejects.toMatchObject({
            code: ErrorCode.MANAGER_ROLE_REQUIRED,
        });
    });
});

describe('resumeConversions', () => {
    async function createDeviceWithCallSpy(user) {
        const problemReports = [buildUnconfirmedConversion({ id: REPORT_ID })];
        device = await createTestServices({ user, problemReports });
        return jest.spyOn(device.serverService, 'callFunction').mockResolvedValue({});
    }

    async function resumeAfterMinutes(minutes) {
        device.clock.advanceMinutes(minutes);
        await device.problemReportService.resumeConversions();
    }

    test("resumes another device's conversion after 10 minutes", async () => {
        const callFunction = await createDeviceWithCallSpy(MANAGER);

        await resumeAfterMinutes(10);

        expect(callFunction.mock.calls).toEqual([
            [FunctionName.RESUME_CONVERSION, { reportId: REPORT_ID }],
        ]);
    });

    test.each([
        ['within 10 minutes of the conversion', MANAGER, 9],
        ["on a technician's device", SAM, 10],
    ])('makes no call %s', async (_title, user, minutes) => {
        const callFunction = await createDeviceWithCallSpy(user);

        await resumeAfterMinutes(minutes);

        expect(callFunction).not.toHaveBeenCalled();
    });

    test('waits 10 minutes between attempts', async () => {
        const callFunction = await createDeviceWithCallSpy(MANAGER);

        for (const minutes of [10, 9, 1]) {
            await resumeAfterMinutes(minutes);
        }

        expect(callFunction).toHaveBeenCalledTimes(2);
    });
});

describe('a report that another manager dismissed', () => {
    async function receiveDismissal(resolvedAt) {
        const outcome = { status: ReportStatus.DISMISSED, resolvedBy: 'robin', resolvedAt };
        device = await createTestServices({ user: MANAGER });
        await device.snapshotService.storeDocuments(Collection.PROBLEM_REPORTS, [
            buildReport({ id: REPORT_ID, ...outcome }),
        ]);
    }

    test('stays listed after a restart', async () => {
        await receiveDismissal(TEST_TIME);

        await device.restartApp();

        expect(selectListedReports(device.getState())).toMatchObject([{ id: REPORT_ID }]);
    });

    test('is not listed after 15 days', async () => {
        await receiveDismissal(TEST_TIME - 15 * millisecondsInDay);

        expect(selectListedReports(device.getState())).toEqual([]);
    });
});
