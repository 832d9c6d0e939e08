// The site's parts, browsed without a task.
import { useCallback } from 'react';

import { ScreenContainer, ScreenHeader } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { useStyles } from '../../../theme';
import PartSearch from './PartSearch';

const InventoryScreen = ({ navigation }) => {
    const styles = useStyles(createStyles);
    const openPart = useCallback(
        (part) => navigation.navigate(RouteName.PART, { partId: part.id }),
        [navigation]
    );
    return (
        <ScreenContainer
            header={<ScreenHeader title="Parts" onBack={navigation.goBack} />}
            isScrollable={false}
            contentStyle={styles.content}
        >
            <PartSearch onSelect={openPart} />
        </ScreenContainer>
    );
};

const createStyles = ({ spacing }) => ({
    content: { paddingTop: spacing.md },
});

export default InventoryScreen;
