const ASSET_ROWS = [
    ['P-101', 'Cooling water pump', 'Pump house', 'pump'],
    ['P-102', 'Cooling water pump', 'Pump house', 'pump'],
    ['P-110', 'Boiler feed pump', 'Boiler room', 'pump'],
    ['P-204', 'Syrup transfer pump', 'Mixing room', 'pump'],
    ['P-310', 'Sump pump', 'Wastewater pit', 'pump'],
    ['CV-1', 'Bottle conveyor', 'Packing line 1', 'conveyor'],
    ['CV-2', 'Case conveyor', 'Packing line 1', 'conveyor'],
    ['CV-3', 'Infeed conveyor', 'Packing line 2', 'conveyor'],
    ['CV-4', 'Outfeed conveyor', 'Packing line 2', 'conveyor'],
    ['CV-10', 'Pallet conveyor', 'Warehouse', 'conveyor'],
    ['AHU-1', 'Air handler', 'Roof, south', 'fan'],
    ['AHU-2', 'Air handler', 'Roof, north', 'fan'],
    ['EF-5', 'Exhaust fan', 'Mixing room', 'fan'],
    ['DC-1', 'Dust collector', 'Sugar intake', 'fan'],
    ['AC-1', 'Air compressor', 'Utilities', 'compressor'],
    ['AC-2', 'Air compressor', 'Utilities', 'compressor'],
    ['B-1', 'Boiler', 'Boiler room', 'boiler'],
    ['B-2', 'Standby boiler', 'Boiler room', 'boiler'],
    ['CH-1', 'Process chiller', 'Utilities', 'cooling'],
    ['CT-1', 'Cooling tower', 'Yard, east', 'cooling'],
    ['CU-3', 'Cold room condenser', 'Roof, south', 'cooling'],
    ['FL-2', 'Forklift', 'Shipping', 'forklift'],
    ['FL-7', 'Forklift', 'Warehouse', 'forklift'],
    ['RT-1', 'Reach truck', 'Warehouse', 'forklift'],
    ['DD-1', 'Dock door', 'Receiving', 'dock'],
    ['DD-4', 'Dock door', 'Shipping', 'dock'],
    ['DL-4', 'Dock leveler', 'Shipping', 'dock'],
    ['F-1', 'Rotary filler', 'Packing line 1', 'machine'],
    ['F-2', 'Rotary filler', 'Packing line 2', 'machine'],
    ['CP-1', 'Capper', 'Packing line 1', 'machine'],
    ['LB-1', 'Labeler', 'Packing line 1', 'machine'],
    ['LB-2', 'Labeler', 'Packing line 2', 'machine'],
    ['CS-2', 'Case sealer', 'Packing line 2', 'machine'],
    ['PZ-1', 'Palletizer', 'Warehouse', 'machine'],
    ['WR-1', 'Stretch wrapper', 'Shipping', 'machine'],
    ['MX-1', 'Batch mixer', 'Mixing room', 'machine'],
    ['BL-1', 'Cardboard baler', 'Yard, west', 'machine'],
    ['MCC-1', 'Motor control center', 'Electrical room', 'electrical'],
    ['MCC-2', 'Motor control center', 'Pump house', 'electrical'],
    ['G-1', 'Standby generator', 'Yard, east', 'electrical'],
];

const DEPOT_ASSET_ROWS = [
    ['DD-21', 'Dock door', 'Bay 1', 'dock'],
    ['FL-30', 'Forklift', 'Charging bay', 'forklift'],
];

/** `type` is a key of ASSET_TYPES. */
function parseAssetRow([code, equipmentName, location, type]) {
    return { code, equipmentName, location, type };
}

export const PLANT_ASSETS = ASSET_ROWS.map(parseAssetRow);
export const DEPOT_ASSETS = DEPOT_ASSET_ROWS.map(parseAssetRow);
