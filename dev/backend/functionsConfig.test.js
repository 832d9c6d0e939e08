import { readFileSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
    createTemporaryDirectory,
    removeDirectory,
} from '../../tests/support/temporaryDirectory.js';
import { writeFunctionsConfig } from './functionsConfig.js';

let directory;
beforeEach(() => {
    directory = createTemporaryDirectory();
});
afterEach(() => removeDirectory(directory));

test('replaces a CMMS address that is not the stand-in', () => {
    const filePath = path.join(directory, '.env.local');
    writeFileSync(filePath, 'CMMS_BASE_URL=https://cmms.example\n');

    writeFunctionsConfig(directory);

    expect(readFileSync(filePath, 'utf8')).toContain('CMMS_BASE_URL=http://127.0.0.1:8787\n');
});

test('does not rewrite a file that is up to date', () => {
    const filePath = path.join(directory, '.secret.local');
    writeFunctionsConfig(directory);
    utimesSync(filePath, 0, 0);

    writeFunctionsConfig(directory);

    expect(statSync(filePath).mtimeMs).toBe(0);
});
