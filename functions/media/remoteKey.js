import { MEDIA_FORMAT_BY_ENTRY_TYPE } from '../shared/constants.js';

/**
 * Returns the CMMS's key for an entry's file. The entry's own `remoteKey` is written by its author
 * and could name any file, so the functions read it only as a flag that the file was sent.
 */
export function buildRemoteKey(entry) {
    return `${entry.siteId}/${entry.id}.${MEDIA_FORMAT_BY_ENTRY_TYPE[entry.type].extension}`;
}
