import { attempt } from 'es-toolkit';
import { ErrorCode } from '../shared/errors.js';
import { parseImportBody } from './parseImportBody.js';

const PART = { id: 'part-1', version: 1, partNumber: '6205-2RS', qtyOnHand: 4 };
const READING = { id: 'reading-1', version: 1, assetId: 'asset-1', name: 'Run hours', value: 12 };
const STEP = { id: 'step-1', type: 'check', label: 'Lock out' };
const TASK = {
    id: 'task-1',
    version: 1,
    workOrderId: 'work-order-1',
    assetId: 'asset-1',
    description: 'Replace the seal',
    priority: 'normal',
    dueDate: '2027-03-10',
};

function parseRecords(recordsByCollection) {
    return parseImportBody({ siteId: 'site-1', ...recordsByCollection }).recordsByCollection;
}

test('gives an absent or null optional field its default', () => {
    const { tasks } = parseRecords({ tasks: [{ ...TASK, checklist: null }] });

    expect(tasks).toMatchObject([
        { isDeleted: false, assigneeId: null, estimatedMinutes: null, checklist: [] },
    ]);
});

test('drops the fields that the CMMS does not own', () => {
    const { tasks } = parseRecords({ tasks: [{ ...TASK, status: 'uploaded' }] });

    expect(tasks[0]).not.toHaveProperty('status');
});

test('trims padded text', () => {
    const { parts } = parseRecords({ parts: [{ ...PART, barcode: ' 00123\r\n' }] });

    expect(parts[0].barcode).toBe('00123');
});

test.each([
    ['an id with a path separator', { parts: [{ ...PART, id: 'a/b' }] }, 'parts.0.id'],
    ['a numeric barcode', { parts: [{ ...PART, barcode: 123 }] }, 'parts.0.barcode'],
    ['an impossible date', { tasks: [{ ...TASK, dueDate: '2027-02-30' }] }, 'tasks.0.dueDate'],
    ['a repeated step id', { tasks: [{ ...TASK, checklist: [STEP, STEP] }] }, 'tasks.0.checklist'],
    [
        'an instant without an offset',
        { meterReadings: [{ ...READING, readAt: '2027-03-10T08:00:00' }] },
        'meterReadings.0.readAt',
    ],
    ['a misspelled collection', { workorders: [] }, ''],
])('reports the path of %s', (_, recordsByCollection, path) => {
    const [error] = attempt(() => parseRecords(recordsByCollection));

    expect(error.details.issues).toMatchObject([{ path }]);
});

test('refuses more than 500 records across all collections', () => {
    const [error] = attempt(() => parseRecords({ parts: Array(500).fill(PART), tasks: [TASK] }));

    expect(error.code).toBe(ErrorCode.LIMIT_EXCEEDED);
});
