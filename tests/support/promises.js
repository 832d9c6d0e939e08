/** Returns `{ promise, resolve }`. */
export function createDeferred() {
    const deferred = {};
    deferred.promise = new Promise((resolve) => {
        deferred.resolve = resolve;
    });
    return deferred;
}

export function flushPromises() {
    return new Promise((resolve) => setImmediate(resolve));
}
