// What a planner does in the CMMS, and the faults of the CMMS.
import { CmmsRoute, FaultType } from '../../../dev/cmms/faults';

const { SUBMISSIONS, TASKS, ATTACHMENTS } = CmmsRoute;

/** To the functions, ERROR_STATUS equals NO_REPLY without the timeout of 10 s. */
const FAULT_TYPES = [
    FaultType.ERROR_STATUS,
    FaultType.REFUSAL,
    FaultType.MALFORMED_REPLY,
    FaultType.DROP_REPLY,
];

/** Picks a record, and whether its change is imported now or with the next import. */
function pickChange(step, records, ...loggedValues) {
    const { id } = step.pickCandidate(records);
    const options = { shouldImport: step.random.getFraction() < 0.7 };
    step.logAction(id, ...loggedValues, options);
    return { id, options };
}

export function reassignInCmms(step) {
    const { users, tasks, cmms } = step.site;
    const assigneeId = step.pickCandidate([users.sam.id, users.alex.id, null]);
    const { id, options } = pickChange(step, tasks, assigneeId);
    return cmms.reassignTask(id, assigneeId, options);
}

export function changeChecklist(step) {
    const { tasks, cmms } = step.site;
    const { id, options } = pickChange(step, tasks);
    const checklist = [{ ...tasks[0].checklist[0], label: `Pressure ${step.generateValue()}` }];
    return cmms.saveRecord('tasks', { id, checklist }, options);
}

export function deleteTask(step) {
    const { id, options } = pickChange(step, step.site.tasks);
    step.ledger.statuses.excludeRecord(id);
    return step.site.cmms.deleteRecord('tasks', id, options);
}

export function closeWorkOrder(step) {
    const { id, options } = pickChange(step, step.site.workOrders);
    step.ledger.statuses.excludeRecord(id);
    return step.site.cmms.closeWorkOrder(id, options);
}

export function reopenWorkOrder(step) {
    const closedTasks = step.state.tasks.getAll().filter((task) => task.isWorkOrderClosed);
    const { workOrderId } = step.pickCandidate(closedTasks);
    step.logAction(workOrderId);
    return step.site.cmms.reopenWorkOrder(workOrderId);
}

export function importAllRecords(step) {
    step.logAction();
    return step.site.cmms.importAllRecords();
}

/** Ends the user's sessions on the server. Their next sign-in enables the account again. */
export function disableUser(step) {
    step.logAction();
    step.device.recordFault('account disabled');
    step.scenario.disabledUserIds.add(step.userId);
    return step.site.cmms.disableUser(step.userId);
}

export function injectCmmsFault(step) {
    const fault = {
        route: step.pickCandidate([SUBMISSIONS, SUBMISSIONS, SUBMISSIONS, TASKS, ATTACHMENTS]),
        type: step.pickCandidate(FAULT_TYPES),
        count: step.random.getInteger(1, 3),
    };
    step.logAction(fault);
    return step.site.cmms.injectFault(fault);
}
