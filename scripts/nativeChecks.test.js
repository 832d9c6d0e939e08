import { findAutolinkingViolations, findCodegenViolations } from './nativeChecks.js';

const SCANNER_PACKAGE = 'react-native-vision-camera-barcode-scanner';

function buildPackage(overrides) {
    return { name: 'library', linkedPlatforms: ['android', 'ios'], ...overrides };
}

describe('findAutolinkingViolations', () => {
    test('accepts a linked package', () => {
        expect(findAutolinkingViolations([buildPackage()], 'ios')).toEqual([]);
    });

    test('reports a package that autolinking did not find', () => {
        const packages = [buildPackage({ linkedPlatforms: ['android'] })];

        expect(findAutolinkingViolations(packages, 'ios')).toEqual([
            'library is not linked on ios',
        ]);
    });

    test('reports the ML Kit scanner when it is linked on iOS', () => {
        const packages = [buildPackage({ name: SCANNER_PACKAGE })];

        expect(findAutolinkingViolations(packages, 'ios')).toEqual([
            `${SCANNER_PACKAGE} must not be linked on ios`,
        ]);
    });

    test('reports the ML Kit scanner when it is not linked on Android', () => {
        const packages = [buildPackage({ name: SCANNER_PACKAGE, linkedPlatforms: [] })];

        expect(findAutolinkingViolations(packages, 'android')).toEqual([
            `${SCANNER_PACKAGE} is not linked on android`,
        ]);
    });
});

describe('findCodegenViolations', () => {
    test.each(['jni/LibrarySpec.h', 'components/LibrarySpec/Props.h'])(
        'accepts a spec that generated %s',
        (generatedPath) => {
            const packages = [buildPackage({ codegenName: 'LibrarySpec' })];

            expect(findCodegenViolations(packages, 'android', [generatedPath])).toEqual([]);
        }
    );

    test('reports a spec that generated no file', () => {
        const packages = [buildPackage({ codegenName: 'LibrarySpec' })];

        expect(findCodegenViolations(packages, 'android', ['jni/OtherLibrarySpec.h'])).toEqual([
            'LibrarySpec was not generated for library',
        ]);
    });

    test('skips a package without a spec', () => {
        expect(findCodegenViolations([buildPackage()], 'ios', [])).toEqual([]);
    });

    test('skips a package that is not linked on the platform', () => {
        const packages = [
            buildPackage({ codegenName: 'LibrarySpec', linkedPlatforms: ['android'] }),
        ];

        expect(findCodegenViolations(packages, 'ios', [])).toEqual([]);
    });
});
