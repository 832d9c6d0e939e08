import { selectIsDraftUnreachable } from '../../../store/selectors/drafts';

const DRAFT_ID_PREFIX = 'newTask';
const SOURCE_PARAM_NAMES = ['refusedTaskId', 'problemReportId', 'workOrderId', 'assetId'];

/** Each source has its own draft. A CMMS can give an asset and a work order the same id. */
export function buildDraftId(params) {
    const paramName = SOURCE_PARAM_NAMES.find((name) => params[name]);
    return paramName ? `${DRAFT_ID_PREFIX}:${paramName}:${params[paramName]}` : DRAFT_ID_PREFIX;
}

/** Returns the parameters of the NewTask route that restores the draft. An id may contain ":". */
export function parseDraftId(draftId) {
    const [, paramName, ...idParts] = draftId.split(':');
    return paramName ? { [paramName]: idParts.join(':') } : {};
}

/** The drafts whose form can still be opened. A new array on each call. */
export function selectTaskDrafts(state) {
    return state.drafts
        .getAll()
        .filter(
            (draft) =>
                draft.id.startsWith(DRAFT_ID_PREFIX) && !selectIsDraftUnreachable(state, draft)
        );
}
