import { ScrollView, View } from 'react-native';

import { ActionButton, FooterActions, InlineBanner } from '../../../components/common';
import { cleanScannedText } from '../../../domain/barcode';
import { useStyles } from '../../../theme';
import { truncateText } from '../../../utils/labelFormat';
import { CATALOG_DISPLAY, describeCollections } from './catalogDisplay';
import DownloadNotice from './DownloadNotice';

const MAX_DISPLAYED_CODE_LENGTH = 60;

function formatCode(scannedText) {
    return truncateText(cleanScannedText(scannedText), MAX_DISPLAYED_CODE_LENGTH);
}

const UnknownCodePanel = ({ collections, scannedText, onScanAgain, onSearch, style }) => {
    const styles = useStyles(createStyles);
    const { noun, notFoundTitle } = CATALOG_DISPLAY[collections[0]];
    return (
        <View style={style}>
            <ScrollView contentContainerStyle={styles.column} keyboardShouldPersistTaps="always">
                <InlineBanner
                    tone="danger"
                    title={notFoundTitle}
                    message={`No ${describeCollections(collections)} has the code ${formatCode(scannedText)}.`}
                />
                <DownloadNotice collections={collections} />
            </ScrollView>
            <View style={[styles.column, styles.actions]}>
                <FooterActions>
                    <ActionButton label="Scan again" variant="secondary" onPress={onScanAgain} />
                    <ActionButton
                        label={collections.length === 1 ? `Search ${noun}s` : 'Search'}
                        icon="magnify"
                        onPress={onSearch}
                    />
                </FooterActions>
            </View>
        </View>
    );
};

const createStyles = ({ sizes, spacing }) => ({
    actions: { paddingVertical: spacing.md },
    column: {
        alignSelf: 'center',
        gap: spacing.sm,
        width: '100%',
        maxWidth: sizes.maxContentWidth,
        paddingHorizontal: spacing.lg,
    },
});

export default UnknownCodePanel;
