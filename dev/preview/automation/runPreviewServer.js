// Bundles the preview into a temporary directory and serves it on a free port until the parent
// process disconnects. Concurrent runs share no files, and later edits do not reload their pages.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, preview } from 'vite';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'shiftwrench-preview-'));
process.on('exit', () => rmSync(outputDirectory, { recursive: true, force: true }));
process.on('disconnect', () => process.exit());

const config = {
    configFile: 'dev/preview/vite.config.js',
    mode: 'development',
    logLevel: 'error',
    build: { outDir: outputDirectory, minify: false, reportCompressedSize: false },
    // Without this header, Vite compresses the bundle again for every page load.
    preview: { port: 0, headers: { 'Content-Encoding': 'identity' } },
};

try {
    await build(config);
} catch (error) {
    console.error(error.message);
    process.exit(1);
}
const server = await preview(config);
process.send(server.resolvedUrls.local[0]);
