import { BEARING_BARCODE, GREASE_BARCODE, SHARED_BARCODE } from './sampleCodes.js';

/**
 * The parts that tasks and history mention, as
 * `[partNumber, description, unit, qtyOnHand, binLocation, barcode]`.
 */
export const PART_ROWS = [
    ['6205-2RS', 'Ball bearing, sealed, 25 × 52 × 15 mm', 'ea', 1, 'A-14', BEARING_BARCODE],
    ['6205-ZZ', 'Ball bearing, shielded, 25 × 52 × 15 mm', 'ea', 12, 'A-15', 'SW-00002'],
    ['6205-C3', 'Ball bearing, open, 25 × 52 × 15 mm', 'ea', 0, 'A-16', 'SW-00003'],
    ['GR-EP2', 'Lithium grease', 'kg', 14.5, 'L-02', GREASE_BARCODE],
    ['MS-35', 'Mechanical seal, 35 mm, silicon carbide', 'ea', 3, 'B-07', 'SW-00035'],
    ['OR-220', 'O-ring, nitrile, 34.5 × 3.5 mm', 'ea', 48, 'B-21', 'SW-00220'],
    ['GP-10', 'Gland packing, graphite, 10 mm', 'm', 7.5, 'B-09', 'SW-00007'],
    ['IMP-160', 'Impeller, bronze, 160 mm', 'ea', 1, 'B-01', 'SW-00008'],
    ['CI-L095', 'Jaw coupling insert, L095', 'ea', 6, 'C-11', 'SW-00009'],
    ['UCP-205', 'Pillow block bearing, 25 mm bore', 'ea', 4, 'A-30', 'SW-00010'],
    ['RL-50-600', 'Conveyor roller, steel, 50 × 600 mm', 'ea', 9, 'D-03', 'SW-00011'],
    ['SPA-1250', 'V-belt, SPA section, 1250 mm', 'ea', 8, 'C-04', SHARED_BARCODE],
    ['XPA-1250', 'V-belt, cogged, XPA section, 1250 mm', 'ea', 2, 'C-05', SHARED_BARCODE],
    ['FLT-G4-592', 'Panel filter, G4, 592 × 592 × 48 mm', 'ea', 24, 'F-01', 'SW-00014'],
    ['FLT-OIL-962', 'Compressor oil filter, spin-on', 'ea', 5, 'F-12', 'SW-00015'],
    ['SEP-2200', 'Air and oil separator element', 'ea', 0, 'F-14', 'SW-00016'],
    ['KIT-CD12', 'Condensate drain service kit', 'ea', 2, 'F-16', 'SW-00017'],
    ['OIL-G220', 'Gear oil, ISO VG 220', 'L', 55, 'L-05', 'SW-00018'],
    ['OIL-C46', 'Compressor oil, synthetic, ISO VG 46', 'L', 38, 'L-06', 'SW-00019'],
    ['OIL-H46', 'Hydraulic oil, ISO VG 46', 'L', 120, 'L-07', 'SW-00020'],
    ['CLN-COIL', 'Coil cleaner, alkaline', 'L', 15, 'L-11', 'SW-00021'],
    ['GG-16-300', 'Boiler gauge glass, 16 × 300 mm', 'ea', 2, 'G-08', 'SW-00022'],
    ['HH-08-900', 'Hydraulic hose, 1/2 in, 900 mm', 'ea', 3, 'H-02', 'SW-00023'],
    ['CYL-32-100', 'Air cylinder, 32 mm bore, 100 mm stroke', 'ea', 2, 'H-15', 'SW-00024'],
    ['PE-18-PNP', 'Photo eye, M18, retro-reflective, PNP', 'ea', 4, 'E-06', 'SW-00025'],
    ['LS-R11', 'Limit switch, roller lever', 'ea', 5, 'E-09', 'SW-00026'],
    ['CON-25-24', 'Contactor, 3-pole, 25 A, 24 V coil', 'ea', 3, 'E-17', 'SW-00027'],
    ['FU-10-GG', 'Cartridge fuse, gG, 10 A', 'ea', 40, 'E-22', 'SW-00028'],
];
