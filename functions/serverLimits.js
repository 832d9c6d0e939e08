// Limits that only the functions enforce. docs/connecting-a-cmms.md lists them.

export const MAX_SIGN_IN_BODY_BYTES = 10_000;
export const MAX_CALLABLE_BODY_BYTES = 1_000_000;
export const MAX_IMPORT_BODY_BYTES = 5_000_000;
export const MAX_IMPORT_RECORD_COUNT = 500;
export const MAX_REPORTED_ISSUE_COUNT = 50;

export const CMMS_TIMEOUT_MS = 10_000;
export const CMMS_ATTACHMENT_TIMEOUT_MS = 45_000;
/** uploadTasks starts no further submission after this duration. */
export const UPLOAD_DEADLINE_MS = 30_000;

export const SIGN_IN_WINDOW_MS = 300_000;
export const MAX_FAILURES_PER_KNOWN_INSTALLATION = 10;
export const MAX_FAILURES_PER_USERNAME_AND_ADDRESS = 10;
export const MAX_FAILURES_PER_USERNAME = 30;
export const MAX_FAILURES_PER_ADDRESS = 500;
