// Work order view: a work order's asset and tasks, and "Add task to this work order".
import { Collection } from '@shiftwrench/functions/shared/constants';

import { ScreenContainer, ScreenHeader } from '../../../components/common';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useSelector } from '../../../hooks/useSelector';
import { selectCatalogRecord } from '../../../store/selectors/catalog';
import ListDetailLayout from '../lists/ListDetailLayout';
import MissingRecordView from '../scan/MissingRecordView';
import WorkOrderPane from './WorkOrderPane';

const WorkOrderScreen = ({ route }) => {
    const closeScreen = useCloseScreen();
    const { workOrderId } = route.params;
    const workOrder = useSelector(selectCatalogRecord, Collection.WORK_ORDERS, workOrderId);

    const header = <ScreenHeader title="Work order" onBack={closeScreen} />;
    if (workOrder === undefined) {
        return (
            <ScreenContainer header={header}>
                <MissingRecordView collection={Collection.WORK_ORDERS} onBack={closeScreen} />
            </ScreenContainer>
        );
    }
    return (
        <ListDetailLayout
            isEmbedded={false}
            renderList={(selectionProps) => (
                <WorkOrderPane workOrder={workOrder} header={header} {...selectionProps} />
            )}
        />
    );
};

export default WorkOrderScreen;
