import { randomUUID } from 'node:crypto';
import { Collection, HoldReason } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { buildAssignmentFields } from '@shiftwrench/functions/shared/taskDocument';
import { CmmsRoute, FaultType } from '../../../dev/cmms/faults';
import { expectErrorCode } from '../support/expectErrorCode';
import { signInUser } from '../support/functionsClient';
import { createRecordedWork, expectSubmittedOnce } from '../support/recordedWork';
import { listDocuments, readTask, WORK_DATE, writeDocument } from '../support/serverDocuments';

let site;
let task;
let session;
let entryIds;

beforeEach(async () => {
    ({ site, task, session, entryIds } = await createRecordedWork());
});

function releaseTask(overrides) {
    return session.callFunction('releaseTask', {
        submissionId: randomUUID(),
        taskId: task.id,
        assignmentVersion: 1,
        date: WORK_DATE,
        holdReason: HoldReason.END_OF_SHIFT,
        holdNote: 'Guard is off',
        ...overrides,
    });
}

function injectFault(type) {
    return site.cmms.injectFault({ route: CmmsRoute.SUBMISSIONS, type });
}

describe('a handover', () => {
    test("submits the assignee's entries", async () => {
        await releaseTask();

        await expectSubmittedOnce(site, entryIds);
    });

    test('queues the task with the note', async () => {
        await releaseTask({ holdNote: 'Guard is off' });

        expect(await readTask(task)).toMatchObject({
            status: 'queued',
            assigneeId: null,
            assignmentVersion: 2,
            holdNote: 'Guard is off',
            releasedBy: site.users.sam.id,
            submissionId: null,
        });
    });

    test("keeps the author of a colleague's note that it passes on", async () => {
        const { sam, alex } = site.users;
        await releaseTask();
        await writeDocument(Collection.TASKS, task.id, buildAssignmentFields(alex.id, 2));
        session = await signInUser(alex);

        await releaseTask({ assignmentVersion: 3 });

        expect(await readTask(task)).toMatchObject({ assigneeId: null, releasedBy: sam.id });
    });

    test('adds no history when it has no entries', async () => {
        await releaseTask({ taskId: site.tasks[1].id });

        expect(await listDocuments(Collection.ASSET_HISTORY, site.siteId)).toEqual([]);
    });

    test('does not undo a later claim when a second device repeats it', async () => {
        const { receipt } = await releaseTask();
        await writeDocument(Collection.TASKS, task.id, buildAssignmentFields(site.users.sam.id, 2));

        expect(await releaseTask()).toEqual({ receipt });

        expect(await readTask(task)).toMatchObject({ assigneeId: site.users.sam.id });
    });
});

describe('a handover that the CMMS committed without a reply', () => {
    let submissionId;

    beforeEach(async () => {
        submissionId = randomUUID();
        await injectFault(FaultType.DROP_REPLY);
        await expectErrorCode(releaseTask({ submissionId }), ErrorCode.CMMS_UNAVAILABLE);
    });

    function resumeSubmission(callerSession) {
        return callerSession.callFunction('resumeSubmission', { submissionId });
    }

    async function assignToAlex() {
        const managerSession = await signInUser(site.users.manager);
        return managerSession.callFunction('assignTask', {
            taskId: task.id,
            assigneeId: site.users.alex.id,
            assignmentVersion: 1,
        });
    }

    test('is finished by resumeSubmission without counting its entries again', async () => {
        expect(await resumeSubmission(session)).toEqual({ outcome: 'accepted' });

        await expectSubmittedOnce(site, entryIds);
    });

    test('keeps its unknown outcome while the CMMS is unavailable', async () => {
        await injectFault(FaultType.ERROR_STATUS);

        expect(await resumeSubmission(session)).toEqual({ outcome: 'unknown' });
    });

    test('cannot be resumed by a colleague', async () => {
        const colleagueSession = await signInUser(site.users.alex);

        await expectErrorCode(resumeSubmission(colleagueSession), ErrorCode.PERMISSION_DENIED);
    });

    test('blocks assignTask while the CMMS is unavailable', async () => {
        await injectFault(FaultType.ERROR_STATUS);

        await expectErrorCode(assignToAlex(), ErrorCode.TASK_LOCKED);
    });

    test('is finished by assignTask once the CMMS answers', async () => {
        await expectErrorCode(assignToAlex(), ErrorCode.ASSIGNMENT_CHANGED);

        expect(await readTask(task)).toMatchObject({ status: 'queued', submissionId: null });
        await expectSubmittedOnce(site, entryIds);
    });

    test("defers the CMMS's reassignment until it has finished", async () => {
        await site.cmms.reassignTask(task.id, site.users.alex.id);
        expect(await readTask(task)).toMatchObject({ assigneeId: site.users.sam.id });

        await releaseTask();

        expect(await readTask(task)).toMatchObject({ assigneeId: site.users.alex.id });
        await expectSubmittedOnce(site, entryIds);
    });
});
