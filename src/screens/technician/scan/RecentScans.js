import { Collection } from '@shiftwrench/functions/shared/constants';
import { ScrollView, useWindowDimensions } from 'react-native';

import { ListRow, ListSection } from '../../../components/common';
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
    const { width, height } = useWindowDimensions();
    const recentScans = useShallowSelector(selectRecentScans);
    const isLandscape = width > height;
    const rowCount = isLandscape ? recentScans.length : Math.floor(height / WINDOW_HEIGHT_PER_ROW);
    return (
        <ScrollView
            contentContainerStyle={[styles.content, !isLandscape && styles.underCamera]}
            keyboardShouldPersistTaps="always"
        >
            {recentScans.length > 0 ? (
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
        </ScrollView>
    );
};

const createStyles = ({ spacing }) => ({
    content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
    underCamera: { paddingTop: spacing.md },
});

export default RecentScans;
