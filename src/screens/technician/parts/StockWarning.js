import { Collection } from '@shiftwrench/functions/shared/constants';

import { AppText, InlineBanner } from '../../../components/common';
import { sumQuantities } from '../../../domain/quantity';
import { useSelector } from '../../../hooks/useSelector';
import { selectCatalogRecord } from '../../../store/selectors/catalog';
import { selectPartEntries, sumEntryQuantities } from '../../../store/selectors/partUsage';
import { formatNumber, formatQuantity } from '../../../utils/numberFormat';
import { describeStock } from './partText';

/** The task's quantity of the part apart from `usage`, and whether `quantity` more exceeds the stock. */
const StockWarning = ({ usage, quantity }) => {
    const part = useSelector(selectCatalogRecord, Collection.PARTS, usage.partId);
    const otherEntries = useSelector(selectPartEntries, usage.taskId).filter(
        (entry) => entry.partId === usage.partId && entry.id !== usage.id
    );
    // The stock falls only at upload, so it still includes the unsubmitted entries.
    const reservedQuantity = sumEntryQuantities(otherEntries.filter((entry) => !entry.isSubmitted));
    const isAboveStock =
        part !== undefined &&
        quantity !== null &&
        sumQuantities([reservedQuantity, quantity]) > part.qtyOnHand;
    const usedQuantity = sumEntryQuantities(otherEntries);
    return (
        <>
            {usedQuantity > 0 ? (
                <AppText variant="secondary" isCentered>
                    {`Also on this task: ${formatQuantity(usedQuantity, usage.unit)}`}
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
