import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { getDecimalSeparator } from '../utils/numberFormat';
import { normalizeNumericText } from '../utils/textNormalization';

const MAX_TEXT_LENGTH = 40;

/** Each pattern captures the integer part and the fraction of an unsigned number. */
const NUMBER_PATTERNS = [
    /^(?=.*\d)(\d*)(?:[.,](\d*))?$/, // 1234.5 and 1234,5
    /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,234.5
    /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, // 1.234,5
    /^([1-9]\d{0,2}(?:[ ']\d{3})+)(?:[.,](\d*))?$/, // 1 234,5 and 1'234.5
];
const SINGLE_GROUP_PATTERN = /^[1-9]\d{0,2}([.,])(\d{3})$/;

/**
 * One separator before three digits may be a thousands separator. It is read as a decimal
 * separator only when it is the device's own and the fraction is not zero.
 */
function isAmbiguous(unsignedText) {
    const match = SINGLE_GROUP_PATTERN.exec(unsignedText);
    if (match === null) {
        return false;
    }
    const [, separator, digits] = match;
    return digits === '000' || separator !== getDecimalSeparator();
}

/**
 * Parses a typed number with an optional sign and a decimal point or comma.
 *
 * @throws {AppError} NUMBER_EMPTY, NUMBER_AMBIGUOUS ("1,000") or NUMBER_INVALID.
 */
export function parseDecimal(text) {
    const normalizedText = normalizeNumericText(text);
    if (normalizedText === '') {
        throw new AppError(ErrorCode.NUMBER_EMPTY, 'Parameter "text" is empty');
    }
    const unsignedText = normalizedText.replace(/^[+-] ?/, '');
    const pattern = NUMBER_PATTERNS.find((candidate) => candidate.test(unsignedText));
    if (pattern === undefined || unsignedText.length > MAX_TEXT_LENGTH) {
        throw new AppError(
            ErrorCode.NUMBER_INVALID,
            `Parameter "text" is not a decimal number of at most ${MAX_TEXT_LENGTH} characters`
        );
    }
    const [, integerPart, fraction = ''] = pattern.exec(unsignedText);
    const magnitude = Number(`${integerPart.replace(/\D/g, '')}.${fraction}`);
    const value = normalizedText.startsWith('-') && magnitude > 0 ? -magnitude : magnitude;
    if (isAmbiguous(unsignedText)) {
        throw new AppError(
            ErrorCode.NUMBER_AMBIGUOUS,
            'The separator in parameter "text" may be a decimal or a thousands separator',
            { details: { groupedValue: Math.round(value * 1000), decimalValue: value } }
        );
    }
    return value;
}
