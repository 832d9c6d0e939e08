const { availableParallelism } = require('node:os');

/** All workers share one emulator suite. */
const MAX_WORKER_COUNT = 4;

const ES_MODULE_PACKAGES = [
    '@?react-native[^/]*',
    '@react-navigation',
    '@shopify/flash-list',
    '@bam.tech',
    '@sentry',
    '@?firebase',
    'uuid',
];

/** Stops Babel from searching each file's parent directories for more configuration. */
const BABEL_OPTIONS = { babelrc: false, browserslistConfigFile: false };

/** Reading a global is slow in Jest's sandbox, so each module receives these as parameters. */
const sandboxInjectedGlobals = ['Array', 'Error', 'Math', 'Object'];

function buildTestMatch(directories) {
    return directories.map((directory) => `<rootDir>/${directory}/**/*.test.js`);
}

/** Node runs this code as written, so Babel converts only its imports and exports. */
function defineNodeProject(directories) {
    const plugins = ['@babel/plugin-transform-modules-commonjs'];
    return {
        displayName: 'node',
        testMatch: buildTestMatch(directories),
        transform: { '\\.js$': ['babel-jest', { ...BABEL_OPTIONS, configFile: false, plugins }] },
        transformIgnorePatterns: ['node_modules/(?!uuid/)'],
        sandboxInjectedGlobals,
    };
}

/** Renders the native component tree of `platform`, with the native modules mocked. */
function defineNativeProject(platform, directories) {
    return {
        displayName: platform,
        testMatch: buildTestMatch(directories),
        preset: '@react-native/jest-preset',
        haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
        resolver: 'react-native-reanimated/jest/resolver',
        transform: { '\\.(js|mjs|ts|tsx)$': ['babel-jest', BABEL_OPTIONS] },
        transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
        setupFilesAfterEnv: ['<rootDir>/tests/support/setUpNativeMocks.js'],
        sandboxInjectedGlobals,
    };
}

// Each project has its own transform cache, so there are as few as the environments allow.
module.exports = {
    testTimeout: 180_000,
    // Jest's default leaves one core idle.
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    testSequencer: '<rootDir>/tests/support/SlowFirstSequencer.js',
    globalSetup: '<rootDir>/tests/support/startTestCmms.js',
    globalTeardown: '<rootDir>/tests/support/stopTestCmms.js',
    projects: [
        defineNodeProject([
            'src/{config,domain,services,store,utils}',
            '{benchmarks,dev,functions,scripts}',
            'tests/{browser,faults,integration,rules}',
        ]),
        defineNativeProject('ios', [
            'src/{adapters,components,hooks,navigation,screens,theme}',
            'tests/{acceptance,release,screens}',
        ]),
        defineNativeProject('android', ['src/adapters/device', 'tests/release']),
    ],
};
