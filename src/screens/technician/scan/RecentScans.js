import { Collection } from '@shiftwrench/functions/shared/constants';
import { ScrollView, useWindowDimensions } from 'react-native';

import { EmptyView, ListRow, ListSection } from '../../../components/common';
import { useSelector, useShallowSelector } from '../../../hooks/useSelector';
import {
    selectCatalogRecord,
    selectRecentScans,
    selectUnfinishedAssetTasks,
} from '../../../store/selectors/catalog';
import { useStyles } from '../../../theme';
import { joinDetails } from '../../../utils/labelFormat';
import { formatCount } from '../../../utils/numberFormat';
import { describeBin, describeStock } from '../parts/partText';
import { CATALOG_DISPLAY } from './catalogDisplay';
import { useIsLandscape } from './useIsLandscape';

/** Under the camera, the list has one row for each multiple of this window height. */
const WINDOW_HEIGHT_PER_ROW = 360;

const RecentRow = ({ collection, id, onSelect }) => {
    const record = useSelector(selectCatalogRecord, collection, id);
    const taskCount = useSelector((state) => selectUnfinishedAssetTasks(state, id).length);
    const texts =
        collection === Collection.ASSETS
            ? {
                  title: record.name,
                  subtitle: taskCount > 0 ? formatCount(taskCount, 'open task') : 'No open tasks',
              }
            : {
                  title: record.partNumber,
                  subtitle: joinDetails([describeStock(record), describeBin(record)]),
              };
    return (
        <ListRow
            {...texts}
            titleLineCount={2}
            icon={CATALOG_DISPLAY[collection].icon}
            onPress={() => onSelect(record, collection)}
        />
    );
};

const RecentScans = ({ onSelect, onBrowseParts }) => {
    const styles = useStyles(createStyles);
    const { height } = useWindowDimensions();
    const recentScans = useShallowSelector(selectRecentScans);
    const isLandscape = useIsLandscape();
    const hasScans = recentScans.length > 0;
    const rowCount = isLandscape ? recentScans.length : Math.floor(height / WINDOW_HEIGHT_PER_ROW);
    return (
        <ScrollView
            contentContainerStyle={[styles.content, !isLandscape && styles.underCamera]}
            keyboardShouldPersistTaps="always"
        >
            {hasScans ? (
                <ListSection title="Recent" actionLabel="Browse parts" onAction={onBrowseParts}>
                    {recentScans.slice(0, rowCount).map(({ collection, id }) => (
                        <RecentRow
                            key={`${collection}/${id}`}
                            collection={collection}
                            id={id}
                            onSelect={onSelect}
                        />
                    ))}
                </ListSection>
            ) : (
                <ListSection>
                    <ListRow
                        icon={CATALOG_DISPLAY[Collection.PARTS].icon}
                        title="Browse parts"
                        subtitle="See what is on hand, and where"
                        onPress={onBrowseParts}
                    />
                </ListSection>
            )}
            {isLandscape && !hasScans ? (
                <EmptyView
                    icon="history"
                    title="No recent scans"
                    message="The assets and parts you open appear here."
                />
            ) : null}
        </ScrollView>
    );
};

const createStyles = ({ sizes, spacing }) => ({
    content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
    underCamera: {
        alignSelf: 'center',
        width: '100%',
        maxWidth: sizes.maxContentWidth,
        paddingTop: spacing.md,
    },
});

export default RecentScans;
