import { Role } from '@shiftwrench/functions/shared/constants';
import { MICROS_PER_MILLISECOND } from '../../domain/snapshots';

export function selectProfile(state) {
    return state.profile;
}

export function selectToday(state) {
    return state.today;
}

/** Follows a change of role that the CMMS made after sign-in. */
export function selectIsManager({ profile, users }) {
    const user = users.get(profile.id);
    const isUserNewer = user?.updatedAtMicros > profile.signInServerTime * MICROS_PER_MILLISECOND;
    return (isUserNewer ? user.role : profile.role) === Role.MANAGER;
}

/** False without a network, and also when the latest request got no answer. */
export function selectIsOnline(state) {
    return state.connection.offlineSince === null;
}

/** The ErrorCode that has paused sync until the next sign-in, or null. */
export function selectSessionErrorCode(state) {
    return state.connection.sessionErrorCode;
}

/** Whether a read from the server can be expected to succeed. */
export function selectCanDownload(state) {
    return selectIsOnline(state) && selectSessionErrorCode(state) === null;
}

/** The arguments that most queries need. */
export function selectQueryScope({ profile }) {
    return { siteId: profile.siteId, userId: profile.id };
}
