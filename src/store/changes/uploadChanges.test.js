import { range } from 'es-toolkit';
import { SubmissionKind } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { MAX_ENTRIES_PER_SUBMISSION } from '@shiftwrench/functions/shared/limits';
import { ALEX, buildTimeEntry } from '../../../tests/support/builders';
import { createTaskDevice, TASK_ID } from '../../../tests/support/createTaskDevice';
import { prepareUpload } from './uploadChanges';

describe('a task with more entries than one submission can hold', () => {
    const taskEntries = range(MAX_ENTRIES_PER_SUBMISSION + 1).map(() =>
        buildTimeEntry({ taskId: TASK_ID })
    );

    async function prepareEntryUpload(entryIds) {
        const { store } = await createTaskDevice({ assigneeId: ALEX.id }, { taskEntries });
        const submission = { taskId: TASK_ID, kind: SubmissionKind.ENTRIES_ONLY, entryIds };
        return store.runTransaction((transaction) => prepareUpload(transaction, submission));
    }

    test('rejects an upload of all of them', async () => {
        await expect(prepareEntryUpload()).rejects.toMatchObject({
            code: ErrorCode.LIMIT_EXCEEDED,
        });
    });

    test('accepts an upload of a subset', async () => {
        const entryIds = [taskEntries[0].id];

        expect((await prepareEntryUpload(entryIds)).request.entryIds).toEqual(entryIds);
    });
});
