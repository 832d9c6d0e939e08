import { joinDetails } from '../../../utils/labelFormat';
import { formatQuantity } from '../../../utils/numberFormat';

const NO_BREAK_SPACE = '\u00A0';
const NO_BREAK_HYPHEN = '\u2011';

/** "Bin A-14", which does not break across lines. Empty for a part without a bin. */
export function describeBin({ binLocation }) {
    return binLocation ? `Bin${NO_BREAK_SPACE}${binLocation.replaceAll('-', NO_BREAK_HYPHEN)}` : '';
}

export function describePart(part) {
    return joinDetails([part.description, describeBin(part)]);
}

export function describeStock({ qtyOnHand, unit }) {
    return qtyOnHand > 0 ? `${formatQuantity(qtyOnHand, unit)} on hand` : 'None on hand';
}
