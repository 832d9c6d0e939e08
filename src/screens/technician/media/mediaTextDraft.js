// The draft of a photo's caption or a signature's name.
import { isSignature } from './mediaDisplay';

export function getMediaTextDraftId(entry) {
    return `media-text-${entry.id}`;
}

export function getMediaTextDraftScope(entry) {
    return isSignature(entry)
        ? { entryId: entry.id }
        : { entryId: entry.id, taskId: entry.taskId, commentField: 'text' };
}
