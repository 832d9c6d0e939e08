import { selectIsManager } from '../../../src/store/selectors/session';
import { pickWeightedItem } from '../simulation/random';
import * as attentionActions from './attentionActions';
import * as cmmsActions from './cmmsActions';
import * as deviceActions from './deviceActions';
import * as entryActions from './entryActions';
import * as planningActions from './planningActions';
import * as taskActions from './taskActions';

// Each row is an action and its weight. An action that seldom has a candidate has a high weight.
const COMMON_ACTIONS = [
    [entryActions.addManualTime, 4],
    [entryActions.addPart, 6],
    [entryActions.addComment, 2],
    [entryActions.answerChecklistStep, 2],
    [entryActions.addMeterReading, 2],
    [entryActions.addPhoto, 3],
    [entryActions.addSignature, 1],
    [entryActions.editEntry, 12],
    [entryActions.deleteEntry, 3],
    [taskActions.claimTask, 2],
    [taskActions.startTimer, 5],
    [taskActions.pauseTimer, 3],
    [taskActions.stopTimer, 4],
    [taskActions.holdTask, 4],
    [taskActions.releaseTask, 3],
    [taskActions.completeTask, 5],
    [taskActions.reopenTask, 3],
    [taskActions.uploadAll, 16],
    [planningActions.reportProblem, 4],
    [planningActions.addWorkOrderTask, 1],
    [attentionActions.sendEntriesAnyway, 14],
    [attentionActions.reapplyEntries, 14],
    [attentionActions.discardEntries, 5],
    [attentionActions.resolveRefusedItem, 20],
    [attentionActions.resolveDurationQuestion, 10],
    [deviceActions.signOut, 2],
    [deviceActions.goOffline, 3],
    [deviceActions.syncNow, 3],
    [deviceActions.advanceClock, 9],
    [deviceActions.setClock, 1],
    [deviceActions.scheduleKill, 4],
    [deviceActions.fillStorage, 1],
    [cmmsActions.reassignInCmms, 2],
    [cmmsActions.changeChecklist, 0.5],
    [cmmsActions.deleteTask, 0.5],
    [cmmsActions.closeWorkOrder, 1.5],
    [cmmsActions.reopenWorkOrder, 4],
    [cmmsActions.importAllRecords, 0.5],
    [cmmsActions.disableUser, 0.3],
    [cmmsActions.injectCmmsFault, 5],
];

const MANAGER_ACTIONS = [
    [planningActions.createTask, 8],
    [planningActions.convertReport, 80],
    [planningActions.dismissReport, 60],
    [planningActions.assignTask, 25],
    [deviceActions.advanceClock, 20],
];

function listWeightedActions(device) {
    const state = device.getState();
    const recoveryActions = [
        [deviceActions.signIn, device.hasValidSession() ? 0 : 40],
        [deviceActions.freeStorage, device.storage.isFull ? 60 : 0],
    ];
    if (device.getUserId() === undefined) {
        return recoveryActions;
    }
    return [
        ...recoveryActions,
        [deviceActions.goOnline, state.connection.isConnected ? 0 : 20],
        ...COMMON_ACTIONS,
        ...(selectIsManager(state) ? MANAGER_ACTIONS : []),
    ];
}

/** Returns a function that takes a Step. */
export function pickAction(device, random) {
    return pickWeightedItem(random, listWeightedActions(device));
}
