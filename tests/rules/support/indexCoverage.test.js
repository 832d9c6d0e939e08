import { DOCUMENT_ID } from '../../../src/domain/queries';
import { buildCompositeIndex } from './indexCoverage';

const SITE_FILTER = ['siteId', '==', 'site-1'];

function getIndexFields(orderBy) {
    const { fields } = buildCompositeIndex('tasks', { filters: [SITE_FILTER], orderBy });
    return fields.map(({ fieldPath, order }) => `${fieldPath} ${order}`);
}

test('equality filters in document id order require no composite index', () => {
    const filters = [SITE_FILTER, ['status', 'in', ['queued', 'assigned']]];

    expect(buildCompositeIndex('tasks', { filters, orderBy: [[DOCUMENT_ID, 'asc']] })).toBeNull();
});

test('the sort fields follow the equality fields', () => {
    expect(getIndexFields([['dueDate', 'desc']])).toEqual([
        'siteId ASCENDING',
        'dueDate DESCENDING',
    ]);
});

test.each([
    ['desc', ['siteId ASCENDING', 'dueDate DESCENDING']],
    ['asc', ['siteId ASCENDING', 'dueDate DESCENDING', '__name__ ASCENDING']],
])(
    'the document id is listed only if its direction (%s) differs from the last field',
    (direction, expected) => {
        expect(
            getIndexFields([
                ['dueDate', 'desc'],
                [DOCUMENT_ID, direction],
            ])
        ).toEqual(expected);
    }
);

test('a range filter throws instead of passing unchecked', () => {
    const query = { filters: [['dueDate', '<', '2027-03-10']], orderBy: [] };

    expect(() => buildCompositeIndex('tasks', query)).toThrow('operator "<" on "dueDate"');
});
