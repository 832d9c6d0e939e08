import { useLayoutEffect, useRef } from 'react';

/** Returns a ref to the last committed `value`, for callbacks that must keep their identity. */
export function useLatestRef(value) {
    const valueRef = useRef(value);
    useLayoutEffect(() => {
        valueRef.current = value;
    });
    return valueRef;
}
