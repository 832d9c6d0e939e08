import { HoldReason, TaskStatus } from './constants.js';
import {
    buildHandoverFields,
    buildNewTaskFields,
    buildReassignmentFields,
} from './taskDocument.js';

const HOLD = { holdReason: HoldReason.END_OF_SHIFT, holdNote: 'Guard is off' };

describe('releasedBy of a task that Alex handed over and Sam claimed', () => {
    const claimedTask = buildNewTaskFields({ ...HOLD, assigneeId: 'sam', releasedBy: 'alex' });
    const heldTask = { ...claimedTask, status: TaskStatus.ON_HOLD };

    test('stays Alex when Sam hands it over with the same note', () => {
        expect(buildHandoverFields(claimedTask, HOLD).releasedBy).toBe('alex');
    });

    test('becomes Sam when Sam hands it over with another note', () => {
        const hold = { ...HOLD, holdNote: 'Guard is back on' };

        expect(buildHandoverFields(claimedTask, hold).releasedBy).toBe('sam');
    });

    test("becomes Sam when Sam hands it over with the note of Sam's own hold", () => {
        expect(buildHandoverFields(heldTask, HOLD).releasedBy).toBe('sam');
    });

    test('stays Alex when it is reassigned before work has started', () => {
        expect(buildReassignmentFields(claimedTask, 'kim').releasedBy).toBe('alex');
    });

    test("is cleared when it is reassigned with the note of Sam's own hold", () => {
        expect(buildReassignmentFields(heldTask, 'kim').releasedBy).toBeNull();
    });
});
