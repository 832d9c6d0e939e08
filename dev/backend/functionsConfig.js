import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { CMMS_API_KEY, CMMS_URL, IMPORT_API_KEY } from '../devConfig.js';

const VARIABLES_BY_FILE_NAME = {
    '.secret.local': { CMMS_API_KEY, IMPORT_API_KEY },
    '.env.local': { CMMS_BASE_URL: CMMS_URL, SESSION_DURATION_HOURS: 16 },
};

/**
 * Points the emulated functions at the stand-in CMMS. Without these files the emulator prompts for
 * parameters and calls Secret Manager. A file that is up to date is not rewritten.
 */
export function writeFunctionsConfig(functionsDirectory) {
    for (const [fileName, variables] of Object.entries(VARIABLES_BY_FILE_NAME)) {
        const filePath = path.join(functionsDirectory, fileName);
        const content = Object.entries(variables)
            .map(([name, value]) => `${name}=${value}\n`)
            .join('');
        if (!existsSync(filePath) || readFileSync(filePath, 'utf8') !== content) {
            writeFileSync(filePath, content);
        }
    }
}
