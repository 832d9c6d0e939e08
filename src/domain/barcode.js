import { attempt, compact, last } from 'es-toolkit';
import { weakMapMemoize } from 'reselect';
import { listGtinForms, parseGtins } from '../utils/gtin';
import { processInSlices } from '../utils/slicedIteration';
import { CodeIndex } from './CodeIndex';

/** The capacity of the largest QR code. */
const MAX_SCAN_LENGTH = 7089;
const GROUP_SEPARATOR = '\u001d';

/** Spaces, control characters, zero-width characters and the byte order mark. */
const INVISIBLE_PATTERN = /[^!-~\u00a1-\u1fff\u2010-\ufefe\uff00-\uffff]/g;
const CONTROL_PATTERN = /[^ -~\u00a0-\uffff]/g;
/** A scanner can prefix its data with an AIM symbology identifier, such as "]C1". */
const AIM_PREFIX_PATTERN = /^\][A-Z][0-9A-Z]/i;
/** Skips the GS1 elements of fixed length, then captures element 01 or 02. */
const GS1_GTIN_PATTERN = /^(?:00\d{18}|1[1-7]\d{6}|20\d{2}|3[1-6]\d{8}|41\d{14})*0[12](\d{14})/;
/** Captures a GS1 asset identifier (8004) or part number (240, 241). */
const GS1_CODE_PATTERN = /^(?:8004|24[01])(.+)/;
const GS1_MARKER_PATTERN = /^(?:\](?:C1|D2|Q3)|\(\d{2,4}\))/;
const URL_PATTERN = /^[A-Z][A-Z0-9+.-]*:\/\/[^/?#]*(.*)/;
const DIGITAL_LINK_PATTERN = /\/(?:01|GTIN)\/(\d{8,14})(?:[/?#]|$)/;
const CODE_PARAMETER_PATTERN =
    /^(?:ASSET|EQUIPMENT|ITEM|PART)?[_-]?(?:BARCODE|CODE|ID|NUM|NUMBER|SKU|TAG)?=(.+)/;

/** Returns `scannedText` for display, without what the scanner added around it. */
export function cleanScannedText(scannedText) {
    return scannedText.replace(CONTROL_PATTERN, '').trim().replace(AIM_PREFIX_PATTERN, '');
}

function normalizeCode(code) {
    return code.replace(INVISIBLE_PATTERN, '').toUpperCase();
}

function listCaptures(texts, pattern) {
    return texts.map((text) => pattern.exec(text)?.[1]).filter(Boolean);
}

function listEquivalentCodes(code) {
    return [code, ...parseGtins(code).flatMap(listGtinForms)];
}

function extractGs1Codes(scannedText) {
    const fields = scannedText
        .replace(/\((\d{2,4})\)/g, `${GROUP_SEPARATOR}$1`)
        .split(GROUP_SEPARATOR)
        .map((field) => normalizeCode(cleanScannedText(field)));
    const gtins = listCaptures(fields, GS1_GTIN_PATTERN).flatMap(parseGtins);
    // Only a GTIN has a check digit. Without a marker, 240123 is an internal code and not 123.
    const isMarkedAsGs1 = GS1_MARKER_PATTERN.test(normalizeCode(scannedText));
    const otherCodes = isMarkedAsGs1 ? listCaptures(fields, GS1_CODE_PATTERN) : [];
    return [...gtins.flatMap(listGtinForms), ...otherCodes];
}

/** A component with a malformed escape sequence is compared as it is. */
function decodeUrlComponent(component) {
    const [, decodedComponent] = attempt(() => decodeURIComponent(component));
    return normalizeCode(decodedComponent ?? component);
}

/** `resource` is the part of a URL after its host. */
function extractUrlCodes(resource) {
    if (DIGITAL_LINK_PATTERN.test(resource)) {
        return listCaptures([resource], DIGITAL_LINK_PATTERN);
    }
    const components = resource.split(/[/?&#;]/).filter(Boolean);
    const segments = components.filter((component) => !component.includes('='));
    // The code can precede the name of a view, as in /assets/P-101/details.
    const lastNumberedSegment = last(segments.slice(-2).filter((segment) => /\d/.test(segment)));
    const parameterValues = listCaptures(components, CODE_PARAMETER_PATTERN);
    const otherCodes = parameterValues.length > 0 ? parameterValues : [lastNumberedSegment];
    const codes = compact([last(segments), ...otherCodes]).map(decodeUrlComponent);
    // "%20" decodes to an empty code, which would match every record that has no code.
    return compact(codes);
}

function extractEmbeddedCodes(scannedText, code) {
    const [resource] = listCaptures([code], URL_PATTERN);
    if (resource !== undefined) {
        return extractUrlCodes(resource).flatMap(listEquivalentCodes);
    }
    // Some scanners transmit the asterisks that delimit a Code 39 symbol.
    return [...extractGs1Codes(scannedText), ...listCaptures([code], /^\*(.+)\*$/)];
}

const getCodeIndex = weakMapMemoize(
    (records, getCode) => new CodeIndex(records, (record) => normalizeCode(getCode(record) ?? ''))
);

/**
 * Returns the records whose code equals `scannedText` or encodes the same GTIN. If there are none,
 * it returns those whose code is embedded in it, as GS1 data or in a URL. Case, spaces and control
 * characters are ignored. Leading zeros are significant except in a valid GTIN.
 *
 * Each of `codeGetters` returns a record's code, and the first one with a match decides. The
 * normalized codes are cached by the identity of `records` and the getter.
 */
export function findBarcodeMatches(scannedText, records, ...codeGetters) {
    if (scannedText.length > MAX_SCAN_LENGTH) {
        return [];
    }
    const code = normalizeCode(cleanScannedText(scannedText));
    if (code === '') {
        return [];
    }
    const codeLists = [listEquivalentCodes(code), extractEmbeddedCodes(scannedText, code)];
    for (const getCode of codeGetters) {
        for (const codes of codeLists) {
            const matches = getCodeIndex(records, getCode).findRecords(codes);
            if (matches.length > 0) {
                return matches;
            }
        }
    }
    return [];
}

/** Fills the cache of normalized codes in slices. Otherwise the first scan fills it at once. */
export async function prepareCodeLookup(records, codeGetters) {
    for (const getCode of codeGetters) {
        const codeIndex = getCodeIndex(records, getCode);
        await processInSlices(records, (_record, index) => codeIndex.indexRecordsUpTo(index + 1));
    }
}
