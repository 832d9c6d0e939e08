// Nobody sees or sends another user's unsent work.
import { ViolationType } from '../simulation/ScenarioReport';

/** Runs after every step: a colleague's record may be shown only once it has left their device. */
export function checkUnsentWorkHidden({ ledger, report }, device) {
    const { profile, taskEntries, problemReports } = device.getState();
    for (const { id, authorId } of [...taskEntries.getAll(), ...problemReports.getAll()]) {
        if (authorId !== profile.id && !ledger.senderIdsByRecordId.has(id)) {
            report.addViolation(ViolationType.LEAKED, `${profile.id} sees the unsent record ${id}`);
        }
    }
}

export function checkSenders({ ledger, report }, server) {
    for (const { id, authorId } of [...server.taskEntries, ...server.problemReports]) {
        for (const senderId of ledger.senderIdsByRecordId.get(id)) {
            if (senderId !== undefined && senderId !== authorId) {
                report.addViolation(ViolationType.LEAKED, `${senderId} sent ${id} of ${authorId}`);
            }
        }
    }
}
