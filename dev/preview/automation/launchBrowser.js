import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const BROWSER_ARGUMENTS = [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
];

function findExecutableOnPath() {
    return process.env.PATH.split(path.delimiter)
        .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
        .find(existsSync);
}

export function launchBrowser(additionalArguments = []) {
    const executablePath = process.env.CHROMIUM_PATH || findExecutableOnPath();
    if (!executablePath) {
        throw new Error(
            `CHROMIUM_PATH is not set, and PATH has none of: ${EXECUTABLE_NAMES.join(', ')}`
        );
    }
    return chromium.launch({
        executablePath,
        args: [...BROWSER_ARGUMENTS, ...additionalArguments],
    });
}
