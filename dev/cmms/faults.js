/**
 * @typedef {object} Fault
 * @property {string} route A CmmsRoute.
 * @property {string} type A FaultType.
 * @property {number|null} [count] How many requests fail. Defaults to 1; null means until cleared.
 * @property {string} [recordId] Limits the fault to one task, one attachment's entry or one user.
 * @property {number} [status] For `errorStatus` (default 503) and `refusal` (default 422).
 * @property {string} [code] For `refusal`.
 * @property {string} [message] For `refusal`: the reason that the user sees.
 * @property {number} [delayMs] For `delay`.
 */

export const CmmsRoute = Object.freeze({
    CREDENTIAL_CHECKS: 'credentialChecks',
    SUBMISSIONS: 'submissions',
    TASKS: 'tasks',
    ATTACHMENTS: 'attachments',
});

export const FaultType = Object.freeze({
    /** Replies with `status` and commits nothing. */
    ERROR_STATUS: 'errorStatus',
    /** Refuses the request, unless it repeats one that was already committed. */
    REFUSAL: 'refusal',
    /** Commits, then replies with status 200 and a body that is not JSON. */
    MALFORMED_REPLY: 'malformedReply',
    /** Commits nothing and leaves the connection open until the caller times out. */
    NO_REPLY: 'noReply',
    /** Commits, then closes the connection without a reply. */
    DROP_REPLY: 'dropReply',
    /** Waits `delayMs`, then commits and replies normally. */
    DELAY: 'delay',
});
