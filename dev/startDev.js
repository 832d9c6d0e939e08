// Usage: npm run dev -- [--large] [--reset]
// Runs the Firebase emulators, the stand-in CMMS and the browser preview until Ctrl-C.
import { once } from 'node:events';
import path from 'node:path';
import { parseArgs } from 'node:util';
import {
    DEV_DATA_DIRECTORY,
    EMULATOR_LOG_PATH,
    prepareBackend,
    startEmulators,
} from './backend/emulators.js';
import { INSTRUCTIONS } from './backend/instructions.js';
import { isPortInUse } from './backend/ports.js';
import { runScript, SetupError } from './backend/runScript.js';
import { SavedDataSet } from './backend/SavedDataSet.js';
import { ServerProcess } from './backend/ServerProcess.js';
import { buildDemoSite, buildDepotSite } from './cmms/demo/buildDemoSite.js';
import { buildLargeSite } from './cmms/demo/buildLargeSite.js';
import { CmmsDatabase } from './cmms/server/CmmsDatabase.js';
import { importRecords } from './cmms/server/importRecords.js';
import { startCmmsServer } from './cmms/server/startCmmsServer.js';
import { PREVIEW_PORT } from './devConfig.js';

function parseOptions() {
    try {
        return parseArgs({ options: { large: { type: 'boolean' }, reset: { type: 'boolean' } } })
            .values;
    } catch (error) {
        throw new SetupError(`${error.message}. The options are --large and --reset.`);
    }
}

/** Vite has its own process, because it calls process.exit on SIGTERM. */
function startPreview() {
    return new ServerProcess(
        'The preview server',
        [
            process.execPath,
            'node_modules/vite/bin/vite.js',
            '--config=dev/preview/vite.config.js',
            `--port=${PREVIEW_PORT}`,
            '--strictPort',
            '--logLevel=warn',
            '--clearScreen=false',
        ],
        { stdio: ['pipe', 'inherit', 'inherit'] }
    );
}

async function seedDatabase(database, isLarge, signal) {
    for (const siteData of [isLarge ? buildLargeSite() : buildDemoSite(), buildDepotSite()]) {
        console.log(`Importing ${siteData.siteName}...`);
        database.addSite(siteData);
        await importRecords(siteData.siteId, siteData, (fraction) => {
            signal.throwIfAborted();
            if (process.stdout.isTTY) {
                process.stdout.write(`${Math.round(fraction * 100)}%\r`);
            }
        });
    }
}

/** Serves the stand-in CMMS and the preview until `signal` aborts or a server exits. */
async function serveUntilInterrupted(database, emulators, signal) {
    const cmmsServer = await startCmmsServer({ database, importRecords });
    console.log('Starting the preview...');
    const preview = startPreview();
    try {
        await preview.waitUntilReady(() => isPortInUse(PREVIEW_PORT), signal);
        signal.throwIfAborted();
        console.log(INSTRUCTIONS);
        await Promise.race([once(signal, 'abort'), emulators.exitPromise, preview.exitPromise]);
        emulators.assertRunning();
        preview.assertRunning();
    } finally {
        // The CMMS stops before the emulators export, so that it accepts nothing that they lack.
        await Promise.all([cmmsServer.stopServer(), preview.stopProcess()]);
    }
}

async function main(signal) {
    const options = parseOptions();
    const environment = await prepareBackend({ preview: PREVIEW_PORT });
    const dataSet = new SavedDataSet(
        path.resolve(DEV_DATA_DIRECTORY, options.large ? 'large' : 'demo')
    );
    if (options.reset) {
        dataSet.deleteData();
    }
    if (dataSet.isDirty()) {
        console.log('The last run ended without saving, so its changes are discarded.');
    }
    const database = new CmmsDatabase(dataSet.readCmmsData());
    let isSeeded = dataSet.hasSnapshot();

    console.log('Starting the Firebase emulators...');
    const flags = dataSet.prepareEmulatorFlags();
    const emulators = await startEmulators({ environment, signal, flags });
    try {
        if (!isSeeded) {
            await seedDatabase(database, options.large, signal);
            isSeeded = true;
        }
        dataSet.markDirty();
        await serveUntilInterrupted(database, emulators, signal);
    } finally {
        console.log('\nStopping...');
        await emulators.stopProcess();
        if (isSeeded && !dataSet.saveSnapshot(database)) {
            console.error(
                `The emulators did not export this run's data. See ${EMULATOR_LOG_PATH}.`
            );
        }
    }
    return 0;
}

await runScript(main);
