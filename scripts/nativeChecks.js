const ANDROID_ONLY_PACKAGES = ['react-native-vision-camera-barcode-scanner'];

/**
 * Each function returns one message per violation.
 *
 * @typedef {object} NativePackage A direct dependency that ships native code.
 * @property {string} name
 * @property {string[]} linkedPlatforms The platforms on which autolinking found it.
 * @property {string} [codegenName] `codegenConfig.name` in its package.json.
 */

export function findAutolinkingViolations(nativePackages, platform) {
    return nativePackages.flatMap(({ name, linkedPlatforms }) => {
        const isExpected = platform === 'android' || !ANDROID_ONLY_PACKAGES.includes(name);
        if (linkedPlatforms.includes(platform) === isExpected) {
            return [];
        }
        return [`${name} ${isExpected ? 'is not' : 'must not be'} linked on ${platform}`];
    });
}

/** `generatedPaths` are the files that codegen wrote for `platform`. */
export function findCodegenViolations(nativePackages, platform, generatedPaths) {
    const generatedNames = new Set(generatedPaths.flatMap((filePath) => filePath.split(/[\\/.]/)));
    return nativePackages
        .filter(({ linkedPlatforms }) => linkedPlatforms.includes(platform))
        .filter(({ codegenName }) => codegenName && !generatedNames.has(codegenName))
        .map(({ name, codegenName }) => `${codegenName} was not generated for ${name}`);
}
