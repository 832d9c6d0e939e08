// The user's wording for each reason that a task can be lost.
import { ErrorCode } from '@shiftwrench/functions/shared/errors';

const ALL_CHOICES = 'Send your work anyway under your name, or re-apply it to another task.';

export const CONFLICT_DISPLAY = Object.freeze({
    [ErrorCode.TASK_ALREADY_TAKEN]: {
        label: 'Task already taken',
        pluralLabel: 'Tasks already taken',
        icon: 'account-arrow-right-outline',
        advice: `Someone else took it first. ${ALL_CHOICES}`,
    },
    [ErrorCode.TASK_REASSIGNED]: {
        label: 'Task was reassigned',
        pluralLabel: 'Tasks were reassigned',
        icon: 'account-arrow-right-outline',
        advice: ALL_CHOICES,
    },
    [ErrorCode.TASK_ALREADY_UPLOADED]: {
        label: 'Task was uploaded from another device',
        pluralLabel: 'Tasks were uploaded from another device',
        icon: 'cloud-check-outline',
        advice: `These changes were not part of that upload. ${ALL_CHOICES}`,
    },
    [ErrorCode.TASK_DELETED]: {
        label: 'Task was deleted',
        pluralLabel: 'Tasks were deleted',
        icon: 'delete-outline',
        advice: 'Your work is kept. Choose what to re-apply to another task.',
    },
    [ErrorCode.TASK_ON_OTHER_SITE]: {
        label: 'Task is at your previous site',
        pluralLabel: 'Tasks are at your previous site',
        icon: 'map-marker-off-outline',
        advice: 'Your work is kept, but cannot be sent from your new site. Ask your administrator to move you back, then sign in and upload it.',
    },
    [ErrorCode.WORK_ORDER_CLOSED]: {
        label: 'Work order was closed',
        pluralLabel: 'Tasks were closed with their work order',
        icon: 'lock-outline',
        advice: 'Your work is kept. Re-apply it to another task, or ask to have the work order reopened.',
    },
});
