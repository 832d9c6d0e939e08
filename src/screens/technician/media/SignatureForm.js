import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { MAX_NAME_LENGTH } from '@shiftwrench/functions/shared/limits';
import { clamp } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import {
    ActionButton,
    displayToast,
    InlineBanner,
    ScreenContainer,
} from '../../../components/common';
import { TextField } from '../../../components/form';
import DiscardDialog from '../../../components/form/DiscardDialog';
import { getUserMessage } from '../../../config/userMessages';
import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useScreenDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useStyles } from '../../../theme';
import SignatureField from './SignatureField';
import SignedWorkSummary from './SignedWorkSummary';
import { useSignatureDraft } from './useSignatureDraft';

const MIN_PAD_HEIGHT = 136;
const MAX_PAD_HEIGHT = 340;
const MIN_PAD_ASPECT_RATIO = 1.4;
/** The height of everything above and below the pad. */
const RESERVED_HEIGHT = { stacked: 380, stackedWithBanner: 450, columns: 220 };
/** In a landscape window under this height, the pad is beside the other fields. */
const MIN_STACKED_HEIGHT = 700;

function getPadHeight({ width, height, hasColumns, hasBanner }) {
    const stackedHeight = hasBanner ? RESERVED_HEIGHT.stackedWithBanner : RESERVED_HEIGHT.stacked;
    const reservedHeight = hasColumns ? RESERVED_HEIGHT.columns : stackedHeight;
    const maxHeight = Math.min(MAX_PAD_HEIGHT, width / MIN_PAD_ASPECT_RATIO);
    return clamp(height - reservedHeight, MIN_PAD_HEIGHT, maxHeight);
}

/** Returns the error's message under the key of the element that displays it. */
function getErrorMessages(error) {
    if (error === null) {
        return {};
    }
    const message = getUserMessage(error);
    if (error.code === ErrorCode.SIGNATURE_EMPTY) {
        return { pad: message };
    }
    return error.details?.field === 'signerName' ? { signerName: message } : { form: message };
}

const SignatureForm = ({ taskId, header }) => {
    const { mediaService } = useServices();
    const styles = useStyles(createStyles);
    const { width, height } = useWindowDimensions();
    const canvasRef = useRef(null);
    const scrollRef = useRef(null);
    const [isDrawing, setIsDrawing] = useState(false);
    const draft = useSignatureDraft(taskId);
    const { draftId, signerName, wasDrawingStale } = draft;
    const { dialogProps, closeSavedForm } = useScreenDiscardGuard(draft);

    const { runAction, error, clearError } = useAsyncAction(
        async () => {
            const pngBase64 = await canvasRef.current.readSignature();
            await mediaService.addSignature({ taskId, signerName, pngBase64, draftId });
            displayToast({ message: 'Signature saved' });
            closeSavedForm();
        },
        { isErrorInline: true }
    );

    // In a short window, the message can be out of view, or can cover the end of the pad.
    useEffect(() => {
        if (error?.details?.field === 'signerName') {
            scrollRef.current.scrollTo({ y: 0, animated: false });
        } else if (error !== null) {
            scrollRef.current.scrollToEnd({ animated: false });
        }
    }, [error]);

    function changeSignerName(name) {
        clearError();
        draft.updateSignerName(name);
    }

    function changeStrokes(strokes) {
        draft.updateStrokes(strokes);
        // Clearing an error above the pad would move the pad between two strokes.
        if (error?.code === ErrorCode.SIGNATURE_EMPTY) {
            clearError();
        }
    }

    const errorMessages = getErrorMessages(error);
    const hasColumns = width > height && height < MIN_STACKED_HEIGHT;
    const footer = (
        <>
            {errorMessages.form ? (
                <InlineBanner tone="danger" message={errorMessages.form} />
            ) : null}
            <ActionButton label="Save signature" onPress={runAction} />
        </>
    );
    return (
        <ScreenContainer
            header={header}
            footer={footer}
            maxWidth={hasColumns ? 900 : undefined}
            scrollRef={scrollRef}
            isScrollEnabled={!isDrawing}
            contentStyle={hasColumns && styles.columns}
        >
            <View style={[styles.fields, hasColumns && styles.fieldsColumn]}>
                {wasDrawingStale ? (
                    <InlineBanner
                        tone="warning"
                        message="Ask for the signature again. The unsaved one is out of date."
                    />
                ) : null}
                <SignedWorkSummary taskId={taskId} />
                <TextField
                    label="Signer name"
                    placeholder="Who is signing?"
                    value={signerName}
                    error={errorMessages.signerName}
                    characterLimit={MAX_NAME_LENGTH}
                    autoCapitalize="words"
                    autoCorrect={false}
                    returnKeyType="done"
                    onChangeText={changeSignerName}
                />
            </View>
            <SignatureField
                ref={canvasRef}
                height={getPadHeight({ width, height, hasColumns, hasBanner: wasDrawingStale })}
                strokes={draft.strokes}
                error={errorMessages.pad}
                onDrawingChange={setIsDrawing}
                onStrokesChange={changeStrokes}
                style={hasColumns && styles.padColumn}
            />
            <DiscardDialog {...dialogProps} />
        </ScreenContainer>
    );
};

const createStyles = ({ spacing }) => ({
    columns: { flexDirection: 'row', gap: spacing.lg },
    fields: { gap: spacing.sm },
    fieldsColumn: { flex: 2 },
    padColumn: { flex: 3 },
});

export default SignatureForm;
