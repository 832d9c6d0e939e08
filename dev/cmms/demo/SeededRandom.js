const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** The MINSTD generator. An integer seed gives the same sequence on every JavaScript engine. */
export class SeededRandom {
    constructor(seed) {
        this.state = (Math.abs(seed) % (MODULUS - 1)) + 1;
    }

    /** Returns a number in [0, 1). */
    getFraction() {
        this.state = (this.state * MULTIPLIER) % MODULUS;
        return (this.state - 1) / (MODULUS - 1);
    }

    /** Both bounds are inclusive. */
    getInteger(minimum, maximum) {
        return minimum + Math.floor(this.getFraction() * (maximum - minimum + 1));
    }

    pickItem(items) {
        return items[this.getInteger(0, items.length - 1)];
    }

    /** Returns up to `count` items, each at most once. */
    sampleItems(items, count) {
        return items
            .map((item) => ({ item, sortKey: this.getFraction() }))
            .sort((left, right) => left.sortKey - right.sortKey)
            .slice(0, count)
            .map(({ item }) => item);
    }
}
