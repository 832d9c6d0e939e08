import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { AppText, EmptyView, LoadingView, SectionHeader } from '../../../components/common';
import { DEFAULT_RESULT_LIMIT } from '../../../domain/partSearch';
import { useCatalogSearch } from '../../../hooks/useCatalogSearch';
import { useStyles, useTheme } from '../../../theme';
import { useReportRowCounts } from '../lists/TwoPaneContext';
import { CATALOG_DISPLAY } from './catalogDisplay';
import CatalogRow from './CatalogRow';
import DownloadNotice from './DownloadNotice';
import NoMatchesView from './NoMatchesView';

/** Each query has its own ranking, so FlashList must not follow a row that moved. */
const SCROLL_ANCHORING = { disabled: true };

function getRecordId(record) {
    return record.id;
}

/**
 * The records of `collection` that match `query`, or all of them for a blank one. `children` stand
 * above them. When they list the matches of other `searchedCollections`, `otherMatchCount` counts
 * those. `selectedId` is the record that is open beside the list. `bottomInset` is the safe area
 * that the list scrolls through.
 */
const CatalogList = ({
    collection,
    query,
    selectedId,
    title,
    hasIcons,
    searchedCollections = [collection],
    otherMatchCount = 0,
    bottomInset = 0,
    onSelect,
    children,
}) => {
    const { spacing } = useTheme();
    const styles = useStyles(createStyles);
    const listRef = useRef(null);
    // Not deferred: FlashList crashes if a render with new data is interrupted.
    const trimmedQuery = query.trim();
    const { records, isIndexReady } = useCatalogSearch(collection, trimmedQuery);
    const { noun, icon } = CATALOG_DISPLAY[collection];
    const recordCount = records.length;
    const isTruncated = trimmedQuery !== '' && recordCount >= DEFAULT_RESULT_LIMIT;

    useReportRowCounts({ matchCount: recordCount + otherMatchCount });
    useEffect(() => {
        listRef.current.scrollToTop({ animated: false });
    }, [trimmedQuery]);

    const renderRecord = useCallback(
        ({ item, index }) => (
            <CatalogRow
                collection={collection}
                record={item}
                hasIcon={hasIcons}
                isSelected={item.id === selectedId}
                isFirst={index === 0}
                isLast={index === recordCount - 1}
                onSelect={onSelect}
            />
        ),
        [collection, hasIcons, onSelect, recordCount, selectedId]
    );

    function renderEmptyState() {
        if (!isIndexReady) {
            return <LoadingView message={`Loading the ${noun}s…`} />;
        }
        if (trimmedQuery !== '') {
            return otherMatchCount > 0 ? null : <NoMatchesView collections={searchedCollections} />;
        }
        return (
            <EmptyView
                icon={icon}
                title={`No ${noun}s yet`}
                message={`Your site's ${noun}s appear here once they are downloaded from the maintenance system.`}
            />
        );
    }

    const header = (
        <View style={styles.header}>
            {isIndexReady ? <DownloadNotice collections={[collection]} /> : null}
            {children}
            {title && recordCount > 0 ? <SectionHeader title={title} /> : <View />}
        </View>
    );
    const footer = (
        <AppText variant="secondary" isCentered style={styles.footer}>
            These are the best matches. Type more to narrow them down.
        </AppText>
    );
    return (
        <FlashList
            ref={listRef}
            data={records}
            keyExtractor={getRecordId}
            renderItem={renderRecord}
            ListHeaderComponent={header}
            ListEmptyComponent={renderEmptyState()}
            ListFooterComponent={isTruncated ? footer : null}
            maintainVisibleContentPosition={SCROLL_ANCHORING}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + bottomInset }]}
        />
    );
};

const createStyles = ({ spacing }) => ({
    content: { flexGrow: 1, paddingHorizontal: spacing.lg },
    header: { gap: spacing.sm },
    footer: { paddingTop: spacing.md },
});

export default CatalogList;
