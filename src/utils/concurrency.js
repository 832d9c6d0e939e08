import { noop } from 'es-toolkit';

/** Returns `runExclusive(callback)`, which runs its callbacks one at a time, in call order. */
export function createSerialQueue() {
    let queueTail = Promise.resolve();
    return function runExclusive(callback) {
        const result = queueTail.then(callback);
        queueTail = result.then(noop, noop);
        return result;
    };
}

/**
 * Wraps `callback` so that its runs never overlap. All calls made during a run share one further
 * run, so every caller awaits a run that started after its call.
 */
export function coalesceCalls(callback) {
    const runExclusive = createSerialQueue();
    let queuedRun = null;
    return function requestRun() {
        queuedRun ??= runExclusive(() => {
            queuedRun = null;
            return callback();
        });
        return queuedRun;
    };
}
