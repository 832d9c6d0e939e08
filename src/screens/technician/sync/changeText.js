// The user's wording for entries and outbox items. A description is `{ icon, title, detail }`.
import { Collection, EntryType } from '@shiftwrench/functions/shared/constants';

import { ENTRY_ICONS, HOLD_REASON_LABELS, STATUS_DISPLAY } from '../../../config/labels';
import { isAnswerCleared } from '../../../domain/checklist';
import {
    isAssignmentItem,
    isClaimItem,
    isMediaItem,
    isReleaseItem,
    Operation,
} from '../../../domain/outbox';
import { selectColleagueName, selectTaskCaption } from '../../../store/selectors/displayNames';
import { formatTimeRange, formatTimestamp, formatWeekdayDate } from '../../../utils/dateFormat';
import { formatMinutesInWords } from '../../../utils/durationFormat';
import { truncateText } from '../../../utils/labelFormat';
import { formatQuantity } from '../../../utils/numberFormat';
import { formatAnswer } from '../inspection/checklistText';

const MAX_REPORT_CAPTION_LENGTH = 80;
const UNREADABLE_ENTRY_DESCRIPTION = {
    icon: 'file-question-outline',
    title: 'Change to your work',
};

function describeTime({ minutes, workDate, start, end }, { today }) {
    const dateText = formatWeekdayDate(workDate, today);
    const detail = start === null ? dateText : `${dateText}, ${formatTimeRange(start, end)}`;
    return { title: formatMinutesInWords(minutes), detail };
}

function describePhoto({ caption, takenAt }, { today }) {
    return { title: 'Photo', detail: caption || `Taken ${formatTimestamp(takenAt, today)}` };
}

function describeAnswer(answer) {
    const detail = isAnswerCleared(answer) ? 'Answer cleared' : formatAnswer(answer);
    return { title: answer.stepLabel, detail };
}

const DESCRIBER_BY_ENTRY_TYPE = {
    [EntryType.TIME_ENTRY]: describeTime,
    [EntryType.PART_USAGE]: ({ partId, partNumber, quantity, unit }, { parts }) => ({
        title: `${partNumber}, ${formatQuantity(quantity, unit)}`,
        detail: parts.get(partId)?.description,
    }),
    [EntryType.PHOTO]: describePhoto,
    [EntryType.REPORT_PHOTO]: describePhoto,
    [EntryType.COMMENT]: ({ text }) => ({ title: 'Comment', detail: text }),
    [EntryType.SIGNATURE]: ({ signerName }) => ({ title: 'Signature', detail: signerName }),
    [EntryType.CHECKLIST_ANSWER]: describeAnswer,
    [EntryType.METER_READING]: ({ name, value, unit }) => ({
        title: `${name}, ${formatQuantity(value, unit)}`,
        detail: 'Meter reading',
    }),
};

export function describeEntry(state, entry) {
    return { icon: ENTRY_ICONS[entry.type], ...DESCRIBER_BY_ENTRY_TYPE[entry.type](entry, state) };
}

function getEntryChangePrefix({ op, payload }, entry) {
    if (entry.isDeleted || op === Operation.DELETE) {
        return 'Deleted: ';
    }
    // To the user, storing the remoteKey is the last step of sending the image.
    if (op === Operation.CREATE || 'remoteKey' in payload) {
        return '';
    }
    return 'taskId' in payload ? 'Re-applied: ' : 'Edited: ';
}

function describeEntryChange(state, item) {
    const entry = state.taskEntries.get(item.entityId);
    if (entry === undefined) {
        return UNREADABLE_ENTRY_DESCRIPTION;
    }
    // The store does not apply a refused edit to its entry.
    const description = describeEntry(
        state,
        item.isRefused ? { ...entry, ...item.payload } : entry
    );
    return { ...description, title: getEntryChangePrefix(item, entry) + description.title };
}

function describeTaskChange(state, item) {
    const { assigneeId, status, holdReason, pinned } = item.payload;
    const detail = HOLD_REASON_LABELS[holdReason];
    if (item.op === Operation.CREATE) {
        return { icon: 'clipboard-plus-outline', title: 'New task' };
    }
    if (isReleaseItem(item) || assigneeId === null) {
        return { icon: 'tray-arrow-down', title: 'Returned to the queue', detail };
    }
    if (isClaimItem(item) || isAssignmentItem(item)) {
        const name = selectColleagueName(state, assigneeId) ?? 'you';
        return { icon: 'account-arrow-left-outline', title: `Assigned to ${name}` };
    }
    if (status !== undefined) {
        return {
            icon: 'progress-wrench',
            title: `Status: ${STATUS_DISPLAY[status].label}`,
            detail,
        };
    }
    if (pinned !== undefined) {
        return { icon: 'pin-outline', title: pinned ? 'Pinned' : 'Unpinned' };
    }
    return { icon: 'swap-vertical', title: 'Moved in your pinned tasks' };
}

function describeReportChange(state, { op, entityId }) {
    const description = state.problemReports.get(entityId)?.description ?? '';
    return {
        icon: 'alert-outline',
        title: op === Operation.CREATE ? 'Reported a problem' : 'Dismissed a problem',
        caption: truncateText(description, MAX_REPORT_CAPTION_LENGTH),
    };
}

const DESCRIBER_BY_COLLECTION = {
    [Collection.TASKS]: describeTaskChange,
    [Collection.TASK_ENTRIES]: describeEntryChange,
    [Collection.PROBLEM_REPORTS]: describeReportChange,
};

/** The description also has `caption`, which names what the change belongs to. */
export function describeOutboxItem(state, item) {
    const caption = item.taskId === null ? 'Problem report' : selectTaskCaption(state, item.taskId);
    return { caption, ...DESCRIBER_BY_COLLECTION[item.entity](state, item) };
}

/** What the user loses by discarding the refused `item`. */
export function describeDiscardEffect(item) {
    if (item.op !== Operation.CREATE) {
        return 'The change will not be sent. Everything stays as it was before it.';
    }
    if (isMediaItem(item)) {
        return 'The image will be deleted. This cannot be undone.';
    }
    return item.entity === Collection.TASKS
        ? 'The task will not be created. Work you recorded on it is kept for you to re-apply.'
        : 'It exists only on this device and will be deleted. This cannot be undone.';
}
