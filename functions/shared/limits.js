// Limits of the app's input and requests. firestore.rules repeats those on a single field.

export const MAX_MINUTES_PER_ENTRY = 1440;
export const MAX_MINUTES_PER_TASK_DAY = 1440;
export const MAX_PART_QUANTITY = 9999;
export const MAX_PHOTO_COUNT = 20;
export const MAX_SIGNATURE_COUNT = 5;
export const MAX_MEDIA_BYTES = 10_000_000;
export const MAX_READING_MAGNITUDE = 1e12;

export const MAX_ID_LENGTH = 128;
export const MAX_UNIT_LENGTH = 40;
export const MAX_NAME_LENGTH = 200;
export const MAX_CAPTION_LENGTH = 500;
export const MAX_NOTE_LENGTH = 500;
export const MAX_COMMENT_LENGTH = 2000;
export const MAX_DESCRIPTION_LENGTH = 4000;

export const MAX_CHECKLIST_STEP_COUNT = 100;
export const MAX_SUBMISSIONS_PER_CALL = 10;
export const MAX_ENTRIES_PER_SUBMISSION = 400;
