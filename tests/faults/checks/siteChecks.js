// Checks of stock, asset records, submissions, task statuses, created tasks and problem reports.
import {
    EntryType,
    ReportStatus,
    SubmissionKind,
    TaskStatus,
} from '@shiftwrench/functions/shared/constants';
import { isEqual, sumBy, uniqBy } from 'es-toolkit';
import { ViolationType } from '../simulation/ScenarioReport';

const { LOST, DUPLICATED, STALLED, DIVERGED } = ViolationType;

function findRecord(records, id) {
    return records.find((record) => record.id === id);
}

/** checkEntries has compared each submitted quantity with the ledger. */
function checkStock({ site, report }, { cmms, server }) {
    const entries = uniqBy(cmms.entries, (entry) => entry.id);
    for (const { id, qtyOnHand } of site.parts) {
        const usages = entries.filter((entry) => entry.partId === id);
        const expectedLevel = qtyOnHand - sumBy(usages, (usage) => usage.quantity);
        const levels = [cmms, server].map(({ parts }) => findRecord(parts, id).qtyOnHand);
        if (levels.some((level) => level !== expectedLevel)) {
            const description = `${id} has stock ${levels.join(' and ')}, not ${expectedLevel}`;
            report.addViolation(DIVERGED, description);
        }
    }
}

function checkAssetRecords({ report }, { cmms, server }) {
    const compareTotals = (name, total, expectedTotal) => {
        if (total !== expectedTotal) {
            const description = `The asset has ${total} ${name}, not ${expectedTotal}`;
            report.addViolation(total > expectedTotal ? DUPLICATED : LOST, description);
        }
    };
    compareTotals(
        'labor minutes',
        sumBy(server.assetHistory, (item) => item.laborMinutes),
        sumBy(cmms.entries, (entry) => entry.minutes ?? 0)
    );
    const readings = cmms.entries.filter((entry) => entry.type === EntryType.METER_READING);
    compareTotals('meter readings', server.meterReadings.length, readings.length);
}

function checkSubmissions({ report }, { cmms, server }) {
    for (const { id, status } of server.tasks) {
        const completionCount = cmms.submissions.filter(
            ({ taskId, kind }) => taskId === id && kind === SubmissionKind.COMPLETION
        ).length;
        const expectedCount = status === TaskStatus.UPLOADED ? 1 : 0;
        if (completionCount !== expectedCount) {
            const description = `${id} is ${status} and has ${completionCount} CMMS completions`;
            report.addViolation(completionCount > 1 ? DUPLICATED : DIVERGED, description);
        }
    }
    for (const { id, submissionId, isSubmitted } of [...server.tasks, ...server.taskEntries]) {
        if (submissionId !== null && !isSubmitted) {
            report.addViolation(STALLED, `${id} is still locked by submission ${submissionId}`);
        }
    }
}

function checkTaskStatuses({ ledger, report }, { server }) {
    for (const task of server.tasks) {
        const expectedStatuses = ledger.statuses.getExpectedStatuses(task);
        if (!ledger.statuses.isExcluded(task) && !expectedStatuses.includes(task.status)) {
            const expected = expectedStatuses.join(' or ');
            report.addViolation(LOST, `${task.id} has status ${task.status}, not ${expected}`);
        }
    }
}

function checkCreatedTasks({ ledger, report }, { cmms, server }) {
    ledger.tasksById.forEach(({ description, isDiscarded }, id) => {
        const counts = [cmms, server].map(
            ({ tasks }) => tasks.filter((task) => task.description === description).length
        );
        const text = `Task ${id} exists ${counts.join(' and ')} times in the CMMS and Firestore`;
        if (Math.max(...counts) > 1) {
            report.addViolation(DUPLICATED, text);
        } else if (counts.includes(0) && !isDiscarded) {
            report.addViolation(LOST, text);
        }
    });
}

function checkProblemReports({ ledger, report }, { server }) {
    ledger.reportsById.forEach((expectedFields, id) => {
        const problemReport = findRecord(server.problemReports, id);
        for (const [field, value] of Object.entries(expectedFields)) {
            if (problemReport?.[field] !== value) {
                const actualValue = problemReport?.[field];
                report.addViolation(LOST, `Report ${id} has ${field} ${actualValue}, not ${value}`);
            }
        }
        const taskIds = server.tasks
            .filter((task) => task.problemReportId === id)
            .map((task) => task.id);
        const isConverted = problemReport?.status === ReportStatus.CONVERTED;
        const expectedTaskIds = isConverted ? [problemReport.convertedTaskId] : [];
        if (!isEqual(taskIds, expectedTaskIds)) {
            const description = `Report ${id} is ${problemReport?.status} and has tasks [${taskIds}]`;
            report.addViolation(taskIds.length > 1 ? DUPLICATED : DIVERGED, description);
        }
    });
}

export function checkSiteRecords(scenario, records) {
    checkStock(scenario, records);
    checkAssetRecords(scenario, records);
    checkSubmissions(scenario, records);
    checkTaskStatuses(scenario, records);
    checkCreatedTasks(scenario, records);
    checkProblemReports(scenario, records);
}
