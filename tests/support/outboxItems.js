import { Collection } from '@shiftwrench/functions/shared/constants';
import { Operation, Transport, UNATTEMPTED_FIELDS } from '../../src/domain/outbox';
import { LocalTable } from '../../src/store/initialState';

let itemCount = 0;

/** By default, an unattempted update of an entry of its own. Sequence numbers increase. */
export function buildOutboxItem(fields) {
    itemCount += 1;
    return {
        id: `item-${itemCount}`,
        sequenceNumber: itemCount,
        transport: Transport.WRITE,
        entity: Collection.TASK_ENTRIES,
        entityId: `entry-of-item-${itemCount}`,
        taskId: 'task',
        op: Operation.UPDATE,
        payload: {},
        ...UNATTEMPTED_FIELDS,
        ...fields,
    };
}

export function getOutboxItems(device) {
    return device.getState().outbox.getAll();
}

/** Records that the server refused `item` with the ErrorCode `code`. */
export function refuseItem(device, item, code) {
    return device.store.runTransaction((transaction) =>
        transaction.putRecord(LocalTable.OUTBOX, {
            ...item,
            attempts: 1,
            lastAttemptAt: transaction.now,
            lastError: { code, details: {} },
            isRefused: true,
        })
    );
}

/** Resolves to the newest outbox item as it was before the refusal. */
export async function refuseLastItem(device, code) {
    const item = getOutboxItems(device).at(-1);
    await refuseItem(device, item, code);
    return item;
}
