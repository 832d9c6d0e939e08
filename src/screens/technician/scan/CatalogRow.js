import { Collection } from '@shiftwrench/functions/shared/constants';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';

import { ListRow } from '../../../components/common';
import { useSelector } from '../../../hooks/useSelector';
import { selectCatalogRecord } from '../../../store/selectors/catalog';
import { joinDetails } from '../../../utils/labelFormat';
import { hasShortStockText } from '../parts/partText';
import StockLevel from '../parts/StockLevel';
import { CATALOG_DISPLAY } from './catalogDisplay';

/** With larger text, a stock column would leave the description too little width. */
const MAX_STOCK_COLUMN_FONT_SCALE = 1.2;

function buildAssetProps(asset) {
    return { title: asset.name, subtitle: joinDetails([asset.code, asset.location]) };
}

function buildPartProps(part, fontScale) {
    const texts = { title: part.partNumber, subtitle: part.description };
    return fontScale <= MAX_STOCK_COLUMN_FONT_SCALE && hasShortStockText(part)
        ? { ...texts, trailing: <StockLevel part={part} isColumn /> }
        : { ...texts, children: <StockLevel part={part} /> };
}

/**
 * An asset or a part. `record` may be a search index's copy: the row displays the store's, and
 * passes that to `onSelect(record, collection)`.
 */
const CatalogRow = ({ collection, record, hasIcon, onSelect, ...rowProps }) => {
    const currentRecord = useSelector(selectCatalogRecord, collection, record.id);
    const { fontScale } = useWindowDimensions();
    const buildProps = collection === Collection.ASSETS ? buildAssetProps : buildPartProps;
    return (
        <ListRow
            {...buildProps(currentRecord ?? record, fontScale)}
            icon={hasIcon ? CATALOG_DISPLAY[collection].icon : undefined}
            isDisabled={currentRecord === undefined}
            hasChevron={false}
            onPress={() => onSelect(currentRecord, collection)}
            {...rowProps}
        />
    );
};

export default memo(CatalogRow);
