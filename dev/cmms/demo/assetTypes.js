/**
 * @typedef {object} AssetType
 * @property {object[]} meters Gauges vary around `typicalValue`; counters grow by `dailyIncrease`.
 * @property {Array[]} services Past work, as `[summary, laborMinutes, ...partNumbers]`.
 * @property {Array[]} jobs Open work, as `[title, instructions]`.
 */

const defineGauge = (name, unit, typicalValue) => ({ name, unit, typicalValue, isCounter: false });
const defineCounter = (name, unit, dailyIncrease) => ({
    name,
    unit,
    dailyIncrease,
    isCounter: true,
});

/** @type {Object<string, AssetType>} */
export const ASSET_TYPES = {
    pump: {
        meters: [defineGauge('Vibration', 'mm/s', 2.8), defineCounter('Run time', 'h', 18)],
        services: [
            ['Replaced the mechanical seal', 400, 'MS-35', 'OR-220'],
            ['Aligned the coupling', 210],
            ['Greased the motor bearings', 30, 'GR-EP2'],
            ['Replaced the coupling insert', 75, 'CI-L095'],
            ['Cleaned the suction strainer', 45],
            ['Replaced the worn impeller', 240, 'IMP-160', 'OR-220'],
        ],
        jobs: [
            ['Replace the mechanical seal', 'Dripping at the shaft. Close both valves and drain.'],
            ['Align the coupling', 'Check for soft foot before moving the motor.'],
            ['Clean the suction strainer', 'Flow is down and the pump sounds rough.'],
            ['Inspect the impeller', 'Measure the wear ring clearance while it is open.'],
        ],
    },
    conveyor: {
        meters: [defineGauge('Motor current', 'A', 6.2), defineCounter('Run time', 'h', 15)],
        services: [
            ['Tracked and tensioned the belt', 50],
            ['Replaced two seized return rollers', 70, 'RL-50-600'],
            ['Changed the gearbox oil', 45, 'OIL-G220'],
            ['Replaced the tail pulley bearing', 150, 'UCP-205', 'GR-EP2'],
            ['Tested the pull cords and emergency stops', 25],
        ],
        jobs: [
            ['Replace the return rollers', 'Several have flat spots and are marking the belt.'],
            ['Repair the belt splice', 'The lacing is lifting on the operator side.'],
            ['Change the gearbox oil', 'Take a sample for the lab before draining.'],
            ['Adjust the side guides', 'Cartons catch at the transfer.'],
        ],
    },
    fan: {
        meters: [defineGauge('Pressure drop', 'Pa', 180), defineGauge('Vibration', 'mm/s', 3.4)],
        services: [
            ['Changed the filters', 40, 'FLT-G4-592'],
            ['Replaced the fan belts', 60, 'SPA-1250'],
            ['Greased the fan bearings', 20, 'GR-EP2'],
            ['Cleaned and balanced the fan wheel', 180],
            ['Freed the damper linkage', 45],
        ],
        jobs: [
            ['Replace the fan belts', 'Fit a matched set and retension after one shift.'],
            ['Balance the fan wheel', 'Clean the blades first and measure again.'],
            ['Free the inlet damper', 'It sticks at about half travel.'],
        ],
    },
    compressor: {
        meters: [defineGauge('Outlet pressure', 'bar', 7.2), defineCounter('Run time', 'h', 20)],
        services: [
            ['Changed the oil and the oil filter', 90, 'OIL-C46', 'FLT-OIL-962'],
            ['Replaced the separator element', 120, 'SEP-2200', 'OR-220'],
            ['Cleaned the cooler', 60],
            ['Rebuilt the condensate drain', 55, 'KIT-CD12'],
        ],
        jobs: [
            ['Change the separator element', 'Oil is carrying over into the air line.'],
            ['Clean the oil cooler', 'It trips on high temperature in the afternoon.'],
            ['Service the inlet valve', 'Slow to unload. Vent the receiver first.'],
        ],
    },
    boiler: {
        meters: [defineGauge('Steam pressure', 'bar', 7.1), defineCounter('Burner time', 'h', 14)],
        services: [
            ['Monthly boiler inspection', 45],
            ['Tuned the burner', 150],
            ['Replaced the gauge glass', 60, 'GG-16-300'],
            ['Tested the low-water cutoff', 30],
        ],
        jobs: [
            ['Tune the burner', 'Record oxygen and CO at low and high fire.'],
            ['Replace the flame sensor', 'The burner locks out on start.'],
            ['Survey the steam traps', 'Tag any trap that blows through.'],
        ],
    },
    cooling: {
        meters: [defineGauge('Motor current', 'A', 42), defineCounter('Run time', 'h', 16)],
        services: [
            ['Cleaned the heat exchanger', 180, 'CLN-COIL'],
            ['Replaced the fan contactor', 45, 'CON-25-24'],
            ['Calibrated the temperature sensors', 60],
            ['Checked for leaks, none found', 40],
        ],
        jobs: [
            ['Clean the heat exchanger', 'The approach temperature has risen by 3 °C.'],
            ['Calibrate the temperature sensors', 'Compare each with the reference probe.'],
            ['Replace the fan motor', 'Insulation resistance is below the limit.'],
        ],
    },
    forklift: {
        meters: [defineCounter('Hour meter', 'h', 6)],
        services: [
            ['250-hour service', 120, 'OIL-H46', 'GR-EP2'],
            ['Replaced a tilt cylinder hose', 70, 'HH-08-900', 'OIL-H46'],
            ['Adjusted the parking brake', 35],
            ['Watered the battery and cleaned the terminals', 30],
        ],
        jobs: [
            ['Replace the drive tires', 'Both are worn to the safety line.'],
            ['Measure fork and chain wear', 'Take it out of service at 10% heel wear.'],
            ['Repair the horn', 'It works only with the wheel straight.'],
        ],
    },
    dock: {
        meters: [defineCounter('Cycles', 'cycles', 38)],
        services: [
            ['Lubricated the hinges and rollers', 25, 'GR-EP2'],
            ['Replaced the limit switch', 50, 'LS-R11'],
            ['Straightened the frame after a forklift strike', 140],
            ['Tested the safety devices', 20],
        ],
        jobs: [
            ['Replace the weather seal', 'Rain comes in at the left corner.'],
            ['Replace the push-button station', 'The down button sticks.'],
            ['Lubricate the hinges and rollers', 'Wipe the tracks and leave them dry.'],
        ],
    },
    machine: {
        meters: [defineGauge('Air pressure', 'bar', 6), defineCounter('Cycles', 'cycles', 2400)],
        services: [
            ['Replaced a leaking air cylinder', 80, 'CYL-32-100'],
            ['Replaced and aligned the photo eye', 35, 'PE-18-PNP'],
            ['Lubricated the chains and slides', 30, 'GR-EP2'],
            ['Tested the guard interlocks', 25],
            ['Replaced the drive motor bearings', 190, '6205-2RS', '6205-ZZ'],
        ],
        jobs: [
            ['Replace the solenoid valve', 'The cylinder is slow to return.'],
            ['Tension the drive chain', 'It jumps a tooth under load.'],
            ['Trace the intermittent guard fault', 'It stops about twice a shift.'],
            ['Replace the encoder coupling', 'The position drifts after a changeover.'],
        ],
    },
    electrical: {
        meters: [defineGauge('Voltage', 'V', 400), defineCounter('Energy', 'kWh', 310)],
        services: [
            ['Thermal scan, no hot spots', 45],
            ['Torqued the power connections', 120],
            ['Replaced a blown control fuse', 25, 'FU-10-GG'],
            ['Replaced a pitted contactor', 55, 'CON-25-24'],
        ],
        jobs: [
            ['Thermal scan under load', 'Photograph anything 10 °C above its neighbors.'],
            ['Test the main breaker', 'Needs a shutdown permit from production.'],
            ['Clean the cabinet vents', 'The inside is running above 40 °C.'],
        ],
    },
};
