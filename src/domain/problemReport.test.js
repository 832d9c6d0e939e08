import { buildReport } from '../../tests/support/planning';
import { applyPendingConversion, sortOpenReports } from './problemReport';

test('sorts open reports by priority, then newest first', () => {
    const expectedReports = [
        buildReport({ priority: 'urgent', createdAt: 1 }),
        buildReport({ priority: 'normal', createdAt: 3 }),
        buildReport({ priority: 'normal', createdAt: 2 }),
        buildReport({ priority: 'low', createdAt: 4 }),
    ];

    expect(sortOpenReports([...expectedReports].reverse())).toEqual(expectedReports);
});

test("the server's outcome wins over a conversion that is waiting to send", () => {
    const report = buildReport({ status: 'dismissed' });
    const creationItem = { payload: { problemReportId: report.id }, isRefused: false };

    expect(applyPendingConversion(report, [creationItem])).toBe(report);
});
