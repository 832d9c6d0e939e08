import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { partition, range } from 'es-toolkit';
import { getUserMessage } from '../../src/config/userMessages';
import { selectOwnTasks, selectQueuedTasks } from '../../src/store/selectors/tasks';
import { createTestDevice } from '../support/createTestDevice';
import { createTestSite } from '../support/testSite';

const CLIENT_COUNT = 20;

const WINNER_OUTCOME = { ownCount: 1, queuedCount: 0, outboxCount: 0, messages: [] };
const LOSER_OUTCOME = { ...WINNER_OUTCOME, ownCount: 0, messages: ['Task already taken'] };

function getClaimOutcome(device) {
    const state = device.getState();
    return {
        ownCount: selectOwnTasks(state).length,
        queuedCount: selectQueuedTasks(state).length,
        outboxCount: state.outbox.getAll().length,
        messages: state.notices.getAll().map(({ code }) => getUserMessage({ code })),
    };
}

async function claimOffline(user, task) {
    const device = await createTestDevice({ user });
    device.goOffline();
    await device.taskService.claimTask(task.id);
    return device;
}

/** The server commits the claim, and the connection drops before its reply arrives. */
async function sendClaimWithoutReply(device) {
    const claimTask = device.backend.claimTask.bind(device.backend);
    jest.spyOn(device.backend, 'claimTask').mockImplementationOnce(async (...args) => {
        await claimTask(...args);
        device.goOffline();
        throw new AppError(ErrorCode.NETWORK_UNREACHABLE, 'The reply to claimTask was dropped');
    });
    await device.goOnline();
    expect(getClaimOutcome(device).outboxCount).toBe(1);
}

test('twenty clients racing for one task give one winner and nineteen "Task already taken"', async () => {
    const userKeys = range(CLIENT_COUNT).map((index) => `technician${index}`);
    const site = await createTestSite({
        tasks: [{ assignee: null }],
        users: Object.fromEntries(userKeys.map((userKey) => [userKey, {}])),
    });
    const [task] = site.tasks;
    const devices = await Promise.all(
        userKeys.map((userKey) => claimOffline(site.users[userKey], task))
    );

    await Promise.all(devices.map((device) => device.goOnline()));

    const { assigneeId } = await devices[0].serverService.readDocument('tasks', task.id);
    const [winners, losers] = partition(
        devices,
        (device) => device.getState().profile.id === assigneeId
    );
    expect(winners.map(getClaimOutcome)).toEqual([WINNER_OUTCOME]);
    expect(losers.map(getClaimOutcome)).toEqual(Array(CLIENT_COUNT - 1).fill(LOSER_OUTCOME));
});

test('a winner whose reply was lost is still the winner after a restart and a competing claim', async () => {
    const site = await createTestSite({ tasks: [{ assignee: null }] });
    const samDevice = await claimOffline(site.users.sam, site.tasks[0]);
    const alexDevice = await claimOffline(site.users.alex, site.tasks[0]);
    await sendClaimWithoutReply(samDevice);
    await samDevice.restartApp();

    await alexDevice.goOnline();
    await samDevice.goOnline();

    expect(getClaimOutcome(samDevice)).toEqual(WINNER_OUTCOME);
    expect(getClaimOutcome(alexDevice)).toEqual(LOSER_OUTCOME);
});
