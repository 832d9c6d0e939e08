import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SegmentedControl } from '../../../components/common';
import { FormField, LookupField } from '../../../components/form';
import { useSelector } from '../../../hooks/useSelector';
import { selectIsManager, selectIsOnline } from '../../../store/selectors/session';
import { joinDetails } from '../../../utils/labelFormat';
import ConnectionNote from '../../technician/workOrder/ConnectionNote';
import WorkOrderPickerSheet from '../../technician/workOrder/WorkOrderPickerSheet';

const LABEL = 'Work order';

function selectWorkOrderText(state, workOrderId) {
    const workOrder = state.workOrders.get(workOrderId);
    return joinDetails([workOrder?.number, workOrder?.title]);
}

/**
 * Edits `isNewWorkOrder` and `workOrderId` of the form's `values` through `onChange(changes)`.
 * With `isFixed` it only names the work order.
 */
const WorkOrderField = ({ values, isFixed, error, onChange }) => {
    const { assetId, isNewWorkOrder, workOrderId } = values;
    const isManager = useSelector(selectIsManager);
    const isOnline = useSelector(selectIsOnline);
    const workOrderText = useSelector(selectWorkOrderText, workOrderId);
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    // An asset that came from a work order follows the next one. One that the user chose stays.
    const [inheritedAssetId, setInheritedAssetId] = useState(null);
    const canOpenWorkOrder = isManager && !isFixed;

    function changeKind(isNew) {
        onChange({ isNewWorkOrder: isNew });
        setIsPickerOpen(!isNew && workOrderId === null);
    }

    function changeWorkOrder(workOrder) {
        setIsPickerOpen(false);
        if (assetId === inheritedAssetId) {
            setInheritedAssetId(workOrder.assetId);
            onChange({ workOrderId: workOrder.id, assetId: workOrder.assetId });
        } else {
            onChange({ workOrderId: workOrder.id });
        }
    }

    return (
        <>
            {canOpenWorkOrder ? (
                <FormField label={LABEL}>
                    <SegmentedControl
                        label={LABEL}
                        options={[
                            { value: true, label: 'New' },
                            { value: false, label: 'Existing', isDisabled: !isOnline },
                        ]}
                        value={isNewWorkOrder}
                        onChange={changeKind}
                    />
                    {isNewWorkOrder && !isOnline ? <ConnectionNote style={styles.note} /> : null}
                </FormField>
            ) : null}
            {isNewWorkOrder ? null : (
                <LookupField
                    label={canOpenWorkOrder ? undefined : LABEL}
                    value={workOrderText}
                    placeholder="Choose a work order"
                    error={error && workOrderId === null ? 'Choose a work order.' : error}
                    isDisabled={isFixed}
                    onPress={() => setIsPickerOpen(true)}
                />
            )}
            {isPickerOpen ? (
                <WorkOrderPickerSheet
                    assetId={assetId}
                    isOwnOnly={!isManager}
                    onSelect={changeWorkOrder}
                    onClose={() => setIsPickerOpen(false)}
                />
            ) : null}
        </>
    );
};

const styles = StyleSheet.create({
    note: { justifyContent: 'flex-end' },
});

export default WorkOrderField;
