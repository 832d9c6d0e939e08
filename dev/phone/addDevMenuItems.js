import { Collection } from '@shiftwrench/functions/shared/constants';
import { getTaskTitle } from '@shiftwrench/functions/shared/taskDocument';
import { sample } from 'es-toolkit';
import { Alert, DevSettings } from 'react-native';
import { buildOwnTasksQuery } from '../../src/domain/queries';

/** Announces one of the signed-in user's open tasks as if it had just been assigned. */
async function emitAssignment({ backend, pushChannel }) {
    const { userId, siteId } = await backend.getSignedInUser();
    const task = sample(
        await backend.queryDocuments(userId, buildOwnTasksQuery({ userId, siteId }))
    );
    if (!task) {
        throw new Error(`User ${userId} has no open task`);
    }
    const workOrder = await backend.getDocument(userId, Collection.WORK_ORDERS, task.workOrderId);
    const asset = await backend.getDocument(userId, Collection.ASSETS, task.assetId);
    const isDelivered = pushChannel.emitAssignment({
        userId,
        taskId: task.id,
        taskTitle: getTaskTitle(task),
        workOrderNumber: workOrder.number,
        assetName: asset.name,
    });
    if (!isDelivered) {
        throw new Error('The push channel is not registered. Turn notifications on in Settings.');
    }
}

/** Adds controls for FakePushChannel and FakeMediaStore to React Native's Dev Menu. */
export function addDevMenuItems({ backend, pushChannel, mediaStore }) {
    DevSettings.addMenuItem('Emit an assignment push', () =>
        emitAssignment({ backend, pushChannel }).catch((error) =>
            Alert.alert('No push was emitted', error.message)
        )
    );
    DevSettings.addMenuItem('Toggle media failures', () => {
        mediaStore.shouldFail = !mediaStore.shouldFail;
        Alert.alert(`Media transfers now ${mediaStore.shouldFail ? 'fail' : 'succeed'}`);
    });
}
