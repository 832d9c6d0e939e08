// Adds a reading to `meter`, a `{ name, unit }`, or edits and deletes the reading `entry`.
import { EntryType } from '@shiftwrench/functions/shared/constants';
import { takeWhile } from 'es-toolkit';

import { displayToast } from '../../../components/common';
import { useServices } from '../../../context/ServicesContext';
import { getMeterKey, parseReadingValue } from '../../../domain/meter';
import { useSelector } from '../../../hooks/useSelector';
import { selectSeriesOfMeter } from '../../../store/selectors/inspection';
import { formatNumberInput, formatQuantity } from '../../../utils/numberFormat';
import EntrySheet from '../entries/EntrySheet';
import MeterReadingForm from './MeterReadingForm';

/** Returns `series` as it was before the optional `entry`, or null if it had no readings. */
function getPreviousSeries(series, entry) {
    const readings = takeWhile(series?.readings ?? [], (reading) => reading.id !== entry?.id);
    return readings.length > 0 ? { ...series, readings, latestReading: readings.at(-1) } : null;
}

const MeterSheet = ({ taskId, assetId, meter, entry, onClose }) => {
    const { clock, entryService } = useServices();
    const assetName = useSelector((state) => state.assets.get(assetId)?.name);
    const series = useSelector(selectSeriesOfMeter, { assetId, taskId, meter });
    const { name, unit } = meter;
    const draftId = entry ? `meter-${entry.id}` : `meter-${taskId}-${getMeterKey(meter)}`;

    async function saveReading(text) {
        const value = parseReadingValue(text);
        if (entry) {
            await entryService.updateEntry({ entryId: entry.id, fields: { value }, draftId });
        } else {
            const fields = { assetId, name, unit, value, readAt: clock.getTime() };
            await entryService.addEntry({ type: EntryType.METER_READING, taskId, fields, draftId });
            displayToast({ message: `${name}: ${formatQuantity(value, unit)} recorded` });
        }
    }

    const renderForm = (fieldProps, saveForm) => (
        <MeterReadingForm
            name={name}
            unit={unit}
            previousSeries={getPreviousSeries(series, entry)}
            readAt={entry?.readAt ?? clock.getTime()}
            fieldProps={fieldProps}
            onSubmit={saveForm}
        />
    );
    return (
        <EntrySheet
            title={name}
            subtitle={entry ? 'Edit your reading' : assetName}
            noun="reading"
            draftId={draftId}
            draftScope={{ entryId: entry?.id, taskId }}
            initialText={entry ? formatNumberInput(entry.value) : ''}
            canDelete={Boolean(entry)}
            renderForm={renderForm}
            onSave={saveReading}
            onClose={onClose}
        />
    );
};

export default MeterSheet;
