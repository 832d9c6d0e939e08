import { attempt } from 'es-toolkit';

import { BottomSheet } from '../../../components/common';
import DiscardDialog from '../../../components/form/DiscardDialog';
import { parseQuantity } from '../../../domain/quantity';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSheetDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useDraft } from '../../../hooks/useDraft';
import { useSelector } from '../../../hooks/useSelector';
import { formatNumberInput } from '../../../utils/numberFormat';
import { describePart } from './partText';
import QuantityStepper from './QuantityStepper';
import StockWarning from './StockWarning';

/**
 * The quantity form of `usage`: a part entry, or the fields of a new one. `renderFooter` receives
 * `saveQuantity(...args)`, which validates the input and calls `onSave(quantity, ...args)`.
 */
const QuantitySheet = ({ usage, draftId, renderFooter, onSave, onClose }) => {
    const part = useSelector((state) => state.parts.get(usage.partId));
    const draft = useDraft(
        draftId,
        { quantityText: formatNumberInput(usage.quantity) },
        { entryId: usage.id, taskId: usage.taskId }
    );
    const { dialogProps, requestClose } = useSheetDiscardGuard(draft, onClose);
    const { quantityText } = draft.values;
    const [, quantity] = attempt(() => parseQuantity(quantityText));
    const saveAction = useAsyncAction((...args) => onSave(parseQuantity(quantityText), ...args), {
        isErrorInline: true,
    });

    function updateQuantityText(text) {
        saveAction.clearError();
        draft.updateValues({ quantityText: text });
    }

    return (
        <>
            <BottomSheet
                title={usage.partNumber}
                subtitle={part && describePart(part)}
                footer={renderFooter(saveAction.runAction)}
                onClose={requestClose}
            >
                <QuantityStepper
                    text={quantityText}
                    quantity={quantity}
                    unit={usage.unit}
                    error={saveAction.errorMessage}
                    onChangeText={updateQuantityText}
                />
                <StockWarning usage={usage} quantity={quantity} />
            </BottomSheet>
            <DiscardDialog {...dialogProps} />
        </>
    );
};

export default QuantitySheet;
