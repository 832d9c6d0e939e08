// Reporting problems, and creating and assigning tasks.
import { randomUUID } from 'node:crypto';
import { EntryType, Priority, ReportStatus } from '@shiftwrench/functions/shared/constants';
import { isTaskOpen } from '../../../src/domain/task';
import { selectOwnTasks } from '../../../src/store/selectors/tasks';
import { capturePhoto } from './entryActions';

function pickAssigneeId(step) {
    const { sam, alex, manager } = step.site.users;
    return step.pickCandidate([sam.id, alex.id, manager.id, null]);
}

function pickOpenReport(step) {
    const reports = step.state.problemReports.getAll();
    return step.pickCandidate(reports.filter((report) => report.status === ReportStatus.OPEN));
}

async function saveNewTask(step, fields) {
    const description = `Task ${step.generateValue()}`;
    step.logAction(fields);
    const taskId = await step.device.assignmentService.createTask({
        assetId: step.site.assets[0].id,
        description,
        priority: Priority.NORMAL,
        dueDate: step.state.today,
        ...fields,
    });
    step.logSavedRecord(taskId);
    step.ledger.tasksById.set(taskId, { description, isDiscarded: false });
}

/** As in the form, a draft keeps the photo reachable until the report is saved. */
export async function reportProblem(step) {
    const { draftService, problemReportService } = step.device;
    const reportId = randomUUID();
    const description = `Problem ${step.generateValue()}`;
    step.logAction(reportId);
    await draftService.saveDraft(reportId, { description });
    await capturePhoto(step, EntryType.REPORT_PHOTO, { reportId });
    await problemReportService.createReport({
        reportId,
        draftId: reportId,
        assetId: step.site.assets[0].id,
        sourceTaskId: null,
        description,
        priority: Priority.HIGH,
    });
    step.ledger.reportsById.set(reportId, { authorId: step.userId, description });
}

export function addWorkOrderTask(step) {
    const { workOrderId } = step.pickCandidate(selectOwnTasks(step.state));
    return saveNewTask(step, { workOrderId, assigneeId: step.pickCandidate([step.userId, null]) });
}

export function createTask(step) {
    return saveNewTask(step, { assigneeId: pickAssigneeId(step) });
}

export function convertReport(step) {
    const problemReportId = pickOpenReport(step).id;
    return saveNewTask(step, { problemReportId, assigneeId: pickAssigneeId(step) });
}

export async function dismissReport(step) {
    const reportId = pickOpenReport(step).id;
    const dismissalReason = `Reason ${step.generateValue()}`;
    step.logAction(reportId);
    await step.device.problemReportService.dismissReport({ reportId, dismissalReason });
    step.ledger.reportsById.get(reportId).dismissalReason = dismissalReason;
}

export function assignTask(step) {
    const task = step.pickCandidate(step.state.tasks.getAll().filter(isTaskOpen));
    const assigneeId = pickAssigneeId(step);
    step.logAction(task.id, assigneeId);
    return step.device.assignmentService.assignTask(task.id, assigneeId);
}
