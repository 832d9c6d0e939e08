import { z } from 'zod';
import { Collection } from '../shared/constants.js';
import { idSchema } from '../shared/fieldSchemas.js';
import { MAX_NAME_LENGTH } from '../shared/limits.js';
import { instantSchema, RECORD_SCHEMA_BY_COLLECTION, versionSchema } from './recordSchemas.js';

export const CredentialOutcome = Object.freeze({
    VALID: 'valid',
    INVALID: 'invalid',
    DISABLED: 'disabled',
});

export const refusalSchema = z.object({ code: z.string(), message: z.string() });

export const credentialCheckSchema = z.discriminatedUnion('outcome', [
    z.object({
        outcome: z.literal(CredentialOutcome.VALID),
        user: RECORD_SCHEMA_BY_COLLECTION[Collection.USERS].extend({ siteId: idSchema }),
    }),
    z.object({ outcome: z.enum([CredentialOutcome.INVALID, CredentialOutcome.DISABLED]) }),
]);

export const acceptanceSchema = z.object({
    receiptNumber: z.string().min(1).max(MAX_NAME_LENGTH),
    acceptedAt: instantSchema,
    stockLevels: z
        .array(z.object({ partId: idSchema, qtyOnHand: z.number(), version: versionSchema }))
        .default([]),
});

export function buildCreatedTaskSchema(taskId, workOrderId) {
    return z.object({
        task: RECORD_SCHEMA_BY_COLLECTION[Collection.TASKS].extend({ id: z.literal(taskId) }),
        workOrder: RECORD_SCHEMA_BY_COLLECTION[Collection.WORK_ORDERS].extend({
            id: z.literal(workOrderId),
        }),
    });
}
