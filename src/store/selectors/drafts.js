/** Undefined when there is no such draft. */
export function selectDraftText(state, draftId) {
    return state.drafts.get(draftId)?.values.text;
}
