import { range } from 'es-toolkit';
import { sortNaturallyInSlices } from './slicedSort';

const PRIME_STRIDE = 7919;

test.each([0, 1, 500, 1201])('sorts %d identifiers by their numbers', async (itemCount) => {
    const numbers = range(itemCount).map((index) => (index * PRIME_STRIDE) % itemCount);

    const sortedNumbers = await sortNaturallyInSlices(numbers, (number) => `WO-${number}`);

    expect(sortedNumbers).toEqual(range(itemCount));
});
