import {
    findDevOnlyModules,
    findEmulatorAddresses,
    findTestLogins,
    findUnlinkedPackages,
} from './bundleChecks.js';

describe('findDevOnlyModules', () => {
    test.each([
        'dev/FakeMediaStore.js',
        'tests/support/testSite.js',
        'node_modules/react-native-web/dist/index.js',
        'node_modules/parent/node_modules/react-native-web/dist/index.js',
    ])('reports %s', (path) => {
        expect(findDevOnlyModules([{ path }])).toEqual([expect.stringContaining(path)]);
    });

    test.each([
        'src/adapters/device/files.js',
        'node_modules/library/dev/index.js',
        'node_modules/react-native-webview/index.js',
    ])('accepts %s', (path) => {
        expect(findDevOnlyModules([{ path }])).toEqual([]);
    });
});

describe('findTestLogins', () => {
    const testLogins = [{ username: 'sam' }];

    test.each([`'sam'`, `"sam"`])('reports the string literal %s', (literal) => {
        const modules = [{ path: 'src/App.js', source: `signIn(${literal})` }];

        expect(findTestLogins(modules, testLogins)).toEqual([
            `contains the test login ${literal} in src/App.js`,
        ]);
    });

    test('accepts a longer word that starts with a username', () => {
        const modules = [{ path: 'src/App.js', source: `const label = 'sample';` }];

        expect(findTestLogins(modules, testLogins)).toEqual([]);
    });
});

describe('findEmulatorAddresses', () => {
    test.each(['127.0.0.1', 'localhost', '10.0.2.2', 'demo-project'])(
        'reports %s in a module of the app',
        (address) => {
            const modules = [{ path: 'src/config.js', source: `connect('${address}')` }];

            expect(findEmulatorAddresses(modules, 'demo-project')).toEqual([
                `contains the emulator address "${address}" in src/config.js`,
            ]);
        }
    );

    test('accepts a loopback host in a dependency', () => {
        const modules = [{ path: 'node_modules/react-native/index.js', source: 'localhost:8081' }];

        expect(findEmulatorAddresses(modules, 'demo-project')).toEqual([]);
    });
});

describe('findUnlinkedPackages', () => {
    const modules = [{ path: 'index.js' }, { path: 'node_modules/@vendor/scanner/index.js' }];
    const cliConfig = { dependencies: { '@vendor/scanner': { platforms: { ios: null } } } };

    test('reports a package on the platform that excludes it', () => {
        expect(findUnlinkedPackages(modules, cliConfig, 'ios')).toEqual([
            'imports @vendor/scanner, which is not linked on ios',
        ]);
    });

    test('accepts the package on the other platform', () => {
        expect(findUnlinkedPackages(modules, cliConfig, 'android')).toEqual([]);
    });
});
