import { BottomSheet, ListSection } from '../../../components/common';
import { formatNumber } from '../../../utils/numberFormat';
import CatalogRow from './CatalogRow';

/** A catalog can give one dummy barcode to thousands of parts. */
const MAX_ROW_COUNT = 30;

function describeMatchCount(matchCount) {
    const countText = `${formatNumber(matchCount)} items share this code.`;
    return matchCount > MAX_ROW_COUNT
        ? `${countText} Search for yours if it is not listed.`
        : countText;
}

/** Offers the `matches` of a code that several records have. */
const SharedCodeSheet = ({ matches, onSelect, onClose }) => (
    <BottomSheet
        title="Which one is it?"
        subtitle={describeMatchCount(matches.length)}
        onClose={onClose}
    >
        <ListSection>
            {matches.slice(0, MAX_ROW_COUNT).map(({ collection, record }) => (
                <CatalogRow
                    key={`${collection}/${record.id}`}
                    collection={collection}
                    record={record}
                    hasIcon
                    onSelect={onSelect}
                />
            ))}
        </ListSection>
    </BottomSheet>
);

export default SharedCodeSheet;
