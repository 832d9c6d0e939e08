import { useMemo, useState } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { buildTaskList, TaskListName } from '../../../domain/taskList';
import { countActiveFilters } from '../../../domain/taskListFilter';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSelector } from '../../../hooks/useSelector';
import { selectPreferences } from '../../../store/selectors/preferences';
import { selectProfile, selectToday } from '../../../store/selectors/session';
import {
    selectListSettings,
    selectOwnTaskRows,
    selectQueuedTaskRows,
} from '../../../store/selectors/taskLists';

/**
 * Returns the result of buildTaskList for `listName`, with the list's query and its stored
 * `settings` (`{ sort, filters }`). The components of a list take this object as their `list` prop.
 */
export function useTaskList(listName) {
    const { store, preferenceService } = useServices();
    const rows = useSelector(
        listName === TaskListName.QUEUE ? selectQueuedTaskRows : selectOwnTaskRows
    );
    const userId = useSelector(selectProfile).id;
    const today = useSelector(selectToday);
    const settings = useSelector(selectListSettings, listName);
    const [query, setQuery] = useState('');
    // The query is not deferred: FlashList throws if a render with new data is interrupted.
    const appliedQuery = query.trim();

    const result = useMemo(
        () => buildTaskList({ listName, rows, userId, today, query: appliedQuery, ...settings }),
        [listName, rows, userId, today, appliedQuery, settings]
    );

    const { runAction: updateSettings } = useAsyncAction(
        (changes) =>
            preferenceService.updatePreferences({
                listSettingsByName: {
                    ...selectPreferences(store.getState()).listSettingsByName,
                    [listName]: { ...settings, ...changes },
                },
            }),
        { repeatIntervalMs: 0 }
    );

    return {
        ...result,
        listName,
        today,
        query,
        appliedQuery,
        setQuery,
        settings,
        filterCount: countActiveFilters(settings.filters),
        updateSettings,
        updateFilters: (changes) =>
            updateSettings({ filters: { ...settings.filters, ...changes } }),
    };
}
