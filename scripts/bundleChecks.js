const DEV_ONLY_MODULE_PATTERN = /^(dev|tests)\/|(^|\/)node_modules\/react-native-web\//;
const PACKAGE_NAME_PATTERN = /^node_modules\/((?:@[^/]+\/)?[^/]+)\//;
const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '10.0.2.2'];

/**
 * Each function returns one message per violation.
 *
 * @typedef {{ path: string, source: string }} BundledModule `path` is relative to the project root
 *     and uses forward slashes.
 */

export function findDevOnlyModules(modules) {
    return modules
        .filter(({ path }) => DEV_ONLY_MODULE_PATTERN.test(path))
        .map(({ path }) => `contains the development module ${path}`);
}

/** Skips dependencies: React Native, Firebase and Sentry name loopback hosts in their own code. */
function searchAppModules(modules, searchTexts) {
    return modules
        .filter(({ path }) => !path.includes('node_modules/'))
        .flatMap(({ path, source }) =>
            searchTexts.filter((text) => source.includes(text)).map((text) => ({ path, text }))
        );
}

/** Matches usernames as string literals. The test password is also the name of an icon. */
export function findTestLogins(modules, testLogins) {
    const literals = testLogins.flatMap(({ username }) => [`'${username}'`, `"${username}"`]);
    return searchAppModules(modules, literals).map(
        ({ path, text }) => `contains the test login ${text} in ${path}`
    );
}

export function findEmulatorAddresses(modules, emulatorProjectId) {
    return searchAppModules(modules, [...LOOPBACK_HOSTS, emulatorProjectId]).map(
        ({ path, text }) => `contains the emulator address "${text}" in ${path}`
    );
}

/** Importing a package whose native code is not linked throws when the app starts. */
export function findUnlinkedPackages(modules, { dependencies }, platform) {
    const packageNames = new Set(modules.map(({ path }) => PACKAGE_NAME_PATTERN.exec(path)?.[1]));
    return [...packageNames]
        .filter((packageName) => dependencies[packageName]?.platforms[platform] === null)
        .map((packageName) => `imports ${packageName}, which is not linked on ${platform}`);
}
