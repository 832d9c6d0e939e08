// Derives the index that Firestore requires for a query. The emulator requires none.
import { isEqual } from 'es-toolkit';
import { DOCUMENT_ID } from '../../../src/domain/queries';

const EQUALITY_OPERATORS = ['==', 'in'];
const INDEX_ORDER_BY_DIRECTION = { asc: 'ASCENDING', desc: 'DESCENDING' };

function getEqualityField([field, operator]) {
    if (!EQUALITY_OPERATORS.includes(operator)) {
        throw new Error(
            `The index check does not support the operator "${operator}" on "${field}"`
        );
    }
    return field;
}

/** Every index ends with the document id, in the direction of its last field. */
function omitImplicitOrder(orderBy) {
    const fieldOrders = orderBy.filter(([field]) => field !== DOCUMENT_ID);
    const implicitOrder = [DOCUMENT_ID, fieldOrders.at(-1)?.[1] ?? 'asc'];
    return orderBy.filter((order) => !isEqual(order, implicitOrder));
}

/**
 * Returns the composite index that `query` requires. Returns null for equality filters in document
 * id order, which Firestore serves by merging single-field indexes.
 */
export function buildCompositeIndex(collectionName, query) {
    const equalityOrders = query.filters.map((filter) => [getEqualityField(filter), 'asc']);
    const sortOrders = omitImplicitOrder(query.orderBy);
    if (sortOrders.length === 0) {
        return null;
    }
    return {
        collectionGroup: collectionName,
        queryScope: 'COLLECTION',
        fields: [...equalityOrders, ...sortOrders].map(([fieldPath, direction]) => ({
            fieldPath,
            order: INDEX_ORDER_BY_DIRECTION[direction],
        })),
    };
}
