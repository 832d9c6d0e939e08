// `npm run bundle`: builds each platform's release bundle as Gradle and Xcode do, compiles it to
// Hermes bytecode, and checks that it holds nothing meant for development.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { TEST_LOGINS } from '../dev/cmms/testLogins.js';
import { FIREBASE_OPTIONS } from '../dev/devConfig.js';
import cliConfig from '../react-native.config.js';
import {
    findDevOnlyModules,
    findEmulatorAddresses,
    findTestLogins,
    findUnlinkedPackages,
} from './bundleChecks.js';
import { reportViolations } from './reportViolations.js';
import { REACT_NATIVE_CLI_PATH, runNodeScript } from './runNodeScript.js';

const BUNDLE_PATH_BY_PLATFORM = {
    android: 'build/android/index.android.bundle',
    ios: 'build/ios/main.jsbundle',
};
const HERMESC_PATH_BY_HOST_PLATFORM = {
    darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
    linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
    win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

function buildBundle(platform, bundlePath) {
    const outputDirectory = path.dirname(bundlePath);
    rmSync(outputDirectory, { recursive: true, force: true });
    mkdirSync(outputDirectory, { recursive: true });
    runNodeScript(REACT_NATIVE_CLI_PATH, [
        'bundle',
        `--platform=${platform}`,
        '--entry-file=index.js',
        '--dev=false',
        '--minify=false',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${bundlePath}.map`,
        `--assets-dest=${outputDirectory}`,
    ]);
}

/** Writes `<bundlePath>.hbc` and a source map from that bytecode to the original sources. */
function compileBytecode(bundlePath) {
    const bytecodePath = `${bundlePath}.hbc`;
    execFileSync(
        HERMESC_PATH_BY_HOST_PLATFORM[process.platform],
        ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath],
        { stdio: 'inherit' }
    );
    runNodeScript('node_modules/react-native/scripts/compose-source-maps.js', [
        `${bundlePath}.map`,
        `${bytecodePath}.map`,
        '-o',
        `${bytecodePath}.map`,
    ]);
}

function readBundledModules(bundlePath) {
    const { sources, sourcesContent } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    return sources.map((sourcePath, index) => ({
        path: path.relative('.', sourcePath).replaceAll(path.sep, '/'),
        source: sourcesContent[index] ?? '',
    }));
}

function checkBundle(platform, bundlePath) {
    const modules = readBundledModules(bundlePath);
    reportViolations(`${bundlePath} (${modules.length} modules)`, [
        ...findDevOnlyModules(modules),
        ...findTestLogins(modules, TEST_LOGINS),
        ...findEmulatorAddresses(modules, FIREBASE_OPTIONS.projectId),
        ...findUnlinkedPackages(modules, cliConfig, platform),
    ]);
}

for (const [platform, bundlePath] of Object.entries(BUNDLE_PATH_BY_PLATFORM)) {
    console.log(`Building the ${platform} release bundle`);
    buildBundle(platform, bundlePath);
    compileBytecode(bundlePath);
    checkBundle(platform, bundlePath);
}
