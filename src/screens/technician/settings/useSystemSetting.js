import { useEffect, useReducer, useState } from 'react';
import { useServices } from '../../../context/ServicesContext';
import { useLatestRef } from '../../../hooks/useLatestRef';

/**
 * Returns `[value, reloadValue]`, where `value` is the result of `readValue`, or undefined at first.
 * It is read again on each return to the foreground, since the user changes it outside the app.
 */
export function useSystemSetting(readValue) {
    const { appLifecycle, crashReporter } = useServices();
    const readValueRef = useLatestRef(readValue);
    const [value, setValue] = useState();
    const [reloadCount, reloadValue] = useReducer((count) => count + 1, 0);

    useEffect(() => {
        readValueRef.current().then(setValue, (error) => crashReporter.reportError(error));
    }, [crashReporter, readValueRef, reloadCount]);

    useEffect(
        () => appLifecycle.subscribe((appState) => appState === 'active' && reloadValue()),
        [appLifecycle]
    );

    return [value, reloadValue];
}
