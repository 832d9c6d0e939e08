// The API that the functions call, as specified in docs/cmms-api.openapi.yaml.
import path from 'node:path';
import { MAX_MEDIA_BYTES } from '@shiftwrench/functions/shared/limits';
import express from 'express';
import { CMMS_API_KEY } from '../../devConfig.js';
import { CmmsRoute } from '../faults.js';
import { HttpError } from './HttpError.js';
import { buildImportRecord } from './importRecords.js';
import {
    credentialCheckSchema,
    idempotencyKeySchema,
    newTaskSchema,
    submissionSchema,
} from './requestSchemas.js';
import { sendReply } from './sendReply.js';
import { processSubmission } from './submissions.js';
import { createTask } from './tasks.js';

function requireApiKey(request, response, next) {
    if (request.get('Authorization') !== `Bearer ${CMMS_API_KEY}`) {
        throw new HttpError(401, 'UNAUTHORIZED', 'The Authorization header has no valid API key');
    }
    next();
}

function throwIfRefused(refusal) {
    if (refusal) {
        throw new HttpError(refusal.status, refusal.code, refusal.message);
    }
}

function checkCredentials(database, request, response) {
    const { username, password } = credentialCheckSchema.parse(request.body);
    const account = database.findAccount(username);
    if (!account) {
        return response.json({ outcome: 'invalid' });
    }
    const { site, user } = account;
    const target = { site, route: CmmsRoute.CREDENTIAL_CHECKS, recordId: user.id };
    return sendReply(response, target, (injectedRefusal) => {
        throwIfRefused(injectedRefusal);
        if (password !== user.password) {
            return { outcome: 'invalid' };
        }
        if (!user.isActive) {
            return { outcome: 'disabled' };
        }
        return { outcome: 'valid', user: { ...buildImportRecord(user), siteId: site.siteId } };
    });
}

function postSubmission(database, request, response) {
    const idempotencyKey = idempotencyKeySchema.parse(request.get('Idempotency-Key'));
    const submission = submissionSchema.parse(request.body);
    const site = database.getSite(submission.siteId);
    const target = { site, route: CmmsRoute.SUBMISSIONS, recordId: submission.taskId };
    return sendReply(response, target, (injectedRefusal) =>
        processSubmission(site, idempotencyKey, submission, injectedRefusal)
    );
}

function putTask(database, request, response) {
    const { taskId } = request.params;
    const newTask = newTaskSchema.parse(request.body);
    const site = database.getSite(newTask.siteId);
    const target = { site, route: CmmsRoute.TASKS, recordId: taskId };
    return sendReply(response, target, (injectedRefusal) => {
        let task = site.findRecordOrTombstone('tasks', taskId);
        if (!task) {
            throwIfRefused(injectedRefusal);
            task = createTask(site, taskId, newTask);
        }
        const workOrder = site.findRecordOrTombstone('workOrders', task.workOrderId);
        return { task: buildImportRecord(task), workOrder };
    });
}

/** Replies with the result of `accessAttachment(attachments, fileName)`. */
function sendAttachmentReply(database, request, response, accessAttachment) {
    const { siteId, fileName } = request.params;
    const site = database.getSite(siteId);
    const target = { site, route: CmmsRoute.ATTACHMENTS, recordId: path.parse(fileName).name };
    return sendReply(response, target, (injectedRefusal) => {
        throwIfRefused(injectedRefusal);
        return accessAttachment(site.attachmentByFileName, fileName);
    });
}

function putAttachment(database, request, response) {
    if (!Buffer.isBuffer(request.body)) {
        throw new HttpError(422, 'MEDIA_TYPE_UNSUPPORTED', 'Only JPEG and PNG files are accepted.');
    }
    return sendAttachmentReply(database, request, response, (attachments, fileName) => {
        const contentType = request.get('Content-Type');
        attachments.set(fileName, { contentType, base64: request.body.toString('base64') });
        return {};
    });
}

function getAttachment(database, request, response) {
    return sendAttachmentReply(database, request, response, (attachments, fileName) => {
        const attachment = attachments.get(fileName);
        if (!attachment) {
            throw new HttpError(404, 'ATTACHMENT_NOT_FOUND', 'The file no longer exists.');
        }
        response.type(attachment.contentType);
        return Buffer.from(attachment.base64, 'base64');
    });
}

function deleteAttachment(database, request, response) {
    return sendAttachmentReply(database, request, response, (attachments, fileName) => {
        attachments.delete(fileName);
        return {};
    });
}

export function createApiRouter(database) {
    const bindDatabase = (handler) => (request, response) => handler(database, request, response);
    const router = express.Router();
    router.use(requireApiKey);
    router.use(express.json({ limit: '5mb' }));
    router.use(express.raw({ type: ['image/jpeg', 'image/png'], limit: MAX_MEDIA_BYTES }));

    router.post('/credential-checks', bindDatabase(checkCredentials));
    router.post('/submissions', bindDatabase(postSubmission));
    router.put('/tasks/:taskId', bindDatabase(putTask));
    router
        .route('/attachments/:siteId/:fileName')
        .put(bindDatabase(putAttachment))
        .get(bindDatabase(getAttachment))
        .delete(bindDatabase(deleteAttachment));
    return router;
}
