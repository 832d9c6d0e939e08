import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { ActionButton, AppText, Badge, IconButton } from '../../../components/common';
import { useSelector } from '../../../hooks/useSelector';
import { selectColleagueName } from '../../../store/selectors/displayNames';
import { selectSendError, selectSendState } from '../../../store/selectors/media';
import { useStyles } from '../../../theme';
import { useEntryByline } from '../entries/useEntryByline';
import { selectByline } from '../reports/reportText';
import { getEditLabel, isSignature, SEND_STATE_DISPLAY } from './mediaDisplay';
import MediaTextSheet from './MediaTextSheet';
import SendFailureRow from './SendFailureRow';

/** The viewer's text, author, send state and paging. A button without a callback is disabled. */
const MediaDetails = ({ entry, canEdit, isBeside, onPrevious, onNext }) => {
    const styles = useStyles(createStyles);
    const photoByline = useEntryByline(entry);
    const collectorByline = useSelector(selectByline, entry.authorId, entry.createdAt);
    const sendState = useSelector(selectSendState, entry);
    const sendError = useSelector(selectSendError, entry);
    const isOwnEntry = useSelector(selectColleagueName, entry.authorId) === null;
    const [isEditing, setIsEditing] = useState(false);
    const text = isSignature(entry) ? entry.signerName : entry.caption;
    const byline = isSignature(entry) ? `Collected ${collectorByline}` : photoByline;

    const renderPagingButton = (label, icon, onPress) =>
        onPrevious || onNext ? (
            <IconButton
                icon={icon}
                label={label}
                variant="tonal"
                isDisabled={!onPress}
                onPress={onPress}
            />
        ) : null;

    return (
        <View style={[styles.panel, isBeside ? styles.sidePanel : styles.bottomPanel]}>
            <ScrollView
                alwaysBounceVertical={false}
                style={styles.textArea}
                contentContainerStyle={styles.text}
            >
                <AppText variant="bodyStrong" tone={text ? 'primary' : 'tertiary'}>
                    {text || 'No caption'}
                </AppText>
                <View style={styles.byline}>
                    <AppText variant="secondary">{byline}</AppText>
                    {isOwnEntry && !sendError ? <Badge {...SEND_STATE_DISPLAY[sendState]} /> : null}
                </View>
            </ScrollView>
            {sendError ? <SendFailureRow sendState={sendState} error={sendError} /> : null}
            <View style={styles.actions}>
                {renderPagingButton('Previous', 'chevron-left', onPrevious)}
                <View style={styles.mainAction}>
                    {canEdit ? (
                        <ActionButton
                            label={getEditLabel(entry)}
                            variant="secondary"
                            onPress={() => setIsEditing(true)}
                        />
                    ) : null}
                </View>
                {renderPagingButton('Next', 'chevron-right', onNext)}
            </View>
            {isEditing ? (
                <MediaTextSheet key={entry.id} entry={entry} onClose={() => setIsEditing(false)} />
            ) : null}
        </View>
    );
};

const createStyles = ({ colors, sizes, spacing }) => ({
    panel: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    bottomPanel: {
        alignSelf: 'center',
        width: '100%',
        maxWidth: sizes.maxContentWidth,
        maxHeight: '55%',
    },
    sidePanel: { width: 300, borderLeftWidth: 1, borderLeftColor: colors.border },
    textArea: { flexGrow: 0 },
    text: { gap: spacing.xs },
    byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
    actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: 'auto' },
    mainAction: { flex: 1 },
});

export default MediaDetails;
