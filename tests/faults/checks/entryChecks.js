// Every entry in the ledger is in the CMMS exactly once, or visible to its author, or discarded.
import { groupBy } from 'es-toolkit';
import { selectOwnEntries } from '../../../src/store/selectors/entries';
import { selectConflictTaskIds } from '../../../src/store/selectors/sync';
import { selectOwnTasks } from '../../../src/store/selectors/tasks';
import { getEntryKey } from '../simulation/Ledger';
import { ViolationType } from '../simulation/ScenarioReport';

const { LOST, DUPLICATED, STALLED } = ViolationType;

/** The unsubmitted entries on the user's tasks, on their reports and under "Needs your attention". */
function listVisibleEntries(state) {
    const taskIds = [...selectOwnTasks(state).map(({ id }) => id), ...selectConflictTaskIds(state)];
    return selectOwnEntries(state).filter(
        ({ isSubmitted, taskId, reportId }) =>
            !isSubmitted &&
            (taskIds.includes(taskId) ||
                state.problemReports.get(reportId) !== undefined ||
                state.drafts.get(reportId) !== undefined)
    );
}

function checkValues(report, key, ledgerEntry, entry, attachments) {
    for (const [field, values] of Object.entries(ledgerEntry.getExpectedValuesByField())) {
        if (!values.includes(entry[field])) {
            const expected = values.join(' or ');
            report.addViolation(LOST, `${key} has ${field} ${entry[field]}, not ${expected}`);
        }
    }
    const attachment = attachments.find(({ fileName }) => fileName.startsWith(entry.id));
    if ((attachment?.base64 ?? null) !== ledgerEntry.fileBase64) {
        report.addViolation(LOST, `The CMMS lacks the file of ${key}, or has other bytes`);
    }
}

function checkAllSubmitted(report, visibleEntries, server) {
    for (const entry of visibleEntries) {
        const task = server.tasks.find(({ id }) => id === entry.taskId);
        if (task && !task.isDeleted && !task.isWorkOrderClosed) {
            report.addViolation(STALLED, `${getEntryKey(entry)} could not be submitted`);
        }
    }
}

/** `states` has the final state of each user on each of their devices. */
export function checkEntries({ ledger, report }, { cmms, server, states, shouldSubmitAll }) {
    // checkDevice has compared each device with the server, so all copies of an id are equal.
    const visibleEntriesById = new Map(
        states.flatMap(listVisibleEntries).map((entry) => [entry.id, entry])
    );
    const copiesByKey = groupBy([...cmms.entries, ...visibleEntriesById.values()], getEntryKey);
    for (const key of new Set([...ledger.entriesByKey.keys(), ...Object.keys(copiesByKey)])) {
        const ledgerEntry = ledger.entriesByKey.get(key);
        const copies = copiesByKey[key] ?? [];
        if (ledgerEntry === undefined) {
            report.addViolation(
                DUPLICATED,
                `${key} exists, but no user was told that it was saved`
            );
        } else if (ledgerEntry.isDiscarded()) {
            if (copies.length > 0) {
                report.addViolation(LOST, `${key} exists, but its author deleted it`);
            }
        } else if (copies.length === 0) {
            report.addViolation(LOST, `${key} is neither in the CMMS nor visible to its author`);
        } else if (copies.length > 1) {
            report.addViolation(DUPLICATED, `${key} exists ${copies.length} times`);
        } else {
            checkValues(report, key, ledgerEntry, copies[0], cmms.attachments);
        }
    }
    if (shouldSubmitAll) {
        checkAllSubmitted(report, visibleEntriesById.values(), server);
    }
}
