import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export function createTemporaryDirectory() {
    return mkdtempSync(path.join(os.tmpdir(), 'shiftwrench-'));
}

export function removeDirectory(directory) {
    rmSync(directory, { recursive: true, force: true });
}

export function writeShellCommand(directory, command, script) {
    writeFileSync(path.join(directory, command), `#!/bin/sh\n${script}\n`, { mode: 0o755 });
}
