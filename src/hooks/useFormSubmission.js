import { useAsyncAction } from './useAsyncAction';

/**
 * Submits a form whose values are in `draft`, the result of useDraft, and routes a failure to the
 * field that `error.details.field` names. `formError` is a failure that belongs to no field.
 */
export function useFormSubmission(draft, saveValues) {
    const { runAction, error, errorMessage, clearError } = useAsyncAction(saveValues, {
        isErrorInline: true,
    });
    const field = error?.details?.field;
    const invalidField = field in draft.values ? field : null;
    return {
        invalidField,
        formError: invalidField === null ? errorMessage : null,
        getFieldError: (fieldName) => (fieldName === invalidField ? errorMessage : null),
        submitForm: () => runAction(draft.values),
        updateValues(changes) {
            clearError();
            draft.updateValues(changes);
        },
    };
}
