import { formatMinutes } from '../../../utils/durationFormat';
import { formatCount } from '../../../utils/numberFormat';

/** "1h 40m, 1 part, 2 photos" */
export function describeReceipt({ laborMinutes, partCount, photoCount }) {
    return [
        laborMinutes > 0 ? formatMinutes(laborMinutes) : 'no time',
        partCount > 0 && formatCount(partCount, 'part'),
        photoCount > 0 && formatCount(photoCount, 'photo'),
    ]
        .filter(Boolean)
        .join(', ');
}
