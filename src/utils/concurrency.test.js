import { createDeferred, flushPromises } from '../../tests/support/promises';
import { coalesceCalls, createSerialQueue } from './concurrency';

describe('createSerialQueue', () => {
    test('starts a callback only after the previous one has finished', async () => {
        const runExclusive = createSerialQueue();
        const events = [];

        await Promise.all([
            runExclusive(() => flushPromises().then(() => events.push('first finished'))),
            runExclusive(() => events.push('second started')),
        ]);

        expect(events).toEqual(['first finished', 'second started']);
    });

    test('gives a rejection only to its own caller', async () => {
        const runExclusive = createSerialQueue();

        const outcomes = await Promise.allSettled([
            runExclusive(() => Promise.reject(new Error('The first callback failed'))),
            runExclusive(() => 'second result'),
        ]);

        expect(outcomes).toMatchObject([{ status: 'rejected' }, { value: 'second result' }]);
    });
});

describe('coalesceCalls', () => {
    async function startFirstRun() {
        const firstRun = createDeferred();
        const callback = jest
            .fn()
            .mockReturnValueOnce(firstRun.promise)
            .mockResolvedValueOnce('second run');
        const requestRun = coalesceCalls(callback);
        requestRun();
        await flushPromises();
        return { firstRun, callback, requestRun };
    }

    test('does not start a run during another', async () => {
        const { callback, requestRun } = await startFirstRun();

        requestRun();
        await flushPromises();

        expect(callback).toHaveBeenCalledTimes(1);
    });

    test('gives all calls made during a run one further run', async () => {
        const { firstRun, requestRun } = await startFirstRun();
        const results = Promise.all([requestRun(), requestRun()]);

        firstRun.resolve('first run');

        expect(await results).toEqual(['second run', 'second run']);
    });

    test('runs again after a failed run', async () => {
        const requestRun = coalesceCalls(
            jest
                .fn()
                .mockRejectedValueOnce(new Error('The first run failed'))
                .mockResolvedValue('second run')
        );
        await Promise.allSettled([requestRun()]);

        expect(await requestRun()).toBe('second run');
    });
});
