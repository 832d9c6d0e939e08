import { SubmissionKind } from '../shared/constants.js';

/**
 * One user's entries on one task, as posted to the CMMS. Its id is the idempotency key.
 *
 * @typedef {object} Submission
 * @property {string} id
 * @property {string} siteId
 * @property {string} taskId
 * @property {string} userId
 * @property {string} technicianName
 * @property {string} kind A SubmissionKind.
 * @property {string} date `yyyy-MM-dd` on the device.
 * @property {string[]} entryIds
 * @property {string} outcome A SubmissionOutcome. It changes once, from `unknown`.
 * @property {object} [receipt] Set when accepted.
 * @property {{code: string, details: object}} [error] Set when refused.
 * @property {number} [assignmentVersion] Handover only.
 * @property {string|null} [holdReason] Handover only.
 * @property {string} [holdNote] Handover only.
 */

/** A user has at most one unfinished submission on a task. The lock document holds its id. */
export function getLockId({ taskId, userId }) {
    return `${taskId}:${userId}`;
}

export function shouldLockTask({ kind }) {
    return kind !== SubmissionKind.ENTRIES_ONLY;
}
