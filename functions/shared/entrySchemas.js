import { z } from 'zod';
import { EntryType, StepType, TimeSource } from './constants.js';
import { ErrorCode } from './errors.js';
import {
    buildTextSchema,
    dateSchema,
    idSchema,
    readingValueSchema,
    timestampSchema,
} from './fieldSchemas.js';
import {
    MAX_CAPTION_LENGTH,
    MAX_COMMENT_LENGTH,
    MAX_MINUTES_PER_ENTRY,
    MAX_NAME_LENGTH,
    MAX_NOTE_LENGTH,
    MAX_PART_QUANTITY,
    MAX_UNIT_LENGTH,
} from './limits.js';

/**
 * One piece of recorded work. It also has the fields of its type, listed below.
 *
 * @typedef {object} TaskEntry
 * @property {string} id
 * @property {string} type An EntryType.
 * @property {string|null} taskId Null for a `reportPhoto`, which belongs to a problem report.
 * @property {string} authorId
 * @property {number} createdAt
 * @property {boolean} isDeleted
 * @property {string|null} submissionId Set by the server when a submission locks the entry.
 * @property {boolean} isSubmitted Set by the server when the CMMS has accepted that submission.
 */

const nameSchema = buildTextSchema(MAX_NAME_LENGTH);
const unitSchema = buildTextSchema(MAX_UNIT_LENGTH);
const remoteKeySchema = z.string().min(1).max(MAX_NAME_LENGTH).nullable();

const photoSchema = z.object({
    remoteKey: remoteKeySchema,
    caption: buildTextSchema(MAX_CAPTION_LENGTH),
    takenAt: timestampSchema,
});

export const FIELDS_SCHEMA_BY_ENTRY_TYPE = Object.freeze({
    [EntryType.TIME_ENTRY]: z.object({
        start: timestampSchema.nullable(),
        end: timestampSchema.nullable(),
        minutes: z
            .int(ErrorCode.MINUTES_OUT_OF_RANGE)
            .min(1, ErrorCode.MINUTES_OUT_OF_RANGE)
            .max(MAX_MINUTES_PER_ENTRY, ErrorCode.MINUTES_OUT_OF_RANGE),
        source: z.enum(TimeSource),
        workDate: dateSchema,
    }),
    [EntryType.PART_USAGE]: z.object({
        partId: idSchema,
        // Copied from the part, so that the entry is readable without the catalog.
        partNumber: nameSchema,
        unit: unitSchema,
        quantity: z
            .number(ErrorCode.NUMBER_INVALID)
            .positive(ErrorCode.QUANTITY_NOT_POSITIVE)
            .max(MAX_PART_QUANTITY, ErrorCode.QUANTITY_TOO_LARGE),
        scanned: z.boolean(),
    }),
    [EntryType.PHOTO]: photoSchema,
    [EntryType.COMMENT]: z.object({
        text: buildTextSchema(MAX_COMMENT_LENGTH).min(1, ErrorCode.COMMENT_EMPTY),
    }),
    [EntryType.SIGNATURE]: z.object({
        signerName: nameSchema.min(1, ErrorCode.SIGNER_NAME_EMPTY),
        remoteKey: remoteKeySchema,
        signedAt: timestampSchema,
    }),
    [EntryType.CHECKLIST_ANSWER]: z.object({
        stepId: idSchema,
        // Copied from the step, so that the answer keeps its meaning if the CMMS edits the step.
        stepLabel: nameSchema,
        stepType: z.enum(StepType),
        unit: unitSchema,
        value: z.union([z.boolean(), readingValueSchema, buildTextSchema(MAX_NOTE_LENGTH)]),
        answeredAt: timestampSchema,
    }),
    [EntryType.METER_READING]: z.object({
        assetId: idSchema,
        name: nameSchema.min(1),
        value: readingValueSchema,
        unit: unitSchema,
        readAt: timestampSchema,
    }),
    [EntryType.REPORT_PHOTO]: photoSchema.extend({ reportId: idSchema }),
});
