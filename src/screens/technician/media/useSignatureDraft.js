import { millisecondsInMinute } from 'date-fns/constants';
import { isEqual, pick } from 'es-toolkit';
import { useState } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useDraft } from '../../../hooks/useDraft';
import { selectEntries } from '../../../store/selectors/entries';
import { selectTask } from '../../../store/selectors/tasks';
import { hasDelayElapsed } from '../../../utils/elapsedTime';

/** Limits the work that no entry records yet, such as a running timer's. */
const MAX_DRAWING_AGE_MS = 15 * millisecondsInMinute;
/** At least 40 seconds of drawing. Keeps the draft under the storage limit of 500 kB a value. */
const MAX_DRAWING_JSON_LENGTH = 160_000;
/** The entry fields that a user can edit. A sync changes only others. */
const EDITABLE_FIELD_NAMES = ['minutes', 'workDate', 'quantity', 'caption', 'text', 'value'];

function selectSignedWork(state, taskId) {
    return {
        description: selectTask(state, taskId)?.description,
        fieldsByEntryId: Object.fromEntries(
            selectEntries(state, taskId).map((entry) => [
                entry.id,
                pick(entry, EDITABLE_FIELD_NAMES),
            ])
        ),
    };
}

function canStoreDrawing(drawing) {
    return drawing.strokes.length > 0 && JSON.stringify(drawing).length <= MAX_DRAWING_JSON_LENGTH;
}

function canRestoreDrawing({ signedWork, drawnAt }, currentWork, now) {
    return isEqual(signedWork, currentWork) && !hasDelayElapsed(drawnAt, MAX_DRAWING_AGE_MS, now);
}

/**
 * The signer's name and strokes, stored as a draft. A signature attests to the work that the signer
 * saw, so stored strokes are restored only if they are recent and that work is unchanged.
 * `wasDrawingStale` is true if they were not restored.
 */
export function useSignatureDraft(taskId) {
    const { store, clock } = useServices();
    const draftId = `signature-${taskId}`;
    const draft = useDraft(draftId, { signerName: '', drawing: null }, { taskId });
    const { signerName, drawing } = draft.values;
    const getCurrentWork = () => selectSignedWork(store.getState(), taskId);
    const [wasDrawingStale] = useState(
        () => drawing !== null && !canRestoreDrawing(drawing, getCurrentWork(), clock.getTime())
    );
    const [strokes, setStrokes] = useState(drawing && !wasDrawingStale ? drawing.strokes : []);

    function updateStrokes(nextStrokes) {
        const nextDrawing = {
            strokes: nextStrokes,
            signedWork: getCurrentWork(),
            drawnAt: clock.getTime(),
        };
        setStrokes(nextStrokes);
        draft.updateValues({ drawing: canStoreDrawing(nextDrawing) ? nextDrawing : null });
    }

    return {
        draftId,
        signerName,
        strokes,
        wasDrawingStale,
        isDirty: draft.isDirty || strokes.length > 0,
        updateSignerName: (name) => draft.updateValues({ signerName: name }),
        updateStrokes,
        discardDraft: draft.discardDraft,
    };
}
