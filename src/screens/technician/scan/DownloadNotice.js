import { InlineBanner } from '../../../components/common';
import { useShallowSelector } from '../../../hooks/useSelector';
import { describeIncompleteDownload } from './downloadText';

/** Names the first of `collections` that is not completely on the device, if there is one. */
const DownloadNotice = ({ collections }) => {
    const downloadText = useShallowSelector(describeIncompleteDownload, collections);
    return downloadText && <InlineBanner icon="cloud-download-outline" {...downloadText} />;
};

export default DownloadNotice;
