import { countBy, identity, range, sumBy } from 'es-toolkit';
import { Scenario } from './Scenario';
import { ViolationType } from './ScenarioReport';

/** Each scenario has its own site, and spends most of its time waiting for the emulators. */
const CONCURRENT_SCENARIO_COUNT = 8;

/**
 * Resolves to a ScenarioReport for each seed, and prints those that fail as they finish. No scenario
 * starts after `maxSeconds`.
 */
export async function runScenarios({ firstSeed, seedCount, stepCount, maxSeconds = Infinity }) {
    const deadline = Date.now() + maxSeconds * 1000;
    const remainingSeeds = range(firstSeed, firstSeed + seedCount);
    const reports = [];
    const runWorker = async () => {
        while (remainingSeeds.length > 0 && Date.now() < deadline) {
            const report = await new Scenario(remainingSeeds.shift(), stepCount).runScenario();
            reports.push(report);
            if (report.violations.length > 0) {
                process.stdout.write(`${report.formatFailure()}\n\n`);
            }
        }
    };
    await Promise.all(range(CONCURRENT_SCENARIO_COUNT).map(runWorker));
    return reports;
}

function formatCounts(title, names) {
    const counts = Object.entries(countBy(names.sort(), identity));
    return `${title}: ${counts.map(([name, count]) => `${name} ${count}`).join(', ')}`;
}

/** The counts by name reveal an action that never succeeds, which no check detects. */
export function formatSummary(reports) {
    const violations = reports.flatMap((report) => report.violations);
    const countViolations = (type) =>
        violations.filter((violation) => violation.type === type).length;
    const totals = [
        `${reports.length} scenarios`,
        `${sumBy(reports, (report) => report.faultTypes.length)} faults`,
        `${countViolations(ViolationType.LOST)} lost`,
        `${countViolations(ViolationType.DUPLICATED)} duplicated`,
    ];
    const collectNames = (field) => reports.flatMap((report) => report[field]);
    return [
        formatCounts('Actions', collectNames('actionNames')),
        formatCounts('Faults', collectNames('faultTypes')),
        formatCounts('Submissions', collectNames('submissionKinds')),
        totals.join(', '),
    ].join('\n');
}
