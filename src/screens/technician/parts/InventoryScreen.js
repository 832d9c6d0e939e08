// The site's parts, browsed without a task.
import { Collection } from '@shiftwrench/functions/shared/constants';
import { useCallback } from 'react';

import { LIST_EDGES, ScreenContainer, ScreenHeader } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { useCatalogIndex } from '../../../hooks/useCatalogSearch';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useStyles } from '../../../theme';
import TwoPaneLayout from '../lists/TwoPaneLayout';
import { useDetailPane } from '../lists/useDetailPane';
import PartSearch from './PartSearch';
import PartView from './PartView';

const EMPTY_DETAIL_PROPS = {
    icon: 'nut',
    title: 'No part selected',
    message: 'Choose a part to see its stock and bin.',
};

const InventoryScreen = () => {
    const closeScreen = useCloseScreen();
    const styles = useStyles(createStyles);
    const { detailParams, openDetail, closeDetail } = useDetailPane();
    const isEmpty = useCatalogIndex(Collection.PARTS)?.records.length === 0;
    const partId = detailParams?.partId;
    const openPart = useCallback(
        (part) => openDetail(RouteName.PART, { partId: part.id }),
        [openDetail]
    );
    return (
        <TwoPaneLayout
            detail={partId ? <PartView key={partId} partId={partId} onClose={closeDetail} /> : null}
            emptyDetailProps={isEmpty ? null : EMPTY_DETAIL_PROPS}
            onCloseDetail={closeDetail}
        >
            <ScreenContainer
                header={<ScreenHeader title="Parts" onBack={closeScreen} />}
                edges={LIST_EDGES}
                isScrollable={false}
                contentStyle={styles.content}
            >
                <PartSearch selectedId={partId} onSelect={openPart} />
            </ScreenContainer>
        </TwoPaneLayout>
    );
};

const createStyles = ({ spacing }) => ({
    content: { paddingTop: spacing.lg },
});

export default InventoryScreen;
