export const clock = {
    getTime: () => Date.now(),

    scheduleCallback(callback, delayMs) {
        const timeoutId = setTimeout(callback, delayMs);
        return () => clearTimeout(timeoutId);
    },
};
