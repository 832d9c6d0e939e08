// Edits a photo's caption or a signature's name.
import { MAX_CAPTION_LENGTH, MAX_NAME_LENGTH } from '@shiftwrench/functions/shared/limits';

import { TextField } from '../../../components/form';
import { useServices } from '../../../context/ServicesContext';
import EntrySheet from '../entries/EntrySheet';
import { getEditLabel, isSignature } from './mediaDisplay';
import { getMediaTextDraftId, getMediaTextDraftScope } from './mediaTextDraft';

const CAPTION_FORM = {
    fieldName: 'caption',
    noun: 'caption',
    inputProps: { label: 'Caption', characterLimit: MAX_CAPTION_LENGTH, isMultiline: true },
};
const SIGNER_NAME_FORM = {
    fieldName: 'signerName',
    noun: 'name',
    inputProps: {
        label: 'Signer name',
        characterLimit: MAX_NAME_LENGTH,
        autoCapitalize: 'words',
        autoCorrect: false,
    },
};

const MediaTextSheet = ({ entry, onClose }) => {
    const { entryService } = useServices();
    const { fieldName, noun, inputProps } = isSignature(entry) ? SIGNER_NAME_FORM : CAPTION_FORM;
    const draftId = getMediaTextDraftId(entry);
    const renderField = (fieldProps) => <TextField {...inputProps} {...fieldProps} />;
    return (
        <EntrySheet
            title={getEditLabel(entry)}
            noun={noun}
            draftId={draftId}
            draftScope={getMediaTextDraftScope(entry)}
            initialText={entry[fieldName]}
            renderForm={renderField}
            onSave={(text) =>
                entryService.updateEntry({
                    entryId: entry.id,
                    fields: { [fieldName]: text },
                    draftId,
                })
            }
            onClose={onClose}
        />
    );
};

export default MediaTextSheet;
