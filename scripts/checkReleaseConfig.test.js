import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory, removeDirectory } from '../tests/support/temporaryDirectory.js';

const COMPLETE_CONFIG = {
    FIREBASE_API_KEY: 'api-key',
    FIREBASE_PROJECT_ID: 'project-id',
    FIREBASE_APP_ID: '1:2:web:3',
    SENTRY_DSN: 'https://key@sentry.example/1',
};
const REQUIRED_NAMES = Object.keys(COMPLETE_CONFIG);

let envFilePath;

beforeEach(() => {
    envFilePath = path.join(createTemporaryDirectory(), '.env');
});

afterEach(() => {
    removeDirectory(path.dirname(envFilePath));
});

function writeEnvFile(valuesByName) {
    const lines = Object.entries(valuesByName).map(([name, value]) => `${name}=${value}\n`);
    writeFileSync(envFilePath, lines.join(''));
}

function runCheck() {
    const { status, stderr } = spawnSync(process.execPath, ['scripts/checkReleaseConfig.js'], {
        env: { ...process.env, ENVFILE: envFilePath },
        encoding: 'utf8',
    });
    return { status, reportedNames: REQUIRED_NAMES.filter((name) => stderr.includes(name)) };
}

test('passes when every value is set', () => {
    writeEnvFile(COMPLETE_CONFIG);

    expect(runCheck()).toEqual({ status: 0, reportedNames: [] });
});

test.each(['', '  ', '""'])('fails with the name of a variable whose value is [%s]', (value) => {
    writeEnvFile({ ...COMPLETE_CONFIG, FIREBASE_PROJECT_ID: value });

    expect(runCheck()).toEqual({ status: 1, reportedNames: ['FIREBASE_PROJECT_ID'] });
});

test('fails with every name for an unedited copy of .env.example', () => {
    writeFileSync(envFilePath, readFileSync('.env.example'));

    expect(runCheck()).toEqual({ status: 1, reportedNames: REQUIRED_NAMES });
});

test('fails with every name when the env file does not exist', () => {
    expect(runCheck()).toEqual({ status: 1, reportedNames: REQUIRED_NAMES });
});
