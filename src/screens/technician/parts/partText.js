import { joinDetails } from '../../../utils/labelFormat';
import { formatQuantity } from '../../../utils/numberFormat';

const NO_BREAK_SPACE = '\u00A0';
const NO_BREAK_HYPHEN = '\u2011';
const MAX_SHORT_TEXT_LENGTH = 12;

/** "Bin A-14", which does not break across lines. Empty for a part without a bin. */
export function describeBin({ binLocation }) {
    return binLocation ? `Bin${NO_BREAK_SPACE}${binLocation.replaceAll('-', NO_BREAK_HYPHEN)}` : '';
}

/** Whether the quantity on hand and the bin each fit a narrow column. */
export function hasShortStockText({ qtyOnHand, unit, binLocation }) {
    return [formatQuantity(qtyOnHand, unit), describeBin({ binLocation })].every(
        (text) => text.length <= MAX_SHORT_TEXT_LENGTH
    );
}

export function describePart(part) {
    return joinDetails([part.description, describeBin(part)]);
}

export function describeStock({ qtyOnHand, unit }) {
    return qtyOnHand > 0 ? `${formatQuantity(qtyOnHand, unit)} on hand` : 'None on hand';
}
