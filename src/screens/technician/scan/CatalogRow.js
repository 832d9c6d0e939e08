import { Collection } from '@shiftwrench/functions/shared/constants';
import { memo } from 'react';

import { ListRow } from '../../../components/common';
import { useSelector } from '../../../hooks/useSelector';
import { selectCatalogRecord } from '../../../store/selectors/catalog';
import { joinDetails } from '../../../utils/labelFormat';
import StockLevel from '../parts/StockLevel';
import { CATALOG_DISPLAY } from './catalogDisplay';

function buildAssetProps(asset) {
    return { title: asset.name, subtitle: joinDetails([asset.code, asset.location]) };
}

function buildPartProps(part) {
    return {
        title: part.partNumber,
        subtitle: part.description,
        trailing: <StockLevel part={part} />,
    };
}

/**
 * An asset or a part. `record` may be a search index's copy: the row displays the store's, and
 * passes that to `onSelect(record, collection)`.
 */
const CatalogRow = ({ collection, record, hasIcon, onSelect, ...rowProps }) => {
    const currentRecord = useSelector(selectCatalogRecord, collection, record.id);
    const buildProps = collection === Collection.ASSETS ? buildAssetProps : buildPartProps;
    return (
        <ListRow
            {...buildProps(currentRecord ?? record)}
            icon={hasIcon ? CATALOG_DISPLAY[collection].icon : undefined}
            isDisabled={currentRecord === undefined}
            hasChevron={false}
            onPress={() => onSelect(currentRecord, collection)}
            {...rowProps}
        />
    );
};

export default memo(CatalogRow);
