import { Collection } from '@shiftwrench/functions/shared/constants';

import { AppText, InlineBanner } from '../../../components/common';
import { sumQuantities } from '../../../domain/quantity';
import { useSelector } from '../../../hooks/useSelector';
import { selectCatalogRecord } from '../../../store/selectors/catalog';
import { selectPartEntries, sumEntryQuantities } from '../../../store/selectors/partUsage';
import { formatNumber, formatQuantity } from '../../../utils/numberFormat';
import { describeStock } from './partText';

/** How much of the part the task already has, and whether `quantity` more exceeds the stock. */
const StockWarning = ({ taskId, partId, editedEntryId, quantity }) => {
    const part = useSelector(selectCatalogRecord, Collection.PARTS, partId);
    const otherEntries = useSelector(selectPartEntries, taskId).filter(
        (entry) => entry.partId === partId && entry.id !== editedEntryId
    );
    // The stock falls only at upload, so it still includes the unsubmitted entries.
    const reservedQuantity = sumEntryQuantities(otherEntries.filter((entry) => !entry.isSubmitted));
    const isAboveStock =
        part !== undefined &&
        quantity !== null &&
        sumQuantities([reservedQuantity, quantity]) > part.qtyOnHand;
    return (
        <>
            {otherEntries.length > 0 ? (
                <AppText variant="secondary" isCentered>
                    {`Already on this task: ${formatQuantity(sumEntryQuantities(otherEntries), otherEntries[0].unit)}`}
                </AppText>
            ) : null}
            {isAboveStock ? (
                <InlineBanner
                    tone="warning"
                    title={part.qtyOnHand > 0 ? `Only ${describeStock(part)}` : describeStock(part)}
                    message={`You can still record ${formatNumber(quantity)}. Stock is corrected after upload.`}
                />
            ) : null}
        </>
    );
};

export default StockWarning;
