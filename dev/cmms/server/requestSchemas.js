// Request bodies of the CMMS API (docs/cmms-api.openapi.yaml) and of the control API.
import { EntryType, Priority, SubmissionKind } from '@shiftwrench/functions/shared/constants';
import { dateSchema, idSchema } from '@shiftwrench/functions/shared/fieldSchemas';
import { z } from 'zod';
import { CmmsRoute, FaultType } from '../faults.js';
import { RECORD_COLLECTIONS } from './Site.js';

export const credentialCheckSchema = z.object({ username: z.string(), password: z.string() });

export const idempotencyKeySchema = z.string('The Idempotency-Key header is required').min(1);

export const submissionSchema = z.looseObject({
    siteId: idSchema,
    taskId: idSchema,
    userId: idSchema,
    kind: z.enum(SubmissionKind),
    date: dateSchema,
    entries: z.array(
        z.looseObject({ id: idSchema, type: z.enum(EntryType), createdAt: z.iso.datetime() })
    ),
});

export const newTaskSchema = z.object({
    siteId: idSchema,
    workOrderId: idSchema,
    isNewWorkOrder: z.boolean(),
    workOrderTitle: z.string().nullish(),
    assetId: idSchema,
    description: z.string().min(1),
    priority: z.enum(Priority),
    dueDate: dateSchema,
    assigneeId: idSchema.nullable(),
    createdBy: idSchema,
    attachmentKeys: z.array(z.string()).default([]),
});

export const collectionSchema = z.enum(RECORD_COLLECTIONS);

/** Other fields are validated by importRecords, as they would be for a real CMMS. */
export const recordChangesSchema = z.object({
    records: z.partialRecord(collectionSchema, z.array(z.looseObject({ id: idSchema }))),
    shouldImport: z.boolean().default(true),
});

export const siteSchema = z.looseObject({ siteId: idSchema, siteName: z.string() });

export const demoSiteSchema = z.object({ today: dateSchema.optional() });

export const userMoveSchema = z.object({ userId: idSchema, destinationSiteId: idSchema });

export const faultSchema = z.strictObject({
    route: z.enum(CmmsRoute),
    type: z.enum(FaultType),
    count: z.int().positive().nullable().default(1),
    recordId: idSchema.optional(),
    status: z.int().min(400).max(599).optional(),
    code: z.string().default('REFUSED'),
    message: z.string().default('The accounting period is closed.'),
    delayMs: z.int().nonnegative().default(1000),
});
