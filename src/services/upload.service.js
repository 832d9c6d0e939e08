import { chunk } from 'es-toolkit';
import {
    Collection,
    FunctionName,
    SubmissionKind,
    SubmissionOutcome,
} from '@shiftwrench/functions/shared/constants';
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { MAX_SUBMISSIONS_PER_CALL } from '@shiftwrench/functions/shared/limits';
import { serializeError } from '../domain/failures';
import { prepareUpload, storeReceipt } from '../store/changes/uploadChanges';
import { LocalTable } from '../store/initialState';
import { selectOtherDeviceSubmissions, selectUnresolvedUploads } from '../store/selectors/sync';
import { selectCompletedTasks } from '../store/selectors/tasks';
import { createSerialQueue } from '../utils/concurrency';

/**
 * @typedef {object} UploadResult
 * @property {string} taskId
 * @property {string} outcome A SubmissionOutcome.
 * @property {object} [receipt] When accepted.
 * @property {{ code: string, details: object }} [error] Otherwise.
 */

function isManifestStale(result) {
    return result.error?.code === ErrorCode.MANIFEST_MISMATCH;
}

/** Submits the user's entries to the CMMS, each exactly once. */
export class UploadService {
    constructor({ store, serverService, snapshotService, outboxService, mediaService }) {
        this.store = store;
        this.serverService = serverService;
        this.snapshotService = snapshotService;
        this.outboxService = outboxService;
        this.mediaService = mediaService;
        this.runExclusive = createSerialQueue();
        this.activeRun = null;
    }

    /**
     * "Upload all". Rejects at once when offline or when sync is paused. Otherwise `state.uploadRun`
     * shows the progress, and ends with an UploadResult for each task.
     */
    async uploadAll() {
        this.serverService.assertCanSend();
        this.activeRun ??= this.runUploads().finally(() => {
            this.activeRun = null;
        });
        await this.activeRun;
    }

    /** Submits entries on a task that the user no longer holds. Rejects unless they are accepted. */
    async sendEntriesAnyway(taskId, entryIds) {
        await this.drainOutbox();
        const [{ error }] = await this.runExclusive(() =>
            this.submitTasks([{ taskId, kind: SubmissionKind.ENTRIES_ONLY, entryIds }])
        );
        if (error) {
            const message = `The submission for task ${taskId} was not accepted`;
            throw new AppError(error.code, message, { details: error.details });
        }
    }

    /** Asks again about each of the user's submissions whose outcome is unknown. */
    resolveUploads() {
        return this.runExclusive(async () => {
            const uploads = selectUnresolvedUploads(this.store.getState());
            for (const uploadBatch of chunk(uploads, MAX_SUBMISSIONS_PER_CALL)) {
                this.publishResults(await this.sendUploads(uploadBatch));
            }
            await this.resumeSubmissions(selectOtherDeviceSubmissions(this.store.getState()));
        });
    }

    /** The device that started a submission may be lost, and its locks would then be permanent. */
    async resumeSubmissions(submissions) {
        for (const { taskId, submissionId } of submissions) {
            const { outcome } = await this.serverService.callFunction(
                FunctionName.RESUME_SUBMISSION,
                { submissionId }
            );
            if (outcome !== SubmissionOutcome.UNKNOWN) {
                await this.pullTasks([taskId]);
            }
        }
    }

    async runUploads() {
        const taskIds = selectCompletedTasks(this.store.getState()).map((task) => task.id);
        this.store.setState({ uploadRun: { taskIds, resultsByTaskId: {}, isRunning: true } });
        try {
            await this.drainOutbox();
            for (const taskIdBatch of chunk(taskIds, MAX_SUBMISSIONS_PER_CALL)) {
                await this.runExclusive(() => this.uploadCompletedTasks(taskIdBatch));
            }
        } catch (error) {
            const { resultsByTaskId } = this.store.getState().uploadRun;
            const remainingTaskIds = taskIds.filter((taskId) => !(taskId in resultsByTaskId));
            this.publishResults(remainingTaskIds.map((taskId) => this.buildFailure(taskId, error)));
            if (!(error instanceof AppError)) {
                throw error;
            }
        } finally {
            const { uploadRun } = this.store.getState();
            this.store.setState({ uploadRun: { ...uploadRun, isRunning: false } });
        }
    }

