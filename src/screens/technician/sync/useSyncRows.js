import { compact } from 'es-toolkit';
import { useMemo } from 'react';

import { useSelector, useShallowSelector } from '../../../hooks/useSelector';
import {
    selectConflictTaskIds,
    selectDeferredQuestions,
    selectRefusedItems,
    selectUnresolvedUploads,
    selectWaitingItems,
} from '../../../store/selectors/sync';
import { selectDownloadingCollection } from '../../../store/selectors/syncStatus';
import { formatNumber } from '../../../utils/numberFormat';

export const RowType = Object.freeze({
    HEADER: 'header',
    CONFLICT: 'conflict',
    QUESTION: 'question',
    REFUSED_ITEM: 'refusedItem',
    UPLOAD: 'upload',
    DOWNLOAD: 'download',
    WAITING_ITEM: 'waitingItem',
});

/** Each of `values` is a record or a string. */
function buildRows(type, values) {
    return values.map((value) => ({ type, key: `${type}/${value.id ?? value}`, value }));
}

function buildSection(title, rows) {
    if (rows.length === 0) {
        return [];
    }
    return [
        ...buildRows(RowType.HEADER, [title]),
        ...rows.map((row, index) => ({
            ...row,
            isFirst: index === 0,
            isLast: index === rows.length - 1,
        })),
    ];
}

/** Returns the sections of Sync status as one list of `{ type, key, value, isFirst, isLast }`. */
export function useSyncRows() {
    const conflictTaskIds = useShallowSelector(selectConflictTaskIds);
    const questions = useSelector(selectDeferredQuestions);
    const refusedItems = useSelector(selectRefusedItems);
    const uploads = useSelector(selectUnresolvedUploads);
    const collection = useSelector(selectDownloadingCollection);
    const waitingItems = useSelector(selectWaitingItems);
    return useMemo(
        () => [
            ...buildSection('Needs your attention', [
                ...buildRows(RowType.CONFLICT, conflictTaskIds),
                ...buildRows(RowType.QUESTION, questions),
                ...buildRows(RowType.REFUSED_ITEM, refusedItems),
            ]),
            ...buildSection('Uploads waiting for an answer', buildRows(RowType.UPLOAD, uploads)),
            ...buildSection(
                'Downloading for offline use',
                buildRows(RowType.DOWNLOAD, compact([collection]))
            ),
            ...buildSection(
                `Waiting to send · ${formatNumber(waitingItems.length)}`,
                buildRows(RowType.WAITING_ITEM, waitingItems)
            ),
        ],
        [collection, conflictTaskIds, questions, refusedItems, uploads, waitingItems]
    );
}
