import { AppError } from '@shiftwrench/functions/shared/errors';

export const ViolationType = Object.freeze({
    /** A saved record, or a saved change to it, is missing. */
    LOST: 'lost',
    /** A record was counted more often than it was saved. */
    DUPLICATED: 'duplicated',
    /** Work or a lock remains although nothing fails any more. */
    STALLED: 'stalled',
    /** Two of a device, the server and the CMMS disagree. */
    DIVERGED: 'diverged',
    /** A user saw or sent another user's unsent work. */
    LEAKED: 'leaked',
    UNEXPECTED_ERROR: 'unexpected error',
});

const UUID_PATTERN = /\b([\da-f]{8})(-[\da-f]{4}){3}-[\da-f]{12}\b/g;

/** The action log, the faults and the violations of one scenario. */
export class ScenarioReport {
    constructor(seed) {
        this.seed = seed;
        this.logLines = [];
        this.faultTypes = [];
        /** The name of each action that the app accepted. */
        this.actionNames = [];
        /** The SubmissionKind of each submission that the CMMS accepted. */
        this.submissionKinds = [];
        /** Each is `{ type, description }`. */
        this.violations = [];
    }

    addLogLine(source, text) {
        this.logLines.push(`${source.padEnd(8)}${text}`);
    }

    addFault(source, type, detail = '') {
        this.faultTypes.push(type);
        this.addLogLine(source, `    fault "${type}" ${detail}`);
    }

    addViolation(type, description) {
        this.violations.push({ type, description });
    }

    /** An AppError is a failure that the app explains to its user. Any other error is a defect. */
    checkError(source, error) {
        if (error instanceof AppError) {
            this.addLogLine(source, `    error: ${error.code}`);
        } else {
            this.addViolation(ViolationType.UNEXPECTED_ERROR, `${source}: ${error.stack}`);
        }
    }

    formatFailure() {
        const violationLines = this.violations.map(
            ({ type, description }) => `${type.toUpperCase()}: ${description}`
        );
        return [`Seed ${this.seed} failed`, ...this.logLines, ...violationLines]
            .join('\n  ')
            .replaceAll(UUID_PATTERN, '$1')
            .replaceAll(/site-[\da-f]{8}-/g, '');
    }
}
