// The meters of a task's asset and the readings taken on the task. With `assetId` it is read-only.
import { EntryType } from '@shiftwrench/functions/shared/constants';
import { useState } from 'react';

import { ListRow, ListSection } from '../../../components/common';
import { useSelector } from '../../../hooks/useSelector';
import { selectEntriesOfType } from '../../../store/selectors/entries';
import { selectMeterSeries } from '../../../store/selectors/inspection';
import { selectIsOnline } from '../../../store/selectors/session';
import { selectCanWorkOnTask, selectTask } from '../../../store/selectors/tasks';
import { formatNumber } from '../../../utils/numberFormat';
import MeterRow from './MeterRow';
import MeterSheet from './MeterSheet';
import ReadingRow from './ReadingRow';

function selectNeedsConnection(state, assetId) {
    return (
        state.isCatalogLoaded &&
        !selectIsOnline(state) &&
        state.assetDownloads.get(assetId) === undefined
    );
}

const MetersSection = ({ taskId, assetId: viewedAssetId }) => {
    const assetId = useSelector((state) => viewedAssetId ?? selectTask(state, taskId)?.assetId);
    const seriesList = useSelector(selectMeterSeries, assetId, taskId);
    const entries = useSelector(selectEntriesOfType, taskId, EntryType.METER_READING);
    const canWork = useSelector(selectCanWorkOnTask, taskId);
    const needsConnection = useSelector(selectNeedsConnection, assetId);
    const [sheetProps, setSheetProps] = useState(null);
    return (
        <>
            {seriesList.length > 0 ? (
                <ListSection title="Meter readings">
                    {seriesList.map((series) => (
                        <MeterRow
                            key={series.key}
                            series={series}
                            onAddReading={
                                canWork ? () => setSheetProps({ meter: series }) : undefined
                            }
                        />
                    ))}
                </ListSection>
            ) : null}
            {seriesList.length === 0 && canWork && needsConnection ? (
                <ListSection title="Meter readings">
                    <ListRow
                        icon="cloud-off-outline"
                        titleVariant="secondary"
                        title="If this asset has meters, they appear when the connection is back."
                    />
                </ListSection>
            ) : null}
            {entries.length > 0 ? (
                <ListSection title={`Readings on this task · ${formatNumber(entries.length)}`}>
                    {entries.map((entry) => (
                        <ReadingRow
                            key={entry.id}
                            entry={entry}
                            onEdit={() => setSheetProps({ meter: entry, entry })}
                        />
                    ))}
                </ListSection>
            ) : null}
            {sheetProps ? (
                <MeterSheet
                    taskId={taskId}
                    assetId={assetId}
                    {...sheetProps}
                    onClose={() => setSheetProps(null)}
                />
            ) : null}
        </>
    );
};

export default MetersSection;
