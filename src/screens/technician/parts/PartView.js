// A part's details, as a screen or a detail pane. It can be added to the task that has the timer.
import { useNavigation } from '@react-navigation/native';
import { Collection } from '@shiftwrench/functions/shared/constants';
import { useState } from 'react';

import {
    ActionButton,
    AppText,
    ListRow,
    ListSection,
    MetricBar,
    PageHeading,
} from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { useSelector } from '../../../hooks/useSelector';
import { selectCatalogRecord } from '../../../store/selectors/catalog';
import { selectWorkOrderLabel } from '../../../store/selectors/displayNames';
import { formatQuantity } from '../../../utils/numberFormat';
import DetailContainer from '../lists/DetailContainer';
import MissingRecordView from '../scan/MissingRecordView';
import AddPartSheet from './AddPartSheet';
import CurrentTaskSection from './CurrentTaskSection';
import { hasShortStockText } from './partText';

function buildMetrics({ qtyOnHand, unit, binLocation }) {
    return [
        {
            label: 'On hand',
            value: formatQuantity(qtyOnHand, unit),
            tone: qtyOnHand > 0 ? 'primary' : 'warning',
        },
        { label: 'Bin', value: binLocation || 'Not set' },
    ];
}

const StockFacts = ({ part }) =>
    hasShortStockText(part) ? (
        <MetricBar metrics={buildMetrics(part)} />
    ) : (
        <ListSection>
            {buildMetrics(part).map(({ label, value, tone }) => (
                <ListRow
                    key={label}
                    title={value}
                    titleVariant="title"
                    tone={tone}
                    subtitle={label}
                />
            ))}
        </ListSection>
    );

const PartView = ({ partId, isScanned, isEmbedded, onClose }) => {
    const navigation = useNavigation();
    const part = useSelector(selectCatalogRecord, Collection.PARTS, partId);
    const taskId = useSelector((state) => state.timer?.taskId);
    const workOrderLabel = useSelector(selectWorkOrderLabel, taskId);
    // The sheet keeps its task, also if a sync stops the timer while it is open.
    const [sheetTaskId, setSheetTaskId] = useState(null);
    const closeSheet = () => setSheetTaskId(null);

    const containerProps = { title: 'Part', isEmbedded, onClose };
    if (part === undefined) {
        return (
            <DetailContainer {...containerProps}>
                <MissingRecordView collection={Collection.PARTS} onBack={onClose} />
            </DetailContainer>
        );
    }
    const footer = taskId ? (
        <ActionButton
            label={`Add to ${workOrderLabel}`}
            icon="plus"
            onPress={() => setSheetTaskId(taskId)}
        />
    ) : (
        <AppText variant="secondary" isCentered>
            To add this part to a task, start that task's timer.
        </AppText>
    );
    return (
        <DetailContainer {...containerProps} footer={footer}>
            <PageHeading title={part.partNumber} subtitle={part.description} />
            <StockFacts part={part} />
            <ListSection>
                <ListRow icon="barcode" title="Barcode" subtitle={part.barcode || 'None'} />
            </ListSection>
            {taskId ? (
                <CurrentTaskSection
                    taskId={taskId}
                    part={part}
                    onPress={() => navigation.navigate(RouteName.TASK_DETAIL, { taskId })}
                />
            ) : null}
            {sheetTaskId ? (
                <AddPartSheet
                    taskId={sheetTaskId}
                    part={part}
                    isScanned={isScanned}
                    onAdded={closeSheet}
                    onClose={closeSheet}
                />
            ) : null}
        </DetailContainer>
    );
};

export default PartView;
