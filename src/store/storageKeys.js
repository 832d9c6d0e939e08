/** The table name under which single state values, such as `timer`, are stored. */
export const VALUE_TABLE = 'values';

export function buildStorageKey(tableName, id) {
    return `${tableName}/${id}`;
}

export function parseStorageKey(key) {
    const separatorIndex = key.indexOf('/');
    return { tableName: key.slice(0, separatorIndex), id: key.slice(separatorIndex + 1) };
}
