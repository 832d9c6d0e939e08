import { isEqual } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { getUserMessage } from '../config/userMessages';
import { useServices } from '../context/ServicesContext';
import { displayToast } from './toast';

/**
 * A form's values, stored on every change so that they survive the app being killed. Pass `draftId`
 * to the service method that saves the form, which removes the draft in the same transaction.
 * `draftId` and `initialValues` are read once, on mount.
 *
 * @param {import('../services/draft.service').DraftScope} [scope]
 */
export function useDraft(draftId, initialValues, scope) {
    const { store, draftService } = useServices();
    const [pristineValues] = useState(initialValues);
    const [values, setValues] = useState(() => ({
        ...pristineValues,
        ...store.getState().drafts.get(draftId)?.values,
    }));
    const latestValuesRef = useRef(values);

    useEffect(() => draftService.registerOpenForm(draftId), [draftId, draftService]);

    async function replaceValues(nextValues) {
        latestValuesRef.current = nextValues;
        setValues(nextValues);
        try {
            await (isEqual(nextValues, pristineValues)
                ? draftService.removeDraft(draftId)
                : draftService.saveDraft(draftId, nextValues, scope));
        } catch (error) {
            displayToast({ message: getUserMessage(error), tone: 'danger' });
        }
    }

    return {
        values,
        isDirty: !isEqual(values, pristineValues),
        updateValues: (changes) => replaceValues({ ...latestValuesRef.current, ...changes }),
        discardDraft: () => replaceValues(pristineValues),
    };
}
