import { attempt, range } from 'es-toolkit';
import { EntryType, SubmissionKind, TaskStatus } from '../shared/constants.js';
import { ErrorCode } from '../shared/errors.js';
import { buildNewTaskFields } from '../shared/taskDocument.js';
import { selectEntries } from './selectEntries.js';

const { COMPLETION, ENTRIES_ONLY, HANDOVER } = SubmissionKind;
const SCOPE = { siteId: 'site-1', taskId: 'task-1' };

function buildEntry(id, overrides) {
    const state = { authorId: 'sam', createdAt: 0, submissionId: null, isSubmitted: false };
    return { ...SCOPE, ...state, id, type: EntryType.COMMENT, text: 'Done', ...overrides };
}

function buildPhoto(id, remoteKey = `site-1/${id}.jpg`) {
    return buildEntry(id, { type: EntryType.PHOTO, remoteKey, caption: '', takenAt: 0 });
}

/** Returns the ids of the selected entries, or the code of the refusal. */
function trySelection(kind, { entries = [], entryIds = entries.map(({ id }) => id), task }) {
    const request = { ...SCOPE, kind, userId: 'sam', assignmentVersion: 1, entryIds };
    const status = kind === COMPLETION ? TaskStatus.COMPLETED : TaskStatus.IN_PROGRESS;
    const storedTask = buildNewTaskFields({ ...SCOPE, assigneeId: 'sam', status, ...task });
    const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
    const [error, selection] = attempt(() => selectEntries(request, storedTask, entriesById));
    return error?.code ?? selection.map(({ id }) => id);
}

test.each([
    [COMPLETION, { isDeleted: true }, ErrorCode.TASK_DELETED],
    [COMPLETION, { assigneeId: 'alex' }, ErrorCode.TASK_REASSIGNED],
    [COMPLETION, { status: TaskStatus.IN_PROGRESS }, ErrorCode.TASK_NOT_COMPLETED],
    [COMPLETION, { status: TaskStatus.UPLOADED }, ErrorCode.TASK_ALREADY_UPLOADED],
    [ENTRIES_ONLY, { siteId: 'site-2' }, ErrorCode.TASK_DELETED],
    [ENTRIES_ONLY, { isWorkOrderClosed: true }, ErrorCode.WORK_ORDER_CLOSED],
    [HANDOVER, { assignmentVersion: 3 }, ErrorCode.TASK_REASSIGNED],
    [HANDOVER, { status: TaskStatus.COMPLETED }, ErrorCode.TASK_ALREADY_COMPLETED],
])('refuses kind %s on a task with %j as %s', (kind, task, expectedCode) => {
    expect(trySelection(kind, { task })).toBe(expectedCode);
});

describe('a completion', () => {
    test('refuses a manifest that omits an entry', () => {
        const entries = [buildEntry('a'), buildEntry('b')];

        expect(trySelection(COMPLETION, { entries, entryIds: ['a'] })).toBe(
            ErrorCode.MANIFEST_MISMATCH
        );
    });

    test.each([
        ['a missing entry', []],
        ['a deleted entry', [buildEntry('a', { isDeleted: true })]],
        ["a colleague's entry", [buildEntry('a', { authorId: 'alex' })]],
        ["another task's entry", [buildEntry('a', { taskId: 'task-2' })]],
    ])('refuses a manifest that lists %s', (_, entries) => {
        expect(trySelection(COMPLETION, { entries, entryIds: ['a'] })).toBe(
            ErrorCode.MANIFEST_MISMATCH
        );
    });

    test('ignores an entry that is already submitted', () => {
        const entries = [
            buildEntry('a', { submissionId: 'id', isSubmitted: true }),
            buildEntry('b'),
        ];

        expect(trySelection(COMPLETION, { entries })).toEqual(['b']);
    });

    test('selects an entry once when the manifest lists it twice', () => {
        const entries = [buildEntry('a')];

        expect(trySelection(COMPLETION, { entries, entryIds: ['a', 'a'] })).toEqual(['a']);
    });

    test('orders the entries by creation time', () => {
        const entries = [buildEntry('a', { createdAt: 2 }), buildEntry('b', { createdAt: 1 })];

        expect(trySelection(COMPLETION, { entries })).toEqual(['b', 'a']);
    });

    test('refuses a photo whose file has not been sent', () => {
        const entries = [buildPhoto('a', null)];

        expect(trySelection(COMPLETION, { entries })).toBe(ErrorCode.MEDIA_NOT_SENT);
    });

    test('refuses 21 photos', () => {
        const entries = range(21).map((index) => buildPhoto(`photo-${index}`));

        expect(trySelection(COMPLETION, { entries })).toBe(ErrorCode.PHOTO_LIMIT_REACHED);
    });
});

test("an entries-only submission takes a subset, also on a colleague's uploaded task", () => {
    const entries = [buildEntry('a'), buildEntry('b')];
    const task = { assigneeId: 'alex', status: TaskStatus.UPLOADED };

    expect(trySelection(ENTRIES_ONLY, { entries, entryIds: ['b'], task })).toEqual(['b']);
});

test('a handover takes every entry except unsent media', () => {
    const entries = [buildEntry('a'), buildPhoto('b'), buildPhoto('c', null)];

    expect(trySelection(HANDOVER, { entries, entryIds: [] })).toEqual(['a', 'b']);
});
