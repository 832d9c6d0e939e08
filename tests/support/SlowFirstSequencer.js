// Without the durations of an earlier run, Jest orders test files by size.
const path = require('node:path');
const { default: TestSequencer } = require('@jest/test-sequencer');

/**
 * Small files that take long. The launch tests come first, so that one worker fills the transform
 * cache of each platform, instead of all workers compiling the same modules at the same time.
 */
const SLOW_TEST_PATHS = [
    'release/launch.test.js',
    'faults/simulation.test.js',
    'browser/technicianDay.test.js',
].map((relativePath) => path.join(__dirname, '..', relativePath));

module.exports = class SlowFirstSequencer extends TestSequencer {
    sort(tests) {
        const slowTests = SLOW_TEST_PATHS.flatMap((testPath) =>
            tests.filter((test) => test.path === testPath)
        );
        return [...slowTests, ...super.sort(tests).filter((test) => !slowTests.includes(test))];
    }
};
