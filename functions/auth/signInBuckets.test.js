import { intersectionBy } from 'es-toolkit';
import { SIGN_IN_WINDOW_MS } from '../serverLimits.js';
import { ErrorCode } from '../shared/errors.js';
import { assertBelowLimits, selectBuckets } from './signInBuckets.js';

const SOURCE = { username: 'sam', installationId: 'phone', address: '192.0.2.1' };

function getSharedLimits(firstBuckets, secondBuckets) {
    return intersectionBy(firstBuckets, secondBuckets, ({ id }) => id).map(({ limit }) => limit);
}

function buildBuckets(timeByAttemptId) {
    return [{ limit: 2, timeByAttemptId }];
}

test('a known installation shares no bucket with an unknown one', () => {
    const unknownBuckets = selectBuckets({ ...SOURCE, installationId: 'other' }, false);

    expect(getSharedLimits(selectBuckets(SOURCE, true), unknownBuckets)).toEqual([]);
});

test('attempts on one username from several addresses share a limit of 30', () => {
    const otherBuckets = selectBuckets({ ...SOURCE, address: '192.0.2.2' }, false);

    expect(getSharedLimits(selectBuckets(SOURCE, false), otherBuckets)).toEqual([30]);
});

test('attempts on several usernames from one address share a limit of 500', () => {
    const otherBuckets = selectBuckets({ ...SOURCE, username: 'alex' }, false);

    expect(getSharedLimits(selectBuckets(SOURCE, false), otherBuckets)).toEqual([500]);
});

test('a full bucket refuses the next attempt', () => {
    const buckets = buildBuckets({ first: Date.now(), second: Date.now() });

    expect(() => assertBelowLimits(buckets, 'third')).toThrow(
        expect.objectContaining({ code: ErrorCode.TOO_MANY_ATTEMPTS })
    );
});

test('a failure stops counting after the window', () => {
    const buckets = buildBuckets({ first: Date.now() - SIGN_IN_WINDOW_MS, second: Date.now() });

    expect(() => assertBelowLimits(buckets, 'third')).not.toThrow();
});
