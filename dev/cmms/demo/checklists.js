import { StepType } from '@shiftwrench/functions/shared/constants';

const { CHECK, PASS_FAIL, NUMBER, TEXT } = StepType;

function buildChecklist(rows) {
    return rows.map(([type, label, overrides], index) => ({
        id: `step-${index + 1}`,
        type,
        label,
        isRequired: type !== TEXT,
        unit: '',
        minValue: null,
        maxValue: null,
        ...overrides,
    }));
}

/** The inspection of each asset type that has one. */
export const CHECKLIST_BY_ASSET_TYPE = {
    boiler: buildChecklist([
        [CHECK, 'Lock out the burner'],
        [CHECK, 'Blow down the water column'],
        [PASS_FAIL, 'Relief valve lifts and reseats'],
        [NUMBER, 'Steam pressure', { unit: 'bar', minValue: 6, maxValue: 8 }],
        [CHECK, 'Remove the lockout'],
        [TEXT, 'Flame color and shape'],
    ]),
    forklift: buildChecklist([
        [CHECK, 'Lower the forks and remove the key'],
        [PASS_FAIL, 'Brakes hold on the ramp'],
        [PASS_FAIL, 'Horn, lights and seat belt work'],
        [NUMBER, 'Chain stretch', { unit: '%', maxValue: 3 }],
        [TEXT, 'Damage found'],
    ]),
    compressor: buildChecklist([
        [PASS_FAIL, 'Oil level is in the green band'],
        [NUMBER, 'Outlet pressure', { unit: 'bar', minValue: 6.5, maxValue: 7.8 }],
        [NUMBER, 'Dryer dew point', { unit: '°C', minValue: -45, maxValue: -20 }],
        [CHECK, 'Drain the receiver'],
        [TEXT, 'Warnings on the controller'],
    ]),
    conveyor: buildChecklist([
        [CHECK, 'Tell the line lead and clear the belt'],
        [PASS_FAIL, 'Every pull cord stops the belt'],
        [PASS_FAIL, 'Nip guards are fitted and tight'],
        [NUMBER, 'Stopping time', { unit: 's', minValue: 0, maxValue: 2 }],
        [TEXT, 'Belt condition'],
    ]),
};
