import { Collection } from '@shiftwrench/functions/shared/constants';
import { compact } from 'es-toolkit';
import { useMemo } from 'react';

import { ListSection } from '../../../components/common';
import { findPartByNumber } from '../../../domain/catalogIndex';
import { useCatalogIndex } from '../../../hooks/useCatalogSearch';
import { useSelector } from '../../../hooks/useSelector';
import { selectUsedPartNumbers } from '../../../store/selectors/catalog';
import CatalogRow from '../scan/CatalogRow';

const MAX_USED_PART_COUNT = 8;

/** The parts in the asset's history that the inventory still has, most recently used first. */
const UsedPartsSection = ({ assetId, onSelect }) => {
    const partIndex = useCatalogIndex(Collection.PARTS);
    const partNumbers = useSelector(selectUsedPartNumbers, assetId);
    const parts = useMemo(
        () =>
            compact(
                partNumbers
                    .slice(0, MAX_USED_PART_COUNT)
                    .map((partNumber) => partIndex && findPartByNumber(partIndex, partNumber))
            ),
        [partIndex, partNumbers]
    );

    if (parts.length === 0) {
        return null;
    }
    return (
        <ListSection title="Used on this asset before">
            {parts.map((part) => (
                <CatalogRow
                    key={part.id}
                    collection={Collection.PARTS}
                    record={part}
                    onSelect={onSelect}
                />
            ))}
        </ListSection>
    );
};

export default UsedPartsSection;
