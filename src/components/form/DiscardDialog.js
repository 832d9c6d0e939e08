import { ConfirmDialog } from '../common';

const DiscardDialog = (dialogProps) => (
    <ConfirmDialog
        title="Discard your changes?"
        message="What you entered here has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        {...dialogProps}
    />
);

export default DiscardDialog;
