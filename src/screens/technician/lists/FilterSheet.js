import { useState } from 'react';

import {
    ActionButton,
    BottomSheet,
    ChipGroup,
    ListRow,
    ListSection,
    TextLink,
} from '../../../components/common';
import { DateField, FormField, PickerField } from '../../../components/form';
import { PRIORITY_OPTIONS } from '../../../config/labels';
import { DuePreset } from '../../../domain/taskListFilter';
import { DEFAULT_LIST_SETTINGS } from '../../../store/selectors/taskLists';
import { useStyles } from '../../../theme';
import { formatCount } from '../../../utils/numberFormat';
import AssetPickerSheet from '../asset/AssetPickerSheet';
import WorkOrderPickerSheet from '../workOrder/WorkOrderPickerSheet';
import { getDueOptions, getSortOptions, getStatusOptions } from './listOptions';
import { useRecordFilterLabels } from './useRecordFilterLabels';

const ChipField = (chipGroupProps) => (
    <FormField label={chipGroupProps.label}>
        <ChipGroup {...chipGroupProps} />
    </FormField>
);

/** Each change applies to the list, and is stored, at once. */
const FilterSheet = ({ list, onClose }) => {
    const styles = useStyles(createStyles);
    const { listName, matchCount, updateFilters, updateSettings } = list;
    const { filters, sort } = list.settings;
    const { assetLabel, workOrderLabel } = useRecordFilterLabels(filters);
    // 'assetId' or 'workOrderId' while the picker for that filter is open.
    const [pickerField, setPickerField] = useState(null);

    const pickerProps = {
        hasAnyOption: true,
        onClose: () => setPickerField(null),
        onSelect(record) {
            updateFilters({ [pickerField]: record?.id ?? null });
            setPickerField(null);
        },
    };

    return (
        <>
            <BottomSheet
                title="Filter and sort"
                onClose={onClose}
                headerAction={
                    <TextLink
                        label="Reset"
                        variant="button"
                        isTrailing
                        onPress={() => updateSettings(DEFAULT_LIST_SETTINGS)}
                    />
                }
                footer={
                    <ActionButton
                        label={`Show ${formatCount(matchCount, 'task')}`}
                        onPress={onClose}
                    />
                }
            >
                <PickerField
                    label="Sort by"
                    options={getSortOptions(listName)}
                    value={sort}
                    onChange={(nextSort) => updateSettings({ sort: nextSort })}
                />
                <ChipField
                    isMultiple
                    label="Status"
                    options={getStatusOptions(listName)}
                    value={filters.statuses}
                    onChange={(statuses) => updateFilters({ statuses })}
                />
                <ChipField
                    isMultiple
                    label="Priority"
                    options={PRIORITY_OPTIONS}
                    value={filters.priorities}
                    onChange={(priorities) => updateFilters({ priorities })}
                />
                <ChipField
                    label="Due"
                    options={getDueOptions(listName)}
                    value={filters.duePreset}
                    onChange={(duePreset) =>
                        updateFilters({ duePreset, dueFrom: null, dueTo: null })
                    }
                />
                {filters.duePreset === DuePreset.CUSTOM ? (
                    <>
                        <DateField
                            label="Due from"
                            placeholder="Any date"
                            value={filters.dueFrom}
                            maximumDate={filters.dueTo}
                            onChange={(dueFrom) => updateFilters({ dueFrom })}
                        />
                        <DateField
                            label="Due by"
                            placeholder="Any date"
                            value={filters.dueTo}
                            minimumDate={filters.dueFrom}
                            onChange={(dueTo) => updateFilters({ dueTo })}
                        />
                    </>
                ) : null}
                <ListSection style={styles.recordFilters}>
                    <ListRow
                        title="Asset"
                        value={assetLabel ?? 'Any'}
                        onPress={() => setPickerField('assetId')}
                    />
                    <ListRow
                        title="Work order"
                        value={workOrderLabel ?? 'Any'}
                        onPress={() => setPickerField('workOrderId')}
                    />
                </ListSection>
            </BottomSheet>
            {pickerField === 'assetId' ? <AssetPickerSheet {...pickerProps} /> : null}
            {pickerField === 'workOrderId' ? <WorkOrderPickerSheet {...pickerProps} /> : null}
        </>
    );
};

const createStyles = ({ spacing }) => ({
    recordFilters: { marginTop: spacing.sm },
});

export default FilterSheet;
