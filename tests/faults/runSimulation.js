// Usage: npm run test:faults -- [--seed-count 100] [--first-seed 1] [--step-count 40]
//     [--max-seconds N]
// Runs simulation.test.js in Jest, which transforms the app's modules, then prints the summary line.
const { existsSync, mkdtempSync, readFileSync, rmSync } = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { parseArgs } = require('node:util');
const { camelCase } = require('es-toolkit');
const { runCLI } = require('jest');

function parseOptions() {
    const { values } = parseArgs({
        options: {
            'seed-count': { type: 'string', default: '100' },
            'first-seed': { type: 'string', default: '1' },
            'step-count': { type: 'string' },
            'max-seconds': { type: 'string' },
        },
    });
    const optionEntries = Object.entries(values).map(([name, text]) => {
        if (!/^[1-9]\d*$/.test(text)) {
            throw new Error(`--${name} must be a positive integer, but is "${text}"`);
        }
        return [camelCase(name), Number(text)];
    });
    return Object.fromEntries(optionEntries);
}

async function runSimulation() {
    const options = parseOptions();
    const outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'shiftwrench-'));
    const summaryPath = path.join(outputDirectory, 'summary.txt');
    process.env.FAULT_SIMULATION_OPTIONS = JSON.stringify({ ...options, summaryPath });
    const testPath = path.join(__dirname, 'simulation.test.js');
    const jestArguments = { _: [testPath], runTestsByPath: true, runInBand: true };
    const { results } = await runCLI(jestArguments, [path.join(__dirname, '../..')]);
    if (existsSync(summaryPath)) {
        console.log(readFileSync(summaryPath, 'utf8'));
    }
    rmSync(outputDirectory, { recursive: true });
    process.exitCode = results.success ? 0 : 1;
}

runSimulation().catch((error) => {
    console.error(error.message);
    process.exitCode = 1;
});
