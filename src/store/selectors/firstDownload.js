import { DOWNLOADED_COLLECTIONS } from '../initialState';

export function selectHasStartedWorking(state) {
    return state.hasStartedWorking;
}

/** Whether the user's own tasks are on the device. */
export function selectHasWorkingSet(state) {
    return state.workingSetTime !== null;
}

export function selectIsFirstDownloadComplete(state) {
    return (
        selectHasWorkingSet(state) &&
        DOWNLOADED_COLLECTIONS.every((collection) => state.downloadProgress[collection]?.isComplete)
    );
}
