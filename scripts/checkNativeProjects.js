// `npm run check:native`: runs autolinking and codegen, the steps of a native build that need no
// platform SDK, and checks that they cover every native dependency. It compiles nothing.
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { findAutolinkingViolations, findCodegenViolations } from './nativeChecks.js';
import { reportViolations } from './reportViolations.js';
import { REACT_NATIVE_CLI_PATH, runNodeScript } from './runNodeScript.js';

const PLATFORMS = ['android', 'ios'];

function readPackageJson(directory) {
    return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function listNativePackages() {
    const configJson = runNodeScript(REACT_NATIVE_CLI_PATH, ['config'], { stdout: 'pipe' });
    const { dependencies } = JSON.parse(configJson);
    return Object.keys(readPackageJson('.').dependencies)
        .filter((name) =>
            PLATFORMS.some((platform) => existsSync(`node_modules/${name}/${platform}`))
        )
        .map((name) => ({
            name,
            linkedPlatforms: PLATFORMS.filter(
                (platform) => dependencies[name]?.platforms[platform]
            ),
            codegenName: readPackageJson(`node_modules/${name}`).codegenConfig?.name,
        }));
}

/** Returns the paths of the generated headers. */
function runCodegen(platform) {
    const outputDirectory = `build/codegen/${platform}`;
    rmSync(outputDirectory, { recursive: true, force: true });
    runNodeScript(REACT_NATIVE_CLI_PATH, [
        'codegen',
        `--platform=${platform}`,
        `--outputPath=${outputDirectory}`,
    ]);
    return readdirSync(outputDirectory, { recursive: true }).filter((name) => name.endsWith('.h'));
}

const nativePackages = listNativePackages();
console.log(`Checking ${nativePackages.length} native packages`);

for (const platform of PLATFORMS) {
    reportViolations(
        `${platform} autolinking`,
        findAutolinkingViolations(nativePackages, platform)
    );
    reportViolations(
        `${platform} codegen`,
        findCodegenViolations(nativePackages, platform, runCodegen(platform))
    );
}
