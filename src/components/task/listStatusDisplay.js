import { STATUS_DISPLAY } from '../../config/labels';
import { HANDED_OVER_STATUS } from '../../domain/listStatus';

/** The label and tone of each result of `getListStatus`. */
export const LIST_STATUS_DISPLAY = Object.freeze({
    ...STATUS_DISPLAY,
    [HANDED_OVER_STATUS]: { label: 'Handed over', tone: 'warning' },
});
