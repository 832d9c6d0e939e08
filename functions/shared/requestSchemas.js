// What the app sends to the server. Forms and functions validate with the same schemas.
import { z } from 'zod';
import { HoldReason, Priority, SubmissionKind } from './constants.js';
import { ErrorCode } from './errors.js';
import {
    assetIdSchema,
    buildTextSchema,
    dateSchema,
    descriptionSchema,
    idSchema,
} from './fieldSchemas.js';
import {
    MAX_ENTRIES_PER_SUBMISSION,
    MAX_NAME_LENGTH,
    MAX_NOTE_LENGTH,
    MAX_SUBMISSIONS_PER_CALL,
} from './limits.js';

const MAX_PASSWORD_LENGTH = 1024;

const assignmentVersionSchema = z.int().nonnegative();

export const credentialsSchema = z.object({
    username: buildTextSchema(MAX_NAME_LENGTH).min(1),
    password: z.string().min(1).max(MAX_PASSWORD_LENGTH, ErrorCode.TEXT_TOO_LONG),
    /** Random and stable for one installation. The rate limiter recognizes a known device by it. */
    installationId: idSchema,
});

export const uploadTasksSchema = z.object({
    submissions: z
        .array(
            z.object({
                submissionId: idSchema,
                taskId: idSchema,
                kind: z.enum([SubmissionKind.COMPLETION, SubmissionKind.ENTRIES_ONLY]),
                /** The device's calendar date, which dates the asset history item. */
                date: dateSchema,
                entryIds: z
                    .array(idSchema)
                    .max(MAX_ENTRIES_PER_SUBMISSION, ErrorCode.LIMIT_EXCEEDED),
            })
        )
        .min(1)
        .max(MAX_SUBMISSIONS_PER_CALL, ErrorCode.LIMIT_EXCEEDED),
});

export const resumeSubmissionSchema = z.object({ submissionId: idSchema });

export const holdSchema = z.object({
    holdReason: z.enum(HoldReason).nullable(),
    holdNote: buildTextSchema(MAX_NOTE_LENGTH),
});

export const releaseTaskSchema = holdSchema.extend({
    submissionId: idSchema,
    taskId: idSchema,
    assignmentVersion: assignmentVersionSchema,
    date: dateSchema,
});

export const createWorkOrderTaskSchema = z.object({
    taskId: idSchema,
    assetId: assetIdSchema,
    workOrderId: idSchema,
    isNewWorkOrder: z.boolean(),
    description: descriptionSchema,
    priority: z.enum(Priority),
    dueDate: dateSchema,
    assigneeId: idSchema.nullable(),
    problemReportId: idSchema.nullable(),
});

/** The form's fields, and how many refusals of this task the app has received so far. */
export const createWorkOrderTaskCallSchema = createWorkOrderTaskSchema.extend({
    refusalCount: z.int().nonnegative().default(0),
});

export const assignTaskSchema = z.object({
    taskId: idSchema,
    /** Null returns the task to the queue. */
    assigneeId: idSchema.nullable(),
    assignmentVersion: assignmentVersionSchema,
});

export const problemReportSchema = z.object({
    assetId: assetIdSchema,
    /** The task on which the problem was found, if any. */
    sourceTaskId: idSchema.nullable(),
    description: descriptionSchema,
    priority: z.enum(Priority),
});

export const resumeConversionSchema = z.object({ reportId: idSchema });

export const dismissProblemReportSchema = z.object({
    reportId: idSchema,
    dismissalReason: buildTextSchema(MAX_NOTE_LENGTH).min(1, ErrorCode.REASON_EMPTY),
});
