import { useShallowSelector } from '../../../hooks/useSelector';

/**
 * Names the asset and the work order of `filters`; a label is null when that filter is inactive. A
 * stored filter can outlast its record, and must still be visible then.
 */
export function useRecordFilterLabels({ assetId, workOrderId }) {
    return useShallowSelector(({ assets, workOrders }) => ({
        assetLabel: assetId && (assets.get(assetId)?.name ?? 'One asset'),
        workOrderLabel: workOrderId && (workOrders.get(workOrderId)?.number ?? 'One work order'),
    }));
}
