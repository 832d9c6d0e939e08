import { selectOwnTasks, selectQueuedTasks } from '../../../src/store/selectors/tasks';

/** Thrown by an action that has nothing to act on. The scenario then tries another action. */
export class NoCandidateError extends Error {}

/** Consecutive actions on one task produce the long change sequences that expose defects. */
const SAME_TASK_PROBABILITY = 0.6;

/** The context of an action: one device, the scenario's ledger and a random generator. */
export class Step {
    constructor({ scenario, index, device, random, actionName }) {
        this.scenario = scenario;
        this.site = scenario.site;
        this.ledger = scenario.ledger;
        this.device = device;
        this.random = random;
        this.userId = device.getUserId();
        this.state = device.getState();
        this.label = `${index} ${this.userId ?? 'signed-out'} ${actionName}`;
    }

    /** An action calls this once, with its arguments, before it calls a service. */
    logAction(...values) {
        const texts = values.map((value) =>
            typeof value === 'object' ? JSON.stringify(value) : value
        );
        this.scenario.report.addLogLine(this.device.name, [this.label, ...texts].join(' '));
    }

    logSavedRecord(id) {
        this.scenario.report.addLogLine(this.device.name, `    saved: ${id}`);
    }

    /** Adds an entry of the signed-in user to the ledger. */
    recordEntry(id, fields, fileBase64) {
        this.logSavedRecord(id);
        this.ledger.addEntry(id, { ...fields, authorId: this.userId }, fileBase64);
    }

    pickCandidate(candidates) {
        this.requireCondition(candidates.length > 0);
        return this.random.pickItem(candidates);
    }

    requireCondition(isMet) {
        if (!isMet) {
            throw new NoCandidateError();
        }
    }

    /** Picks one of the user's tasks or a queued one. */
    pickTask(isEligible = () => true) {
        const { currentTaskIdByDevice } = this.scenario;
        const tasks = [...selectOwnTasks(this.state), ...selectQueuedTasks(this.state)].filter(
            isEligible
        );
        const currentTask = tasks.find(({ id }) => id === currentTaskIdByDevice.get(this.device));
        const shouldStay = this.random.getFraction() < SAME_TASK_PROBABILITY;
        const task = shouldStay && currentTask ? currentTask : this.pickCandidate(tasks);
        currentTaskIdByDevice.set(this.device, task.id);
        return task;
    }

    /** Returns a positive integer that no other input of the scenario has. */
    generateValue() {
        this.scenario.valueCount += 1;
        return this.scenario.valueCount;
    }

    /** For an operation that waits for the server, while later steps run. */
    runInBackground(operation) {
        operation.catch((error) => this.scenario.report.checkError(this.device.name, error));
    }
}
