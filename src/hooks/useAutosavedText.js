import { noop } from 'es-toolkit';
import { useCallback, useEffect, useRef, useState } from 'react';
import { getUserMessage } from '../config/userMessages';
import { useServices } from '../context/ServicesContext';
import { selectDraftText } from '../store/selectors/drafts';
import { displayToast } from './toast';
import { useLatestRef } from './useLatestRef';

const AUTOSAVE_DELAY_MS = 1500;

function displaySaveFailure(error) {
    displayToast({
        message: `What you typed was not saved. ${getUserMessage(error)}`,
        tone: 'danger',
    });
}

/**
 * Returns the props of a TextField that has no Save button. Each keystroke stores a draft of
 * `{ ...draftValues, text }`. `saveText(text)` runs after a pause, on blur and on unmount, and must
 * remove that draft. `draftId` must not change while the caller is mounted. An error appears on
 * mount, on blur, and when `shouldValidate` changes.
 */
export function useAutosavedText({
    draftId,
    draftScope,
    draftValues,
    savedText,
    saveText,
    shouldValidate = false,
}) {
    const { store, clock, draftService } = useServices();
    // Kept until blur, so that a save does not reformat the text under the cursor.
    const [typedText, setTypedText] = useState(
        () => selectDraftText(store.getState(), draftId) ?? null
    );
    const [error, setError] = useState(null);
    const unsavedTextRef = useRef(typedText);
    const saveTextRef = useLatestRef(saveText);

    const flushText = useCallback(
        async (onError) => {
            const text = unsavedTextRef.current;
            if (text === null) {
                return;
            }
            try {
                await saveTextRef.current(text);
                if (unsavedTextRef.current === text) {
                    unsavedTextRef.current = null;
                }
                setError(null);
            } catch (saveError) {
                onError(saveError);
            }
        },
        [saveTextRef]
    );

    useEffect(() => draftService.registerOpenForm(draftId), [draftId, draftService]);

    useEffect(() => {
        flushText(setError);
    }, [flushText, shouldValidate]);

    useEffect(() => () => flushText(displaySaveFailure), [flushText]);

    // Text such as "-" may be unfinished during a pause, so its error waits for the next attempt.
    useEffect(
        () =>
            typedText === null
                ? undefined
                : clock.scheduleCallback(() => flushText(noop), AUTOSAVE_DELAY_MS),
        [clock, flushText, typedText]
    );

    function handleChangeText(text) {
        unsavedTextRef.current = text;
        setTypedText(text);
        setError(null);
        draftService.saveDraft(draftId, { ...draftValues, text }, draftScope).catch(setError);
    }

    async function handleBlur() {
        await flushText(setError);
        setTypedText(unsavedTextRef.current);
    }

    return {
        value: typedText ?? savedText,
        error: error && getUserMessage(error),
        onChangeText: handleChangeText,
        onBlur: handleBlur,
    };
}
