import { InlineBanner } from '../../../components/common';
import { useSelector } from '../../../hooks/useSelector';
import { selectAttentionCount } from '../../../store/selectors/sync';
import { describeAttentionCount } from './syncText';
import { useAttentionNavigation } from './useAttentionNavigation';

const AttentionBanner = () => {
    const attentionCount = useSelector(selectAttentionCount);
    const openAttentionItems = useAttentionNavigation();
    if (attentionCount === 0) {
        return null;
    }
    return (
        <InlineBanner
            tone="danger"
            title={describeAttentionCount(attentionCount)}
            message="Your work is kept until you decide."
            actionLabel="Review"
            onAction={openAttentionItems}
        />
    );
};

export default AttentionBanner;
