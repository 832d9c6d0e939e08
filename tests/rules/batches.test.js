// A full outbox batch stays inside Firestore's limits on get() calls and evaluated expressions.
import { Collection, EntryType, TaskStatus } from '@shiftwrench/functions/shared/constants';
import { range } from 'es-toolkit';
import { doc, writeBatch } from 'firebase/firestore';
import { MAX_BATCH_SIZE } from '../../src/domain/outbox';
import { COLLEAGUE, OWNER } from './support/callers';
import { buildEntry, buildReport, buildUpdate, seedTask } from './support/documents';
import {
    ALLOWED,
    DENIED,
    RULES_SOURCE,
    attemptRequest,
    generateDocumentPath,
    setUpRulesEnvironment,
} from './support/rulesEnvironment';

const NEW_DOCUMENT_CASES = [
    ...Object.values(EntryType).map((type) => [
        type,
        Collection.TASK_ENTRIES,
        buildEntry({ type }),
    ]),
    ['problem report', Collection.PROBLEM_REPORTS, buildReport()],
];

function generateDocumentPaths(collectionName) {
    return range(MAX_BATCH_SIZE).map(() => generateDocumentPath(collectionName));
}

/** Writes `data` to each of `paths` in one batch. `method` is 'set' or 'update'. */
function attemptBatch(method, paths, data) {
    return attemptRequest(OWNER, (firestore) => {
        const batch = writeBatch(firestore);
        paths.forEach((path) => batch[method](doc(firestore, path), data));
        return batch.commit();
    });
}

setUpRulesEnvironment();

describe.each(NEW_DOCUMENT_CASES)('a full batch of %s', (_type, collectionName, data) => {
    test('creates is allowed', async () => {
        expect(await attemptBatch('set', generateDocumentPaths(collectionName), data)).toBe(
            ALLOWED
        );
    });

    test('updates is allowed', async () => {
        const paths = generateDocumentPaths(collectionName);
        await attemptBatch('set', paths, data);

        expect(await attemptBatch('update', paths, buildUpdate({ isDeleted: true }))).toBe(ALLOWED);
    });
});

test('a full batch of task updates is allowed', async () => {
    const paths = await Promise.all(range(MAX_BATCH_SIZE).map(() => seedTask()));
    const update = buildUpdate({ status: TaskStatus.IN_PROGRESS });

    expect(await attemptBatch('update', paths, update)).toBe(ALLOWED);
});

test("a batch that includes a colleague's task is denied", async () => {
    const paths = [await seedTask(), await seedTask({ assigneeId: COLLEAGUE.id })];

    expect(await attemptBatch('update', paths, buildUpdate({ pinned: true }))).toBe(DENIED);
});

// The emulator counts repeated reads of one document once. Production does not promise to.
describe('a write reads at most one document:', () => {
    const rulesCode = RULES_SOURCE.replace(/\/\/.*/g, '');

    test('the rules contain one document read', () => {
        expect(rulesCode.match(/(?<![.\w])(get|exists)(After)?\(/g)).toHaveLength(1);
    });

    test('canAccessSite, which contains it, is called only at the start of an allow statement', () => {
        const calls = rulesCode.match(/(?<!function )canAccessSite\(/g);
        const leadingCalls = rulesCode.match(/allow [\w, ]+: if canAccessSite\(/g);

        expect(calls).toHaveLength(leadingCalls.length);
    });
});
