import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { FlashList } from '@shopify/flash-list';
import { xor } from 'es-toolkit';
import { View } from 'react-native';

import { AppText, CheckboxRow, SectionHeader } from '../../../components/common';
import { getUserMessage } from '../../../config/userMessages';
import { canMoveEntry, isMediaEntry } from '../../../domain/entries';
import { useShallowSelector } from '../../../hooks/useSelector';
import { useStyles } from '../../../theme';
import MediaThumbnail from '../media/MediaThumbnail';
import { describeEntry } from './changeText';

const EntryRow = ({ entry, ...rowProps }) => {
    const styles = useStyles(createStyles);
    const { icon, title, detail } = useShallowSelector(describeEntry, entry);
    return (
        <CheckboxRow icon={icon} title={title} subtitle={detail} {...rowProps}>
            {isMediaEntry(entry) ? (
                <View style={styles.media}>
                    <MediaThumbnail key={entry.id} entry={entry} style={styles.thumbnail} />
                    {canMoveEntry(entry) ? null : (
                        <AppText variant="secondary" tone="warning">
                            {getUserMessage({ code: ErrorCode.ENTRY_NOT_MOVABLE })}
                        </AppText>
                    )}
                </View>
            ) : null}
        </CheckboxRow>
    );
};

/** A checkbox for each entry, between `header` and `footer`. */
const ConflictEntryList = ({
    ref,
    entries,
    uncheckedIds,
    onUncheckedIdsChange,
    isDisabled,
    header,
    footer,
}) => {
    const styles = useStyles(createStyles);
    const isAllChecked = entries.every((entry) => !uncheckedIds.includes(entry.id));
    const toggleAll = () =>
        onUncheckedIdsChange(isAllChecked ? entries.map((entry) => entry.id) : []);

    const renderEntry = ({ item: entry, index }) => (
        <EntryRow
            entry={entry}
            isChecked={!uncheckedIds.includes(entry.id)}
            isDisabled={isDisabled}
            isFirst={index === 0}
            isLast={index === entries.length - 1}
            onChange={() => onUncheckedIdsChange(xor(uncheckedIds, [entry.id]))}
        />
    );
    const listHeader = (
        <View style={styles.header}>
            {header}
            <SectionHeader
                title="Your changes"
                actionLabel={isAllChecked ? 'Select none' : 'Select all'}
                onAction={entries.length > 1 && !isDisabled ? toggleAll : undefined}
            />
        </View>
    );
    return (
        <FlashList
            ref={ref}
            data={entries}
            keyExtractor={(entry) => entry.id}
            renderItem={renderEntry}
            ListHeaderComponent={listHeader}
            ListFooterComponent={<View style={styles.footer}>{footer}</View>}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
        />
    );
};

const createStyles = ({ spacing }) => ({
    content: { padding: spacing.lg },
    header: { gap: spacing.sm },
    media: { gap: spacing.xs },
    thumbnail: { width: 72, height: 54 },
    footer: { paddingTop: spacing.sm },
});

export default ConflictEntryList;
