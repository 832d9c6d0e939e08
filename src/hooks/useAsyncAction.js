import { AppError } from '@shiftwrench/functions/shared/errors';
import { useCallback, useRef, useState } from 'react';

import { getUserMessage } from '../config/userMessages';
import { useServices } from '../context/ServicesContext';
import { displayToast } from './toast';
import { useLatestRef } from './useLatestRef';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Runs a user's action once per tap and reports its failure. `runAction` passes its arguments to
 * `action` and resolves to its result, or to undefined when the call fails or is ignored.
 *
 * @param {Function} action
 * @param {object} [options]
 * @param {boolean} [options.isErrorInline] The caller displays `errorMessage`; there is no toast.
 * @param {number} [options.repeatIntervalMs] How long calls are ignored after a success.
 */
export function useAsyncAction(
    action,
    { isErrorInline = false, repeatIntervalMs = DOUBLE_TAP_INTERVAL_MS } = {}
) {
    const { clock, crashReporter } = useServices();
    const [isRunning, setIsRunning] = useState(false);
    const [error, setError] = useState(null);
    const actionRef = useLatestRef(action);
    const isRunningRef = useRef(false);
    const succeededAtRef = useRef(-Infinity);

    const runAction = useCallback(
        async (...args) => {
            // The absolute value keeps the action usable after the clock is set back.
            const elapsedMs = Math.abs(clock.getTime() - succeededAtRef.current);
            if (isRunningRef.current || elapsedMs < repeatIntervalMs) {
                return undefined;
            }
            isRunningRef.current = true;
            setIsRunning(true);
            setError(null);
            try {
                const result = await actionRef.current(...args);
                succeededAtRef.current = clock.getTime();
                return result;
            } catch (actionError) {
                setError(actionError);
                if (!(actionError instanceof AppError)) {
                    crashReporter.reportError(actionError);
                }
                if (!isErrorInline) {
                    displayToast({ message: getUserMessage(actionError), tone: 'danger' });
                }
                return undefined;
            } finally {
                isRunningRef.current = false;
                setIsRunning(false);
            }
        },
        [actionRef, clock, crashReporter, isErrorInline, repeatIntervalMs]
    );
    const clearError = useCallback(() => setError(null), []);

    const errorMessage = error ? getUserMessage(error) : null;
    return { runAction, isRunning, error, errorMessage, clearError };
}
