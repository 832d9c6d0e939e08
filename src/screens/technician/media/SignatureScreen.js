// Collects a signer's name and drawn signature.
import { EntryType } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { MAX_NAME_LENGTH, MAX_SIGNATURE_COUNT } from '@shiftwrench/functions/shared/limits';
import { clamp } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import {
    ActionButton,
    displayToast,
    InlineBanner,
    ScreenContainer,
    ScreenHeader,
} from '../../../components/common';
import { TextField } from '../../../components/form';
import DiscardDialog from '../../../components/form/DiscardDialog';
import { getUserMessage } from '../../../config/userMessages';
import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useScreenDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useDraft } from '../../../hooks/useDraft';
import { useSelector } from '../../../hooks/useSelector';
import { selectEntriesOfType } from '../../../store/selectors/entries';
import { useStyles } from '../../../theme';
import SignatureField from './SignatureField';
import SignedWorkSummary from './SignedWorkSummary';

const MIN_PAD_HEIGHT = 150;
const MAX_PAD_HEIGHT = 400;
const MIN_PAD_ASPECT_RATIO = 1.4;
/** The height of everything above and below the pad. */
const RESERVED_HEIGHT = { portrait: 380, landscape: 220 };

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

const SignatureScreen = ({ navigation, route }) => {
    const { taskId } = route.params;
    const { mediaService } = useServices();
    const styles = useStyles(createStyles);
    const { width, height } = useWindowDimensions();
    const signatures = useSelector(selectEntriesOfType, taskId, EntryType.SIGNATURE);
    const canvasRef = useRef(null);
    const scrollRef = useRef(null);
    // Read once, so that saving the last allowed signature does not display the warning.
    const [isAtLimit] = useState(signatures.length >= MAX_SIGNATURE_COUNT);
    const [isDrawing, setIsDrawing] = useState(false);
    const [hasStrokes, setHasStrokes] = useState(false);
    const draftId = `signature-${taskId}`;
    const draft = useDraft(draftId, { signerName: '' }, { taskId });
    const { dialogProps, closeSavedForm } = useScreenDiscardGuard({
        ...draft,
        isDirty: draft.isDirty || hasStrokes,
    });

    const { runAction, error, clearError } = useAsyncAction(
        async () => {
            const pngBase64 = await canvasRef.current.readSignature();
            await mediaService.addSignature({ ...draft.values, taskId, pngBase64, draftId });
            displayToast({ message: 'Signature saved' });
            closeSavedForm();
        },
        { isErrorInline: true }
    );

    // The message is under the pad, which can end below a short window.
    useEffect(() => {
        if (error?.code === ErrorCode.SIGNATURE_EMPTY) {
            scrollRef.current.scrollToEnd({ animated: false });
        }
    }, [error]);

    function changeSignerName(signerName) {
        clearError();
        draft.updateValues({ signerName });
    }

    function handleStroke() {
        setHasStrokes(true);
        // Clearing an error above the pad would move the pad between two strokes.
        if (error?.code === ErrorCode.SIGNATURE_EMPTY) {
            clearError();
        }
    }

    function clearPad() {
        canvasRef.current.clearSignature();
        setHasStrokes(false);
    }

    const errorMessages = getErrorMessages(
        error ?? (isAtLimit ? { code: ErrorCode.SIGNATURE_LIMIT_REACHED } : null)
    );
    const isLandscape = width > height;
    const freeHeight =
        height - (isLandscape ? RESERVED_HEIGHT.landscape : RESERVED_HEIGHT.portrait);
    const maxPadHeight = Math.min(MAX_PAD_HEIGHT, width / MIN_PAD_ASPECT_RATIO);
    return (
        <ScreenContainer
            header={<ScreenHeader title="Signature" onClose={() => navigation.goBack()} />}
            footer={<ActionButton label="Save signature" onPress={runAction} />}
            maxWidth={isLandscape ? 900 : undefined}
            scrollRef={scrollRef}
            isScrollEnabled={!isDrawing}
            contentStyle={isLandscape && styles.columns}
        >
            <View style={[styles.fields, isLandscape && styles.fieldsColumn]}>
                {errorMessages.form ? (
                    <InlineBanner
                        tone={error ? 'danger' : 'warning'}
                        message={errorMessages.form}
                    />
                ) : null}
                <SignedWorkSummary taskId={taskId} />
                <TextField
                    label="Signer name"
                    placeholder="Who is signing?"
                    value={draft.values.signerName}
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
                height={clamp(freeHeight, MIN_PAD_HEIGHT, maxPadHeight)}
                error={errorMessages.pad}
                onDrawingChange={setIsDrawing}
                onStroke={handleStroke}
                onClear={hasStrokes ? clearPad : undefined}
                style={isLandscape && styles.padColumn}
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

export default SignatureScreen;
