import { ReportStatus } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { MAX_NOTE_LENGTH } from '@shiftwrench/functions/shared/limits';
import { MANAGER, SAM } from '../../tests/support/builders';
import { createTestServices } from '../../tests/support/createTestServices';
import { buildReport, buildReportInput, buildTaskInput } from '../../tests/support/planning';
import { buildJpegBytes } from '../../tests/support/sampleImages';
import { selectEntries } from '../store/selectors/entries';
import { selectReport } from '../store/selectors/reports';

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
