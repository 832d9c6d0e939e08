// The user's wording for photos and signatures.
import { EntryType } from '@shiftwrench/functions/shared/constants';
import { MAX_PHOTO_COUNT } from '@shiftwrench/functions/shared/limits';

import { SendState } from '../../../store/selectors/media';
import { formatCountOfTotal } from '../../../utils/labelFormat';

export const SEND_STATE_DISPLAY = Object.freeze({
    [SendState.WAITING]: {
        label: 'Waiting to send',
        tone: 'neutral',
        icon: 'cloud-upload-outline',
    },
    [SendState.RETRYING]: { label: 'Waiting to retry', tone: 'warning', icon: 'refresh' },
    [SendState.REFUSED]: {
        label: 'Could not be sent',
        tone: 'danger',
        icon: 'alert-circle-outline',
    },
    [SendState.ON_OTHER_DEVICE]: { label: 'On another device', tone: 'neutral', icon: 'cellphone' },
    [SendState.SENT]: { label: 'Sent', tone: 'success', icon: 'check' },
});

export function isSignature(entry) {
    return entry.type === EntryType.SIGNATURE;
}

export function formatPhotosTitle(photoCount) {
    return photoCount > 0
        ? `Photos · ${formatCountOfTotal(photoCount, MAX_PHOTO_COUNT)}`
        : 'Photos';
}

export function getEditLabel(entry) {
    if (isSignature(entry)) {
        return 'Change name';
    }
    return entry.caption ? 'Edit caption' : 'Add caption';
}
