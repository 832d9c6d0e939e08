// The records that the CMMS owns, as it sends them. Parsing yields their Firestore fields.
import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { Collection, Priority, Role, StepType, WorkOrderStatus } from '../shared/constants.js';
import { dateSchema, idSchema } from '../shared/fieldSchemas.js';
import {
    MAX_CHECKLIST_STEP_COUNT,
    MAX_DESCRIPTION_LENGTH,
    MAX_ENTRIES_PER_SUBMISSION,
    MAX_NAME_LENGTH,
    MAX_NOTE_LENGTH,
    MAX_READING_MAGNITUDE,
    MAX_UNIT_LENGTH,
} from '../shared/limits.js';

/** An optional field may be absent or null. */
function addDefault(schema, defaultValue) {
    return schema.nullish().transform((value) => value ?? defaultValue);
}

function buildRequiredTextSchema(maxLength) {
    return z.string().trim().min(1).max(maxLength);
}

function buildOptionalTextSchema(maxLength) {
    return addDefault(z.string().trim().max(maxLength), '');
}

const nameSchema = buildRequiredTextSchema(MAX_NAME_LENGTH);
const optionalNameSchema = buildOptionalTextSchema(MAX_NAME_LENGTH);
const unitSchema = buildOptionalTextSchema(MAX_UNIT_LENGTH);
const readingSchema = z.number().min(-MAX_READING_MAGNITUDE).max(MAX_READING_MAGNITUDE);

export const versionSchema = z.int().nonnegative();

/** ISO 8601 with a UTC offset, parsed to epoch milliseconds. */
export const instantSchema = z.iso
    .datetime({ offset: true, error: 'Expected an instant such as 2027-03-10T09:00:00+01:00' })
    .transform((text) => Date.parse(text));

const recordSchema = z.object({
    id: idSchema,
    version: versionSchema,
    isDeleted: addDefault(z.boolean(), false),
});

const checklistSchema = z
    .array(
        z.object({
            id: idSchema,
            type: z.enum(StepType),
            label: nameSchema,
            isRequired: addDefault(z.boolean(), false),
            unit: unitSchema,
            minValue: addDefault(readingSchema, null),
            maxValue: addDefault(readingSchema, null),
        })
    )
    .max(MAX_CHECKLIST_STEP_COUNT)
    .refine(
        (steps) => uniqBy(steps, (step) => step.id).length === steps.length,
        'Step ids must be unique within a checklist'
    );

export const RECORD_SCHEMA_BY_COLLECTION = Object.freeze({
    [Collection.USERS]: recordSchema.extend({
        username: nameSchema,
        displayName: nameSchema,
        role: z.enum(Role),
        siteName: optionalNameSchema,
        isActive: addDefault(z.boolean(), true),
    }),
    [Collection.ASSETS]: recordSchema.extend({
        code: nameSchema,
        name: nameSchema,
        location: optionalNameSchema,
    }),
    [Collection.PARTS]: recordSchema.extend({
        partNumber: nameSchema,
        barcode: optionalNameSchema,
        description: buildOptionalTextSchema(MAX_NOTE_LENGTH),
        unit: unitSchema,
        qtyOnHand: z.number(),
        binLocation: optionalNameSchema,
    }),
    [Collection.WORK_ORDERS]: recordSchema.extend({
        number: nameSchema,
        title: optionalNameSchema,
        assetId: idSchema,
        status: z.enum(WorkOrderStatus),
    }),
    [Collection.TASKS]: recordSchema.extend({
        workOrderId: idSchema,
        assetId: idSchema,
        description: buildRequiredTextSchema(MAX_DESCRIPTION_LENGTH),
        priority: z.enum(Priority),
        dueDate: dateSchema,
        assigneeId: addDefault(idSchema, null),
        createdBy: optionalNameSchema,
        estimatedMinutes: addDefault(z.int().nonnegative(), null),
        checklist: addDefault(checklistSchema, []),
    }),
    [Collection.ASSET_HISTORY]: recordSchema.extend({
        assetId: idSchema,
        taskId: addDefault(idSchema, null),
        date: dateSchema,
        summary: buildRequiredTextSchema(MAX_NOTE_LENGTH),
        laborMinutes: addDefault(z.int().nonnegative(), 0),
        parts: addDefault(z.array(nameSchema).max(MAX_ENTRIES_PER_SUBMISSION), []),
        technicianName: optionalNameSchema,
    }),
    [Collection.METER_READINGS]: recordSchema.extend({
        assetId: idSchema,
        name: nameSchema,
        value: readingSchema,
        unit: unitSchema,
        readAt: instantSchema,
        isCounter: addDefault(z.boolean(), false),
    }),
});
