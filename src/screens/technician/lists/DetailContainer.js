import { ScreenContainer } from '../../../components/common';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import DetailHeader from './DetailHeader';

/**
 * The ScreenContainer of a view that is a screen or a detail pane. With `isEmbedded` it is inside a
 * tab, and has no header while its list is beside it.
 */
const DetailContainer = ({ title, isEmbedded = false, onClose, ...containerProps }) => {
    const isBesideList = useIsWideLayout() && isEmbedded;
    return (
        <ScreenContainer
            header={isBesideList ? null : <DetailHeader title={title} onClose={onClose} />}
            {...containerProps}
        />
    );
};

export default DetailContainer;
