// Standard parts, each family listed in every combination of its sizes and materials.
import { range } from 'es-toolkit';

/** `describePart` takes one value of each dimension and returns `[partNumber, description]`. */
function listVariants(dimensions, describePart, unit = 'ea') {
    const combinations = dimensions.reduce(
        (prefixes, values) =>
            prefixes.flatMap((prefix) => values.map((value) => [...prefix, value])),
        [[]]
    );
    return combinations.map((combination) => {
        const [partNumber, description] = describePart(...combination);
        return { partNumber, description, unit };
    });
}

// prettier-ignore
const BEARING_SIZES = Object.entries({
    6000: '10 × 26 × 8', 6001: '12 × 28 × 8', 6002: '15 × 32 × 9', 6003: '17 × 35 × 10',
    6004: '20 × 42 × 12', 6005: '25 × 47 × 12', 6006: '30 × 55 × 13', 6201: '12 × 32 × 10',
    6202: '15 × 35 × 11', 6203: '17 × 40 × 12', 6204: '20 × 47 × 14', 6206: '30 × 62 × 16',
    6207: '35 × 72 × 17', 6208: '40 × 80 × 18', 6209: '45 × 85 × 19', 6210: '50 × 90 × 20',
    6304: '20 × 52 × 15', 6305: '25 × 62 × 17', 6306: '30 × 72 × 19', 6308: '40 × 90 × 23',
});
const BEARING_CLOSURES = Object.entries({ '2RS': 'sealed', ZZ: 'shielded', C3: 'open' });
const ELASTOMERS = Object.entries({ N: 'nitrile', V: 'FKM', E: 'EPDM', S: 'silicone' });
const FINISHES = Object.entries({ ZN: 'zinc plated', A2: 'stainless', HDG: 'galvanized' });
const SCREW_TYPES = Object.entries({
    HB: 'Hex bolt',
    SC: 'Socket cap screw',
    CS: 'Countersunk screw',
});
const VALVE_TYPES = Object.entries({ BV: 'Ball valve', GV: 'Gate valve', NRV: 'Check valve' });
const VALVE_MATERIALS = Object.entries({ BR: 'brass', SS: 'stainless', CI: 'cast iron' });
const FITTING_SHAPES = Object.entries({ S: 'straight', L: 'elbow', T: 'tee' });
const PIPE_SIZES = [15, 20, 25, 32, 40, 50, 65, 80, 100];

/** Returns one array of `{ partNumber, description, unit }` for each family. */
export function listPartFamilies() {
    return [
        listVariants([BEARING_SIZES, BEARING_CLOSURES], ([series, size], [suffix, closure]) => [
            `${series}-${suffix}`,
            `Ball bearing, ${closure}, ${size} mm`,
        ]),
        listVariants([['SPZ', 'SPA', 'SPB'], range(800, 3200, 50)], (section, length) => [
            `${section}-${length}`,
            `V-belt, ${section} section, ${length} mm`,
        ]),
        listVariants(
            [range(6, 120, 2), [2, 3, 4, 5], ELASTOMERS],
            (bore, width, [code, material]) => [
                `OR-${bore}X${width}${code}`,
                `O-ring, ${material}, ${bore} × ${width} mm`,
            ]
        ),
        listVariants([range(15, 100, 5), [12, 17, 22], [7, 8, 10]], (bore, wall, width) => [
            `TC-${bore}-${bore + wall}-${width}`,
            `Shaft seal, double lip, ${bore} × ${bore + wall} × ${width} mm`,
        ]),
        listVariants(
            [SCREW_TYPES, [5, 6, 8, 10, 12, 16, 20], range(20, 125, 5), FINISHES],
            ([prefix, name], thread, length, [suffix, finish]) => [
                `${prefix}-M${thread}X${length}-${suffix}`,
                `${name}, M${thread} × ${length} mm, ${finish}`,
            ]
        ),
        listVariants(
            [VALVE_TYPES, PIPE_SIZES, VALVE_MATERIALS],
            ([prefix, name], size, [suffix, material]) => [
                `${prefix}-${size}-${suffix}`,
                `${name}, DN${size}, ${material}`,
            ]
        ),
        listVariants([PIPE_SIZES, [16, 40], ELASTOMERS], (size, rating, [code, material]) => [
            `GK-${size}-${rating}${code}`,
            `Flange gasket, ${material}, DN${size} PN${rating}`,
        ]),
        listVariants([[20, 25, 32, 40, 50, 63, 80], range(25, 425, 25)], (bore, stroke) => [
            `CYL-${bore}-${stroke}`,
            `Air cylinder, ${bore} mm bore, ${stroke} mm stroke`,
        ]),
        listVariants([FITTING_SHAPES, [4, 6, 8, 10, 12, 16]], ([code, shape], diameter) => [
            `PF-${code}${diameter}`,
            `Push-in fitting, ${shape}, ${diameter} mm`,
        ]),
        listVariants([['06B', '08B', '10B', '12B'], range(11, 46)], (chain, toothCount) => [
            `SPR-${chain}-${toothCount}`,
            `Sprocket, ${chain} chain, ${toothCount} teeth`,
        ]),
        listVariants(
            [
                [1, 2, 3],
                ['B', 'C', 'D'],
                [2, 6, 10, 16, 20, 32, 63],
            ],
            (poleCount, curve, current) => [
                `MCB-${poleCount}P-${curve}${current}`,
                `Circuit breaker, ${poleCount}-pole, curve ${curve}, ${current} A`,
            ]
        ),
        listVariants(
            [
                [9, 12, 18, 25, 32, 40, 65],
                [24, 110, 230],
            ],
            (current, voltage) => [
                `CON-${current}-${voltage}`,
                `Contactor, 3-pole, ${current} A, ${voltage} V coil`,
            ]
        ),
        listVariants(
            [
                [8, 12, 18, 30],
                ['PNP', 'NPN'],
                ['NO', 'NC'],
            ],
            (thread, output, contact) => [
                `PX-${thread}-${output}-${contact}`,
                `Proximity sensor, inductive, M${thread}, ${output} ${contact}`,
            ]
        ),
        listVariants(
            [
                [63, 100, 160],
                [4, 6, 10, 16, 25, 250],
            ],
            (diameter, pressure) => [
                `PG-${diameter}-${pressure}`,
                `Pressure gauge, ${diameter} mm dial, 0 to ${pressure} bar`,
            ]
        ),
        listVariants([[40, 50, 60, 89], range(300, 1250, 50)], (diameter, length) => [
            `RL-${diameter}-${length}`,
            `Conveyor roller, steel, ${diameter} × ${length} mm`,
        ]),
        listVariants(
            [
                [3, 4, 5, 7, 12],
                [0.75, 1, 1.5, 2.5],
            ],
            (coreCount, area) => [
                `CBL-${coreCount}G${area}`,
                `Control cable, ${coreCount} cores, ${area} mm²`,
            ],
            'm'
        ),
    ];
}
