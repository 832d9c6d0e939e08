const ES_MODULE_PACKAGES = [
    '@?react-native[^/]*',
    '@react-navigation',
    '@shopify/flash-list',
    '@bam.tech',
    '@sentry',
    '@?firebase',
    'uuid',
];

const transform = { '\\.(js|mjs|ts|tsx)$': 'babel-jest' };

function buildTestMatch(directories) {
    return directories.map((directory) => `<rootDir>/${directory}/**/*.test.js`);
}

/** Renders the native component tree of `platform`, with the native modules mocked. */
function defineNativeProject(platform, directories) {
    return {
        displayName: platform,
        testMatch: buildTestMatch(directories),
        preset: '@react-native/jest-preset',
        haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
        resolver: 'react-native-reanimated/jest/resolver',
        transform,
        transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
        setupFilesAfterEnv: ['<rootDir>/tests/support/setUpNativeMocks.js'],
    };
}

// Each project has its own transform cache, so there are as few as the environments allow.
module.exports = {
    testTimeout: 90_000,
    globalSetup: '<rootDir>/tests/support/startTestCmms.js',
    globalTeardown: '<rootDir>/tests/support/stopTestCmms.js',
    projects: [
        {
            displayName: 'node',
            testMatch: buildTestMatch([
                'src/{config,domain,services,store,utils}',
                '{benchmarks,dev,functions,scripts}',
                'tests/{browser,faults,integration,rules}',
            ]),
            transform,
            transformIgnorePatterns: ['node_modules/(?!uuid/)'],
        },
        defineNativeProject('ios', [
            'src/{adapters,components,hooks,navigation,screens,theme}',
            'tests/{acceptance,release,screens}',
        ]),
        defineNativeProject('android', ['src/adapters/device', 'tests/release']),
    ],
};
