import { MAX_DESCRIPTION_LENGTH } from '@shiftwrench/functions/shared/limits';
import { useEffect, useRef } from 'react';

import { PRIORITY_OPTIONS } from '../../config/labels';
import { PickerField, TextField } from '../form';

/**
 * The fields that a task and a problem report share. They edit `description` and `priority` of
 * `values` through `onChange(changes)`. `label`, `placeholder` and `error` are the description's.
 */
const DescriptionAndPriorityFields = ({ label, placeholder, values, error, onChange }) => {
    const inputRef = useRef(null);
    useEffect(() => {
        if (error) {
            inputRef.current.focus();
        }
    }, [error]);

    return (
        <>
            <TextField
                ref={inputRef}
                label={label}
                placeholder={placeholder}
                isMultiline
                characterLimit={MAX_DESCRIPTION_LENGTH}
                value={values.description}
                error={error}
                onChangeText={(description) => onChange({ description })}
            />
            <PickerField
                label="Priority"
                options={PRIORITY_OPTIONS}
                value={values.priority}
                onChange={(priority) => onChange({ priority })}
            />
        </>
    );
};

export default DescriptionAndPriorityFields;
