// Sessions, connectivity, time, and the faults of the device itself.
import { millisecondsInHour } from 'date-fns/constants';

/** Beyond a session (16 hours) and beyond the retention of uploaded records (24 hours). */
const CLOCK_JUMPS_HOURS = [-48, -2, 2, 17, 48];
const MAX_WRITES_BEFORE_KILL = 8;

/** Renews an ended session, or signs in any user of the device. */
export async function signIn(step) {
    const { device, site, scenario } = step;
    const user = step.pickCandidate(device.users);
    step.logAction(user.id);
    if (scenario.disabledUserIds.delete(user.id)) {
        await site.cmms.saveRecord('users', { id: user.id, isActive: true });
    }
    device.connectivity.setConnected(true);
    await device.startSession(user);
    await device.workingSetService.startWorking();
}

export function signOut(step) {
    step.logAction();
    return step.device.sessionService.signOut();
}

export function goOffline(step) {
    step.logAction();
    step.device.connectivity.setConnected(false);
}

export function goOnline(step) {
    step.logAction();
    step.device.connectivity.setConnected(true);
}

export function syncNow(step) {
    step.logAction();
    step.runInBackground(step.device.syncService.syncNow());
}

/** Also fires the poll and the retries that become due. */
export function advanceClock(step) {
    const seconds = step.random.getInteger(30, 400);
    step.logAction(seconds);
    step.device.clock.advanceSeconds(seconds);
}

export function setClock(step) {
    const { clock } = step.device;
    const hours = step.pickCandidate(CLOCK_JUMPS_HOURS);
    step.logAction();
    step.device.recordFault('clock jump', `${hours} hours`);
    clock.setTime(clock.getTime() + hours * millisecondsInHour);
}

export function scheduleKill(step) {
    const remainingWriteCount = step.random.getInteger(1, MAX_WRITES_BEFORE_KILL);
    const isWriteCommitted = step.pickCandidate([true, false]);
    step.logAction(remainingWriteCount);
    step.device.appProcess.scheduledKill = { remainingWriteCount, isWriteCommitted };
}

export function fillStorage(step) {
    step.requireCondition(!step.device.storage.isFull);
    step.logAction();
    step.device.recordFault('storage full');
    step.device.storage.isFull = true;
}

export function freeStorage(step) {
    step.logAction();
    step.device.storage.isFull = false;
}
