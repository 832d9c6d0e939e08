import { joinDetails } from '../../../utils/labelFormat';
import { formatQuantity } from '../../../utils/numberFormat';

const MAX_SHORT_TEXT_LENGTH = 12;

/** "Bin A-14", or '' for a part without a bin. */
export function describeBin({ binLocation }) {
    return binLocation ? `Bin ${binLocation}` : '';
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
