import { sum } from 'es-toolkit';
import { listPartFamilies } from './partFamilies.js';
import { PART_ROWS } from './partRows.js';

const DEMO_PARTS_PER_FAMILY = 17;
const OUT_OF_STOCK_PROBABILITY = 0.08;
const AISLES = [...'ABCDEFGHJK'];

// prettier-ignore
const MANUFACTURERS = [
    'Álamos', 'Brandt', 'Corvex', 'Delmar', 'Eckhart', 'Fenwick', 'Grünwald', 'Halden', 'Isaka',
    'Jansen', 'Kestrel', 'Lindqvist', 'Marchetti', 'Norcott', 'Orbis', 'Pellerin', 'Rotherm',
];
// prettier-ignore
const COMPONENTS = [
    'Impeller', 'Wear ring', 'Shaft sleeve', 'Drive shaft', 'Bearing housing', 'Seal kit',
    'Gasket set', 'Diaphragm', 'Valve seat', 'Piston rod', 'Return spring', 'Guide rail',
    'Timing pulley', 'Idler arm', 'Cam follower', 'Star wheel', 'Gripper pad', 'Suction cup',
    'Cutting blade', 'Heater element', 'Thermocouple', 'Encoder', 'Solenoid coil', 'Brake disc',
    'Clutch plate', 'Gear motor', 'Worm wheel', 'Fan wheel', 'Filter element', 'Spray nozzle',
    'Sight glass', 'Control board', 'Wiring harness', 'Guard panel', 'Hinge pin', 'Bushing',
];
// prettier-ignore
const QUALIFIERS = [
    'standard', 'heavy duty', 'food grade', 'high temperature', 'left hand', 'right hand', 'upper',
    'lower', 'drive side', 'operator side', 'reconditioned', 'oversize',
];

/** Appends the GS1 check digit to the other digits of a UPC-A or EAN-13 code. */
export function appendCheckDigit(digits) {
    const weightedDigits = [...digits]
        .reverse()
        .map((digit, index) => Number(digit) * (index % 2 === 0 ? 3 : 1));
    return `${digits}${(10 - (sum(weightedDigits) % 10)) % 10}`;
}

/** Returns an EAN-13, UPC-A or internal code that is unique to `partIndex`. */
function buildBarcode(partIndex, random) {
    const serialNumber = String(partIndex).padStart(6, '0');
    switch (random.pickItem(['ean', 'upc', 'internal'])) {
        case 'ean':
            return appendCheckDigit(`${random.getInteger(400_000, 440_999)}${serialNumber}`);
        case 'upc':
            return appendCheckDigit(`${random.getInteger(60_000, 89_999)}${serialNumber}`);
        default:
            return `SW-1${serialNumber}`;
    }
}

function addStockFields(parts, firstPartIndex, random) {
    return parts.map((part, index) => ({
        ...part,
        qtyOnHand: random.getFraction() < OUT_OF_STOCK_PROBABILITY ? 0 : random.getInteger(1, 36),
        binLocation: `${random.pickItem(AISLES)}-${random.getInteger(10, 59)}`,
        barcode: buildBarcode(firstPartIndex + index, random),
    }));
}

function listUnusedFamilies(existingParts) {
    const usedNumbers = new Set(existingParts.map((part) => part.partNumber));
    return listPartFamilies().map((family) =>
        family.filter((part) => !usedNumbers.has(part.partNumber))
    );
}

/** Returns a machine builder's spare part, whose number is unique to `index`. */
function buildSparePart(index, random) {
    const manufacturer = random.pickItem(MANUFACTURERS);
    const series = `${random.pickItem(AISLES)}${random.pickItem([...'LMRSTVX'])}`;
    const model = `${manufacturer} ${series}${random.getInteger(2, 90) * 10}`;
    const catalogNumber = 100_000 + index * 17 + random.getInteger(0, 16);
    return {
        partNumber: random.pickItem([
            `${series}-${catalogNumber}`,
            `${catalogNumber}-${random.getInteger(10, 99)}`,
            `${random.getInteger(1, 9)}.${catalogNumber}.${series}`,
        ]),
        description: `${random.pickItem(COMPONENTS)}, ${random.pickItem(QUALIFIERS)}, for ${model}`,
        unit: 'ea',
    };
}

/** Returns the fields of the demo plant's parts, about 300. */
export function buildDemoParts(random) {
    const namedParts = PART_ROWS.map(
        ([partNumber, description, unit, qtyOnHand, binLocation, barcode]) => ({
            partNumber,
            description,
            unit,
            qtyOnHand,
            binLocation,
            barcode,
        })
    );
    const standardParts = listUnusedFamilies(namedParts).flatMap((family) =>
        random.sampleItems(family, DEMO_PARTS_PER_FAMILY)
    );
    return namedParts.concat(addStockFields(standardParts, namedParts.length, random));
}

/** Returns the fields of `count` parts whose numbers and barcodes are not in `existingParts`. */
export function buildAdditionalParts(existingParts, count, random) {
    const standardParts = random.sampleItems(
        listUnusedFamilies(existingParts).flat(),
        Math.floor(count / 2)
    );
    const spareParts = Array.from({ length: count - standardParts.length }, (_, index) =>
        buildSparePart(index, random)
    );
    return addStockFields(standardParts.concat(spareParts), existingParts.length, random);
}
