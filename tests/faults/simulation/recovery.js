// Ends all faults, resolves each user's pending items, and runs the checks.
import { TaskStatus } from '@shiftwrench/functions/shared/constants';
import { canSendAnyway } from '../../../src/domain/task';
import { selectEntries, selectUnsubmittedTaskEntries } from '../../../src/store/selectors/entries';
import { selectConflictTaskIds, selectEntryConflictCode } from '../../../src/store/selectors/sync';
import { selectOwnTasks } from '../../../src/store/selectors/tasks';
import { resolveDurationQuestion, resolveRefusedItem } from '../actions/attentionActions';
import { checkDevice, hasPendingRequests } from '../checks/deviceChecks';
import { checkEntries } from '../checks/entryChecks';
import { checkSenders, checkUnsentWorkHidden } from '../checks/privacyChecks';
import { checkSiteRecords } from '../checks/siteChecks';
import { deleteServerRecords, readCmmsRecords, readServerRecords } from './siteRecords';

const MAX_SYNC_COUNT = 20;

async function endFaults({ site, devices, disabledUserIds }) {
    await site.cmms.clearFaults();
    for (const device of devices) {
        device.network.areFaultsEnabled = false;
        device.storage.isFull = false;
        device.appProcess.scheduledKill = null;
        if (device.appProcess.isKilled) {
            await device.restartApp();
        }
        device.network.advanceStep();
    }
    const users = [...disabledUserIds].map((id) => ({ id, isActive: true }));
    await site.cmms.saveRecords({ users }, { shouldImport: false });
    await site.cmms.importAllRecords();
}

/** Signing in and reconnecting each start the sync that "Try now" starts. */
async function syncDevice(device, user) {
    const wasConnected = await device.connectivity.checkIsConnected();
    device.connectivity.setConnected(true);
    if (device.getUserId() !== user.id) {
        await device.sessionService.signOut();
    }
    if (!device.hasValidSession()) {
        await device.startSession(user);
    } else if (wasConnected) {
        device.syncService.syncNow();
    }
    device.network.advanceStep();
    await device.network.waitUntilIdle();
}

async function drainDevice(scenario, device, user) {
    const stepOptions = { index: 'recovery', device, random: scenario.random };
    for (let syncCount = 0; syncCount < MAX_SYNC_COUNT; syncCount += 1) {
        await syncDevice(device, user);
        checkUnsentWorkHidden(scenario, device);
        await device.timerService.stopTimer();
        await scenario.tryAction(resolveDurationQuestion, stepOptions);
        await scenario.tryAction(resolveRefusedItem, stepOptions);
        await device.network.waitUntilIdle();
        if (device.hasValidSession() && !hasPendingRequests(device.getState())) {
            return;
        }
    }
}

async function submitAllWork({ ledger }, device) {
    const state = device.getState();
    const hasWork = (task) => selectUnsubmittedTaskEntries(state, task.id).length > 0;
    for (const task of selectOwnTasks(state).filter(hasWork)) {
        if (task.status !== TaskStatus.COMPLETED) {
            await device.taskService.completeTask(task.id, { isConfirmedWithoutTime: true });
            ledger.statuses.addStatusChange(device, task, TaskStatus.COMPLETED);
        }
    }
    await device.uploadService.uploadAll();
    for (const taskId of selectConflictTaskIds(state)) {
        if (canSendAnyway(selectEntryConflictCode(state, taskId))) {
            await device.uploadService.sendEntriesAnyway(taskId);
        }
    }
}

/** The screen of a problem report pulls its photos. */
async function openOwnReports(device) {
    const reports = device.getState().problemReports.getAll();
    for (const { id } of reports.filter((report) => report.authorId === device.getUserId())) {
        if (selectEntries(device.getState(), id).length === 0) {
            await device.problemReportService.refreshReport(id);
        }
    }
}

/** Resolves to the server's records, after comparing each of `devices` with them. */
async function syncAndCheckDevices(scenario, devices) {
    await Promise.all(devices.map((device) => device.syncService.syncNow()));
    await Promise.all(devices.map(openOwnReports));
    const server = await readServerRecords(devices[0]);
    devices.forEach((device) => checkDevice(scenario, device, server));
    return server;
}

export async function recoverAndCheck(scenario) {
    const { site, report, phone, tablet, managerPhone } = scenario;
    const { sam, alex, manager } = site.users;
    // Half of the scenarios show that work stays visible, and half that all of it can be submitted.
    const shouldSubmitAll = scenario.random.getFraction() < 0.5;
    report.addLogLine('', `recovery, shouldSubmitAll ${shouldSubmitAll}`);
    await endFaults(scenario);
    await Promise.all([
        drainDevice(scenario, phone, sam),
        drainDevice(scenario, tablet, alex),
        drainDevice(scenario, managerPhone, manager),
    ]);

    // The tablet shows one user at a time, so Alex finishes first.
    await syncAndCheckDevices(scenario, [tablet]);
    if (shouldSubmitAll) {
        await submitAllWork(scenario, tablet);
    }
    const alexState = tablet.getState();
    await drainDevice(scenario, tablet, sam);
    if (shouldSubmitAll) {
        for (const device of [phone, managerPhone]) {
            await device.syncService.runSync();
            await submitAllWork(scenario, device);
        }
    }
    const server = await syncAndCheckDevices(scenario, scenario.devices);

    const cmms = await readCmmsRecords(site);
    for (const { route, recordId, faultType } of cmms.faultedRequests) {
        report.addFault('cmms', `CMMS ${faultType}`, `${route} ${recordId}`);
    }
    report.submissionKinds = cmms.submissions.map((submission) => submission.kind);
    const states = [alexState, ...scenario.devices.map((device) => device.getState())];
    checkEntries(scenario, { cmms, server, states, shouldSubmitAll });
    checkSiteRecords(scenario, { cmms, server });
    checkSenders(scenario, server);
    await deleteServerRecords(server);
}
