import { Collection } from '@shiftwrench/functions/shared/constants';
import { partition } from 'es-toolkit';
import { useCallback } from 'react';

import { BottomSheet, EmptyView, ListRow } from '../../../components/common';
import SearchableList from '../../../components/form/SearchableList';
import { useSelector, useShallowSelector } from '../../../hooks/useSelector';
import { selectIsDownloadComplete } from '../../../store/selectors/catalog';
import {
    selectHasOwnWorkOrderTask,
    selectOpenWorkOrders,
} from '../../../store/selectors/workOrders';
import { joinDetails } from '../../../utils/labelFormat';
import DownloadNotice from '../scan/DownloadNotice';

function selectOptions(state, assetId, isOwnOnly) {
    const workOrders = selectOpenWorkOrders(state).filter(
        ({ id }) => !isOwnOnly || selectHasOwnWorkOrderTask(state, id)
    );
    return partition(workOrders, (workOrder) => workOrder.assetId === assetId).flat();
}

/**
 * Lists the open work orders, those of `assetId` first, and calls `onSelect(workOrder)`. The opener
 * closes the sheet. `isOwnOnly` keeps those in which the user holds a task. `hasAnyOption` adds
 * "Any work order", which selects null.
 */
const WorkOrderPickerSheet = ({
    assetId,
    isOwnOnly = false,
    hasAnyOption = false,
    onSelect,
    onClose,
}) => {
    const workOrders = useShallowSelector(selectOptions, assetId, isOwnOnly);
    const assets = useSelector((state) => state.assets);
    const isDownloadComplete = useSelector(selectIsDownloadComplete, Collection.WORK_ORDERS);
    const hasHeader = hasAnyOption || !isDownloadComplete;
    const getSearchFields = useCallback(
        (workOrder) => [workOrder.number, workOrder.title, assets.get(workOrder.assetId)?.name],
        [assets]
    );

    const renderRow = (workOrder, frameProps) => {
        const [number, title, assetName] = getSearchFields(workOrder);
        return (
            <ListRow
                title={title || number}
                titleLineCount={2}
                subtitle={joinDetails([number, assetName])}
                hasChevron={false}
                onPress={() => onSelect(workOrder)}
                {...frameProps}
            />
        );
    };
    const header = (
        <>
            <DownloadNotice collections={[Collection.WORK_ORDERS]} />
            {hasAnyOption ? (
                <ListRow
                    title="Any work order"
                    hasChevron={false}
                    isFirst
                    isLast
                    onPress={() => onSelect(null)}
                />
            ) : null}
        </>
    );
    const emptyView = (
        <EmptyView
            icon="clipboard-text-outline"
            title="No open work orders"
            message={
                isOwnOnly
                    ? 'A work order appears here while you have a task in it.'
                    : 'Work orders appear here when they are opened.'
            }
        />
    );
    return (
        <BottomSheet title="Choose a work order" isScrollable={false} onClose={onClose}>
            <SearchableList
                items={workOrders}
                placeholder="Number, title or asset"
                getSearchFields={getSearchFields}
                renderRow={renderRow}
                header={hasHeader ? header : null}
                emptyView={emptyView}
            />
        </BottomSheet>
    );
};

export default WorkOrderPickerSheet;
