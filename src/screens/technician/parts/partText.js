import { formatQuantity } from '../../../utils/numberFormat';

/** Joins the texts that are not empty: "Ball bearing · Bin A-14". */
export function joinDetails(texts) {
    return texts.filter(Boolean).join(' · ');
}

export function describeBin(part) {
    return part.binLocation ? `Bin ${part.binLocation}` : '';
}

export function describePart(part) {
    return joinDetails([part.description, describeBin(part)]);
}

export function describeStock({ qtyOnHand, unit }) {
    return qtyOnHand > 0 ? `${formatQuantity(qtyOnHand, unit)} on hand` : 'None on hand';
}
