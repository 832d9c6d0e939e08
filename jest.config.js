const ES_MODULE_PACKAGES = [
    '@?react-native[^/]*',
    '@react-navigation',
    '@shopify/flash-list',
    '@bam.tech',
    '@sentry',
    '@?firebase',
    'uuid',
];

const nodeProject = {
    testEnvironment: 'node',
    transform: { '\\.(js|mjs|ts|tsx)$': 'babel-jest' },
    transformIgnorePatterns: ['node_modules/(?!uuid/)'],
};

/** Renders the native component tree, with the native modules mocked. */
const nativeProject = {
    preset: '@react-native/jest-preset',
    resolver: 'react-native-reanimated/jest/resolver',
    transform: nodeProject.transform,
    transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpNativeMocks.js'],
};

/** Starts the stand-in CMMS. The emulators are started by dev/runWithEmulators.js. */
const cmmsHooks = {
    globalSetup: '<rootDir>/tests/support/startTestCmms.js',
    globalTeardown: '<rootDir>/tests/support/stopTestCmms.js',
};

function defineProject(displayName, directories, options) {
    const testMatch = directories.map((directory) => `<rootDir>/${directory}/**/*.test.js`);
    return { displayName, testMatch, ...options };
}

module.exports = {
    testTimeout: 90_000,
    projects: [
        defineProject(
            'unit',
            ['src/{config,domain,services,store,utils}', 'functions', 'dev', 'scripts'],
            nodeProject
        ),
        defineProject(
            'components',
            ['src/{adapters/firebase,components,hooks,navigation,screens,theme}', 'tests/screens'],
            nativeProject
        ),
        ...['ios', 'android'].map((platform) =>
            defineProject(platform, ['src/adapters/device', 'tests/release'], {
                ...nativeProject,
                haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
            })
        ),
        defineProject('rules', ['tests/rules'], nodeProject),
        defineProject('integration', ['tests/{integration,faults}'], {
            ...nodeProject,
            ...cmmsHooks,
        }),
        defineProject('acceptance', ['tests/acceptance'], { ...nativeProject, ...cmmsHooks }),
        defineProject('browser', ['tests/browser'], { ...nodeProject, ...cmmsHooks }),
    ],
};
