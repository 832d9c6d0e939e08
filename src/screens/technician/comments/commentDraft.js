/** `recordId` is the task's id for a new comment, and the entry's id for an edited one. */
export function getCommentDraftId(recordId) {
    return `comment-${recordId}`;
}
