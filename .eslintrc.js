const UI_LAYERS = ['hooks', 'components', 'screens', 'navigation'];

/** For each directory of src/, the directories that it must not import. */
const FORBIDDEN_IMPORTS_BY_LAYER = {
    utils: ['domain', 'store', 'services', 'adapters', ...UI_LAYERS],
    domain: ['store', 'services', 'adapters', ...UI_LAYERS],
    store: ['services', 'adapters', ...UI_LAYERS],
    services: ['adapters', ...UI_LAYERS],
    adapters: ['store', 'services', ...UI_LAYERS],
    hooks: ['services', 'adapters', 'components', 'screens', 'navigation'],
    components: ['services', 'adapters', 'screens', 'navigation'],
    screens: ['services', 'adapters', 'navigation'],
};

const ADAPTER_ONLY_PACKAGES = [
    'firebase',
    'firebase/*',
    '@sentry/*',
    '@bam.tech/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    'react-native-background-fetch',
    'react-native-biometrics',
    'react-native-blob-util',
    'react-native-config',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-notify-kit',
    'react-native-permissions',
    'react-native-signature-canvas',
    'react-native-vision-camera*',
];

const INTERRUPTIBLE_RENDER_RESTRICTION = {
    name: 'react',
    importNames: ['startTransition', 'useDeferredValue', 'useTransition'],
    message: 'FlashList throws after an interrupted render with different data.',
};

const LOCALE_FORMAT_RESTRICTIONS = [
    'ImportDeclaration[source.value=/^date-fns.(format|lightFormat|intlFormat)/]',
    'MemberExpression[object.name="Intl"]',
    'MemberExpression[property.name=/^to(Locale|Date|Time)[A-Za-z]*String$/]',
].map((selector) => ({ selector, message: 'Use the locale formatters in src/utils.' }));

const layerZones = Object.entries(FORBIDDEN_IMPORTS_BY_LAYER).map(([layer, forbiddenLayers]) => ({
    target: `./src/${layer}`,
    from: forbiddenLayers.map((forbiddenLayer) => `./src/${forbiddenLayer}`),
}));
const releaseZone = { target: ['./src', './functions', './index.js'], from: ['./dev', './tests'] };

module.exports = {
    root: true,
    extends: ['eslint:recommended', '@react-native'],
    plugins: ['import'],
    env: { es2022: true },
    ignorePatterns: ['android/', 'ios/', 'build/', 'vendor/', '.dev-data/', '!.*.js'],
    overrides: [
        {
            files: ['src/**/*.js', 'functions/**/*.js', 'index.js'],
            excludedFiles: ['*.test.js'],
            rules: {
                'import/no-restricted-paths': ['error', { zones: [...layerZones, releaseZone] }],
            },
        },
        {
            files: ['src/**/*.js'],
            excludedFiles: ['src/adapters/**', '*.test.js'],
            rules: {
                'no-restricted-imports': [
                    'error',
                    { patterns: ADAPTER_ONLY_PACKAGES, paths: [INTERRUPTIBLE_RENDER_RESTRICTION] },
                ],
            },
        },
        {
            files: ['src/**/*.js'],
            excludedFiles: ['src/utils/**', '*.test.js'],
            rules: { 'no-restricted-syntax': ['error', ...LOCALE_FORMAT_RESTRICTIONS] },
        },
        {
            files: ['{benchmarks,dev,functions,scripts,tests}/**/*.js'],
            env: { node: true },
        },
        { files: ['tests/**/*.js'], env: { jest: true } },
        {
            files: ['{benchmarks/browser,dev/preview,dev/screenshots,tests/browser}/**/*.js'],
            env: { browser: true },
        },
    ],
};
