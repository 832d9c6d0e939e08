export const BEARING_BARCODE = '4006381333931';
export const GREASE_BARCODE = '012345678905';
export const SHARED_BARCODE = '5901234123457';

/** Codes to scan at the demo plant. */
export const SAMPLE_CODES = [
    { label: 'Pump P-101', code: 'P-101' },
    { label: 'Conveyor CV-3 (URL label)', code: 'https://cmms.example/assets/CV-3' },
    { label: 'Bearing 6205-2RS', code: BEARING_BARCODE },
    { label: 'Grease GR-EP2', code: GREASE_BARCODE },
    { label: 'Two parts, one barcode', code: SHARED_BARCODE },
    { label: 'Unknown code', code: '036000291452' },
];
