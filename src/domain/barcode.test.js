import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { cleanScannedText, findBarcodeMatches, prepareCodeLookup } from './barcode';

fc.configureGlobal({ seed: 20270108, numRuns: 300 });

function findCodes(scannedText, storedCodes) {
    return findBarcodeMatches(scannedText, storedCodes, (code) => code);
}

function appendCheckDigit(digits) {
    const products = [...digits].reverse().map((digit, index) => digit * (index % 2 ? 1 : 3));
    return digits + ((10 - (sum(products) % 10)) % 10);
}

describe.each([
    ['UPC-A and EAN-13', '036000291452', '0036000291452'],
    ['EAN-13 and ITF-14', '4006381333931', '04006381333931'],
    ['EAN-8 and ITF-14', '96385074', '00000096385074'],
    ['UPC-E mode 1 and UPC-A', '04252614', '042100005264'],
    ['UPC-E mode 3 and UPC-A', '01234531', '012300000451'],
    ['UPC-E mode 4 and UPC-A', '01234543', '012340000053'],
    ['UPC-E mode 6 and EAN-13', '01234565', '0012345000065'],
    ['GS1 text and EAN-13', '(01)04006381333931', '4006381333931'],
])('%s', (name, firstCode, secondCode) => {
    test('the first finds the second', () => {
        expect(findCodes(firstCode, [secondCode])).toEqual([secondCode]);
    });

    test('the second finds the first', () => {
        expect(findCodes(secondCode, [firstCode])).toEqual([firstCode]);
    });
});

test.each([
    ']C1010400638133393110LOT7',
    ']E04006381333931',
    '\u001d010400638133393121SN1',
    ']d210LOT7\u001d0104006381333931',
    '172701080104006381333931',
    '(10)LOT7 (01) 04006381333931',
    '4 006381 333931',
    'https://id.example/01/04006381333931/10/LOT7?17=270108',
])('%j finds the product', (scannedText) => {
    expect(findCodes(scannedText, ['4006381333931', 'LOT7'])).toEqual(['4006381333931']);
});

test.each([
    'P-101\r\n',
    '\u0002P-101\u0003',
    '\ufeff p-101\t',
    ']Q1P-101',
    '*P-101*',
    '(8004)P-101',
    'https://cmms.example/assets/P-101',
    'HTTPS://CMMS.EXAMPLE/ASSETS/P-101/',
    'https://cmms.example/sites/12/assets/P%2D101?page=12#history',
    'https://cmms.example/assets/P-101/details',
    'https://cmms.example/#/assets/P-101',
    'https://cmms.example/view?siteId=12&assetId=P-101',
    'cmms://assets/P-101',
])('%j finds asset P-101', (scannedText) => {
    expect(findCodes(scannedText, ['P-101', 'P-1010', '12'])).toEqual(['P-101']);
});

test.each([
    ['123', '00123'],
    ['00123', '123'],
    ['P101', 'P-101'],
    ['240123', '123'],
    ['0036000291453', '036000291453'],
    ['14006381333938', '4006381333931'],
    ['https://cmms.example/sites/12/assets/P-999', '12'],
    ['https://cmms.example/assets/%E0%A4%A', 'P-101'],
    ['\r\n', ''],
    ['https://cmms.example/view?code=%20', ''],
    ['null', null],
])('%j does not find %j', (scannedText, storedCode) => {
    expect(findCodes(scannedText, [storedCode])).toEqual([]);
});

test('returns every record that shares a product code', () => {
    const storedCodes = ['036000291452', '0036000291452', '036000291452'];
    expect(findCodes('036000291452', storedCodes)).toEqual(storedCodes);
});

test('prefers a stored URL to the code inside it', () => {
    const url = 'https://cmms.example/assets/P-101';
    expect(findCodes(url, ['P-101', url])).toEqual([url]);
});

test('ignores text that is longer than any barcode', () => {
    expect(findCodes('P-101'.padEnd(8000), ['P-101'])).toEqual([]);
});

test('reads each stored code once for any number of scans', () => {
    const records = ['P-101', 'P-102'];
    const getCode = jest.fn((code) => code);

    records.forEach((code) => findBarcodeMatches(code, records, getCode));

    expect(getCode).toHaveBeenCalledTimes(records.length);
});

test('the first scan of prepared records reads no stored code', async () => {
    const records = ['P-101', 'P-102'];
    const getCode = jest.fn((code) => code);
    await prepareCodeLookup(records, [getCode]);
    getCode.mockClear();

    expect(findBarcodeMatches('p-102', records, getCode)).toEqual(['P-102']);
    expect(getCode).not.toHaveBeenCalled();
});

test('cleans a scan for display and keeps its case', () => {
    expect(cleanScannedText(']Q1Pump 7\r\n')).toBe('Pump 7');
});

describe('properties', () => {
    const upcArbitrary = fc.stringMatching(/^\d{11}$/).map(appendCheckDigit);
    const encoderArbitrary = fc.constantFrom(
        (upc) => `${upc}\r\n`,
        (upc) => `]E00${upc}`,
        (upc) => `]C10100${upc}10LOT7`,
        (upc) => `(17)270108(01)00${upc}`,
        (upc) => `https://id.example/01/00${upc}/21/7`
    );

    test('any encoding of a GTIN finds that product and no other', () => {
        const pairArbitrary = fc.uniqueArray(upcArbitrary, { minLength: 2, maxLength: 2 });
        fc.assert(
            fc.property(
                pairArbitrary,
                encoderArbitrary,
                fc.constantFrom('', '0', '00'),
                (upcs, encodeUpc, padding) => {
                    const storedCodes = upcs.map((upc) => padding + upc);
                    expect(findCodes(encodeUpc(upcs[0]), storedCodes)).toEqual([storedCodes[0]]);
                }
            )
        );
    });

    test('leading zeros distinguish any short internal code', () => {
        fc.assert(
            fc.property(fc.stringMatching(/^\d{1,7}$/), (code) => {
                expect(findCodes(`0${code}`, [code, `00${code}`])).toEqual([]);
            })
        );
    });

    test('any text with a visible character finds itself', () => {
        fc.assert(
            fc.property(fc.string({ unit: 'binary' }), (text) => {
                expect(findCodes(`A${text}`, [`A${text}`])).toHaveLength(1);
            })
        );
    });
});
