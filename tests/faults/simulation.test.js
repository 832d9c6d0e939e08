// `npm test` runs the default seeds. runSimulation.js passes others in FAULT_SIMULATION_OPTIONS.
import { writeFileSync } from 'node:fs';
import { formatSummary, runScenarios } from './simulation/runScenarios';

const TIMEOUT_PER_SEED_MS = 60_000;
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

const { summaryPath, ...options } = {
    firstSeed: 4,
    seedCount: 4,
    stepCount: 40,
    ...JSON.parse(process.env.FAULT_SIMULATION_OPTIONS ?? '{}'),
};

test(
    'no recorded work is lost or counted twice under random faults',
    async () => {
        const reports = await runScenarios(options);
        if (summaryPath) {
            writeFileSync(summaryPath, formatSummary(reports));
        }

        const failedReports = reports.filter((report) => report.violations.length > 0);
        expect(failedReports.map((report) => report.seed)).toEqual([]);
    },
    Math.min(options.seedCount * TIMEOUT_PER_SEED_MS, MAX_TIMEOUT_MS)
);
