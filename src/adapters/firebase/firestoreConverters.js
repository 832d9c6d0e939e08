// Converts between the app's plain queries, writes and documents and those of Firestore Lite.
import {
    collection,
    endAt,
    limit,
    orderBy,
    query,
    serverTimestamp,
    startAfter,
    Timestamp,
    where,
} from 'firebase/firestore/lite';

/**
 * @typedef {object} DocumentWrite
 * @property {string} collection
 * @property {string} id
 * @property {boolean} isCreation
 * @property {object} fields
 * @property {string} deviceId
 * @property {number} sequenceNumber
 */

const MICROS_PER_SECOND = 1_000_000;
const NANOS_PER_MICRO = 1000;

function convertMicrosToTimestamp(micros) {
    const seconds = Math.floor(micros / MICROS_PER_SECOND);
    return new Timestamp(seconds, (micros % MICROS_PER_SECOND) * NANOS_PER_MICRO);
}

function convertCursorValues(values, orderByFields) {
    return values.map((value, index) =>
        orderByFields[index][0] === 'updatedAt' ? convertMicrosToTimestamp(value) : value
    );
}

/** Returns the query's filters without its order, range and limit. */
export function convertQueryFilters(firestore, { path, filters }) {
    return query(collection(firestore, path), ...filters.map((filter) => where(...filter)));
}

export function convertQuery(firestore, appQuery) {
    const constraints = appQuery.orderBy.map((order) => orderBy(...order));
    if (appQuery.startAfter) {
        constraints.push(startAfter(...convertCursorValues(appQuery.startAfter, appQuery.orderBy)));
    }
    if (appQuery.endAt) {
        constraints.push(endAt(...convertCursorValues(appQuery.endAt, appQuery.orderBy)));
    }
    return query(convertQueryFilters(firestore, appQuery), ...constraints, limit(appQuery.limit));
}

export function convertSnapshot(snapshot) {
    const { updatedAt, ...fields } = snapshot.data();
    const updatedAtMicros =
        updatedAt.seconds * MICROS_PER_SECOND + Math.floor(updatedAt.nanoseconds / NANOS_PER_MICRO);
    return { ...fields, id: snapshot.id, updatedAtMicros };
}

export function convertWriteFields({ isCreation, fields, deviceId, sequenceNumber }) {
    // In an update, the field path leaves the numbers of the other devices unchanged.
    const sequenceField = isCreation
        ? { sequenceNumberByDeviceId: { [deviceId]: sequenceNumber } }
        : { [`sequenceNumberByDeviceId.${deviceId}`]: sequenceNumber };
    return { ...fields, ...sequenceField, lastDeviceId: deviceId, updatedAt: serverTimestamp() };
}
