import {
    createTemporaryDirectory,
    removeDirectory,
    writeShellCommand,
} from '../../tests/support/temporaryDirectory.js';
import { checkPrerequisites } from './prerequisites.js';

let directory;
beforeEach(() => {
    directory = createTemporaryDirectory();
});
afterEach(() => removeDirectory(directory));

function buildEnvironment(exitCodeByCommand) {
    for (const [command, exitCode] of Object.entries(exitCodeByCommand)) {
        writeShellCommand(directory, command, `exit ${exitCode}`);
    }
    return { PATH: directory };
}

test.each(['20.19.0', '22.12.0'])('accepts Node.js %s with the CLI and Java', (nodeVersion) => {
    const environment = buildEnvironment({ firebase: 0, java: 0 });

    expect(() => checkPrerequisites(environment, nodeVersion)).not.toThrow();
});

test('names the minimum version when Node.js is too old', () => {
    const environment = buildEnvironment({ firebase: 0, java: 0 });

    expect(() => checkPrerequisites(environment, '20.9.0')).toThrow('Install 20.19 or later');
});

test('says how to install a missing Firebase CLI', () => {
    expect(() => checkPrerequisites(buildEnvironment({ java: 0 }))).toThrow('firebase-tools');
});

test('reports missing Java', () => {
    expect(() => checkPrerequisites(buildEnvironment({ firebase: 0 }))).toThrow('Install JDK');
});

test('reports a java command that exists but fails', () => {
    const environment = buildEnvironment({ firebase: 0, java: 1 });

    expect(() => checkPrerequisites(environment)).toThrow('Install JDK');
});
