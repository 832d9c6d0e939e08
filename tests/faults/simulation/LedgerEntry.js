import { isEqual, mapValues } from 'es-toolkit';

/** One record's saved values, and every later change to them in the order that users made them. */
export class LedgerEntry {
    constructor(fields, fileBase64 = null) {
        this.initialFields = { ...fields, isDeleted: false };
        this.fileBase64 = fileBase64;
        /** Each is `{ deviceName, fields, previousFields }`. */
        this.changes = [];
    }

    addChange(change) {
        this.changes.push(change);
    }

    /** For a change that the app showed as refused, and that the user then discarded. */
    withdrawChange(deviceName, fields) {
        const withdrawnChange = this.changes.findLast(
            (change) => change.deviceName === deviceName && isEqual(change.fields, fields)
        );
        this.changes = this.changes.filter((change) => change !== withdrawnChange);
    }

    isDiscarded() {
        return this.changes.some((change) => change.fields.isDeleted);
    }

    /** Returns each field's correct values: several if devices changed it without seeing each other. */
    getExpectedValuesByField() {
        const changedFields = this.changes.map((change) => change.fields);
        const allFields = Object.assign({}, this.initialFields, ...changedFields);
        return mapValues(allFields, (_value, field) => this.getExpectedValues(field));
    }

    getExpectedValues(field) {
        const changes = this.changes.filter((change) => field in change.fields);
        const values = [this.initialFields[field], ...changes.map(({ fields }) => fields[field])];
        if (changes.length === 0) {
            return values;
        }
        // A device that showed a value has seen its change, provided that no other wrote that value.
        const isUnique = (value) => values.indexOf(value) === values.lastIndexOf(value);
        const isOverwrittenBy = ({ deviceName, fields }, laterChange) =>
            laterChange.deviceName === deviceName ||
            (laterChange.previousFields[field] === fields[field] && isUnique(fields[field]));
        return changes
            .filter((change, index) =>
                changes.slice(index + 1).every((later) => !isOverwrittenBy(change, later))
            )
            .map(({ fields }) => fields[field]);
    }
}