    async drainOutbox() {
        // Without an answer here, no task is locked by a request that could not have arrived.
        await this.serverService.verifySession();
        const state = this.store.getState();
        const isBlockingOutbox = ({ taskId }) => state.outbox.getGroup('taskId', taskId).length > 0;
        await this.resumeSubmissions(selectOtherDeviceSubmissions(state).filter(isBlockingOutbox));
        this.outboxService.skipRetryDelays();
        await this.outboxService.pushItems();
    }

    async uploadCompletedTasks(taskIds) {
        const submitCompletions = (ids) =>
            this.submitTasks(ids.map((taskId) => ({ taskId, kind: SubmissionKind.COMPLETION })));
        const results = await submitCompletions(taskIds);
        // The refusal has pulled the entries from the user's other devices.
        const staleTaskIds = results.filter(isManifestStale).map((result) => result.taskId);
        this.publishResults([...results, ...(await submitCompletions(staleTaskIds))]);
    }

    async submitTasks(submissions) {
        const uploads = [];
        const failures = [];
        for (const submission of submissions) {
            try {
                this.serverService.assertCanSend();
                uploads.push(
                    await this.store.runTransaction((transaction) =>
                        prepareUpload(transaction, submission)
                    )
                );
            } catch (error) {
                failures.push(this.buildFailure(submission.taskId, error));
            }
        }
        return uploads.length === 0
            ? failures
            : [...failures, ...(await this.sendUploads(uploads))];
    }

    async sendUploads(uploads) {
        const { results } = await this.serverService.callFunction(FunctionName.UPLOAD_TASKS, {
            submissions: uploads.map((upload) => upload.request),
        });
        for (const { submissionId, outcome, receipt } of results) {
            await this.snapshotService.applyServerChanges((transaction) => {
                if (outcome === SubmissionOutcome.ACCEPTED) {
                    storeReceipt(transaction, transaction.state.uploads.get(submissionId), receipt);
                } else if (outcome === SubmissionOutcome.REFUSED) {
                    transaction.removeRecord(LocalTable.UPLOADS, submissionId);
                }
            });
        }
        this.publishResults(results.filter((result) => !isManifestStale(result)));
        await this.mediaService.removeUnusedFiles();
        // A refusal usually means that the device's copy of the task or its entries is stale.
        const refusedUploads = uploads.filter(({ id }) => !this.store.getState().uploads.get(id));
        await this.pullTasks(refusedUploads.map((upload) => upload.request.taskId));
        return results;
    }

    async pullTasks(taskIds) {
        await this.snapshotService.pullTaskEntries(taskIds);
        for (const taskId of taskIds) {
            await this.snapshotService.pullDocument(Collection.TASKS, taskId);
        }
    }

    buildFailure(taskId, error) {
        const isUnresolved = selectUnresolvedUploads(this.store.getState()).some(
            (upload) => upload.request.taskId === taskId
        );
        const outcome = isUnresolved ? SubmissionOutcome.UNKNOWN : SubmissionOutcome.REFUSED;
        return { taskId, outcome, error: serializeError(error) };
    }

    publishResults(results) {
        const { uploadRun } = this.store.getState();
        const runResults = results.filter((result) => uploadRun?.taskIds.includes(result.taskId));
        if (runResults.length > 0) {
            const resultsByTaskId = {
                ...uploadRun.resultsByTaskId,
                ...Object.fromEntries(runResults.map((result) => [result.taskId, result])),
            };
            this.store.setState({ uploadRun: { ...uploadRun, resultsByTaskId } });
        }
    }
}
