import { ScrollView, View } from 'react-native';

import { ActionButton, FooterActions, InlineBanner } from '../../../components/common';
import { cleanScannedText } from '../../../domain/barcode';
import { useShallowSelector } from '../../../hooks/useSelector';
import { useStyles } from '../../../theme';
import { truncateText } from '../../../utils/labelFormat';
import { CATALOG_DISPLAY } from './catalogDisplay';
import { describeIncompleteDownload } from './downloadText';

const MAX_DISPLAYED_CODE_LENGTH = 60;

function describeUnknownCode(scannedText, collections) {
    const nouns = collections.map((collection) => CATALOG_DISPLAY[collection].noun);
    // The ellipsis of a long code replaces the period.
    const codeText = truncateText(`${cleanScannedText(scannedText)}.`, MAX_DISPLAYED_CODE_LENGTH);
    return `No ${nouns.join(' or ')} has the code ${codeText}`;
}

function describeOtherCode(expectedCollection, otherCollection) {
    const expectedLabel = CATALOG_DISPLAY[expectedCollection].codeLabel;
    return `That is ${CATALOG_DISPLAY[otherCollection].codeLabel}. Scan ${expectedLabel}.`;
}

/** `otherCollection` is set when the code belongs to a record outside `collections`. */
const UnknownCodePanel = ({
    collections,
    scannedText,
    otherCollection,
    onScanAgain,
    onSearch,
    style,
}) => {
    const styles = useStyles(createStyles);
    const { noun, notFoundTitle } = CATALOG_DISPLAY[collections[0]];
    const downloadText = useShallowSelector(describeIncompleteDownload, collections);
    const resultText = otherCollection
        ? describeOtherCode(collections[0], otherCollection)
        : describeUnknownCode(scannedText, collections);
    const bannerProps =
        downloadText && !otherCollection
            ? {
                  tone: 'warning',
                  message: `${resultText} ${downloadText.title}. ${downloadText.message}`,
              }
            : { tone: 'danger', message: resultText };
    return (
        <View style={style}>
            <ScrollView
                style={styles.message}
                contentContainerStyle={styles.column}
                keyboardShouldPersistTaps="always"
            >
                <InlineBanner title={notFoundTitle} {...bannerProps} />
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
    message: { flexGrow: 0 },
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
