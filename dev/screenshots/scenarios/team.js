import { pressButton, pressControl } from '../pageActions.js';

const EXTRA_NAMES = ['Ana Ruiz', 'Bo Chen', 'Ines Castellanos-Montgomery', 'Ravi Rao', 'Uma Vik'];

async function receiveTeamActivity(control) {
    const [firstTaskId, secondTaskId] = await control.runInApp(({ userServices }) =>
        userServices.store
            .getState()
            .tasks.getGroup('assigneeId', 'user-alex')
            .map((task) => task.id)
    );
    await control.receiveDocument('tasks', { id: firstTaskId, status: 'in_progress' });
    await control.receiveDocument('tasks', {
        id: secondTaskId,
        status: 'on_hold',
        holdReason: 'waiting_for_parts',
    });
}

function openReassignSheet(page) {
    return page
        .getByRole('button', { name: /^Reassign: / })
        .first()
        .click();
}

/** @type {import('../loadScenarios.js').Scenario[]} */
export const scenarios = [
    {
        name: 'team-many-people',
        user: 'manager',
        async prepareScreen(page, control) {
            await receiveTeamActivity(control);
            await control.openRoute('Team');
            await control.captureScreen('team-overview');
            await openReassignSheet(page);
            await page.getByRole('radio', { name: /^Jo / }).click();
            await control.captureScreen('team-reassign');
            await page.getByRole('button', { name: 'Close sheet' }).dispatchEvent('click');
            await page.getByRole('searchbox').last().fill('Zed');
            await control.captureScreen('team-no-results');
            await pressButton(page, 'Show everyone');
            for (const [index, displayName] of EXTRA_NAMES.entries()) {
                const user = { id: `user-extra-${index}`, displayName, isActive: true };
                await control.receiveDocument('users', user);
            }
            await openReassignSheet(page);
        },
    },
    {
        name: 'team-open-task',
        user: 'manager',
        network: 'offline',
        async prepareScreen(page, control) {
            await receiveTeamActivity(control);
            await control.receiveDocument('users', {
                id: 'user-alex',
                displayName: 'Alexandria Novak-Castellanos Montgomery',
                isActive: false,
            });
            await control.openRoute('Team');
            await control.captureScreen('team-offline-long-name');
            await pressButton(page, /Waiting for parts/);
        },
    },
    {
        name: 'team-downloading',
        user: 'manager',
        network: 'offline',
        async prepareScreen(page, control) {
            await control.openRoute('Team');
            await pressControl(page, 'Overdue', 'radio');
            await control.captureScreen('team-filtered');
            await control.runInApp(({ userServices: { store } }) => {
                const tasks = { loadedCount: 500, totalCount: 5000, isComplete: false };
                store.setState({
                    downloadProgress: { ...store.getState().downloadProgress, tasks },
                });
            });
        },
    },
    {
        name: 'team-permission-denied',
        user: 'sam',
        async prepareScreen(page, control) {
            await control.openRoute('Team');
        },
    },
];
