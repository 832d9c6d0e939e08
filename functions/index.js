// Declares the Cloud Functions and connects each handler to its transport and configuration.
import { initializeApp } from 'firebase-admin/app';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { onCall, onRequest } from 'firebase-functions/v2/https';
import { setGlobalOptions } from 'firebase-functions/v2/options';
import { authorizeCaller, readBearerClaims } from './auth/authorizeCaller.js';
import { exchangeCredentials as handleExchangeCredentials } from './auth/exchangeCredentials.js';
import { CmmsClient } from './cmms/CmmsClient.js';
import { cmmsApiKey, cmmsBaseUrl, importApiKey, sessionDurationHours } from './config.js';
import { ServerCollection } from './database/documents.js';
import { buildHttpsError, getHttpStatus, reportError } from './http/errorResponses.js';
import { assertBodySize, getClientAddress } from './http/requests.js';
import {
    buildImportErrorBody,
    importRecords as handleImportRecords,
} from './imports/importRecords.js';
import { transferMedia as handleTransferMedia } from './media/transferMedia.js';
import { notifyAssignee as handleAssignmentEvent } from './notifications/notifyAssignee.js';
import { dismissProblemReport as handleDismissProblemReport } from './reports/dismissProblemReport.js';
import { resumeConversion as handleResumeConversion } from './reports/resumeConversion.js';
import { MAX_CALLABLE_BODY_BYTES, MAX_SIGN_IN_BODY_BYTES } from './serverLimits.js';
import { parseInput } from './shared/fieldSchemas.js';
import * as schemas from './shared/requestSchemas.js';
import { releaseTask as handleReleaseTask } from './submissions/releaseTask.js';
import { resumeSubmission as handleResumeSubmission } from './submissions/resumeSubmission.js';
import { uploadTasks as handleUploadTasks } from './submissions/uploadTasks.js';
import { assignTask as handleAssignTask } from './tasks/assignTask.js';
import { createWorkOrderTask as handleCreateWorkOrderTask } from './tasks/createWorkOrderTask.js';

/** Requests per instance for the functions that hold bodies of several megabytes in memory. */
const LARGE_BODY_CONCURRENCY = 8;

initializeApp();
setGlobalOptions({
    region: 'us-central1',
    memory: '512MiB',
    timeoutSeconds: 120,
    maxInstances: 20,
});

function createCmmsClient() {
    return new CmmsClient({ baseUrl: cmmsBaseUrl.value(), apiKey: cmmsApiKey.value() });
}

function defineCallable(maxBodyBytes, handleRequest) {
    return onCall({ secrets: [cmmsApiKey] }, async (request) => {
        try {
            assertBodySize(request.rawRequest, maxBodyBytes);
            return await handleRequest(request);
        } catch (error) {
            throw buildHttpsError(reportError(error));
        }
    });
}

/** `handleInput` receives the parsed input and `{ caller, cmms }`. */
function defineSignedInCallable(inputSchema, handleInput) {
    return defineCallable(MAX_CALLABLE_BODY_BYTES, async ({ auth, data }) => {
        const caller = await authorizeCaller(auth?.token);
        return handleInput(parseInput(inputSchema, data), { caller, cmms: createCmmsClient() });
    });
}

function defineHttpFunction(options, buildErrorBody, handleRequest) {
    return onRequest(options, async (request, response) => {
        try {
            await handleRequest(request, response);
        } catch (error) {
            const appError = reportError(error);
            response.status(getHttpStatus(appError)).json(buildErrorBody(appError));
        }
    });
}

export const exchangeCredentials = defineCallable(MAX_SIGN_IN_BODY_BYTES, ({ data, rawRequest }) =>
    handleExchangeCredentials(parseInput(schemas.credentialsSchema, data), {
        cmms: createCmmsClient(),
        address: getClientAddress(rawRequest),
        sessionDurationHours: sessionDurationHours.value(),
    })
);

export const importRecords = defineHttpFunction(
    { secrets: [importApiKey], concurrency: LARGE_BODY_CONCURRENCY },
    buildImportErrorBody,
    async (request, response) => {
        response.json(await handleImportRecords(request, importApiKey.value()));
    }
);

export const uploadTasks = defineSignedInCallable(schemas.uploadTasksSchema, handleUploadTasks);

export const releaseTask = defineSignedInCallable(schemas.releaseTaskSchema, handleReleaseTask);

export const resumeSubmission = defineSignedInCallable(
    schemas.resumeSubmissionSchema,
    handleResumeSubmission
);

export const createWorkOrderTask = defineSignedInCallable(
    schemas.createWorkOrderTaskCallSchema,
    handleCreateWorkOrderTask
);

export const resumeConversion = defineSignedInCallable(
    schemas.resumeConversionSchema,
    handleResumeConversion
);

export const assignTask = defineSignedInCallable(schemas.assignTaskSchema, handleAssignTask);

export const dismissProblemReport = defineSignedInCallable(
    schemas.dismissProblemReportSchema,
    handleDismissProblemReport
);

export const transferMedia = defineHttpFunction(
    { secrets: [cmmsApiKey], concurrency: LARGE_BODY_CONCURRENCY, cors: true },
    ({ code, details }) => ({ code, details }),
    async (request, response) => {
        const caller = await authorizeCaller(await readBearerClaims(request));
        await handleTransferMedia(request, response, { caller, cmms: createCmmsClient() });
    }
);

export const notifyAssignee = onDocumentCreated(
    { document: `${ServerCollection.ASSIGNMENT_EVENTS}/{eventId}`, retry: true },
    (event) => handleAssignmentEvent(event.params.eventId)
);
