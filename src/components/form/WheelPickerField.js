import { useState } from 'react';

import { ActionButton, BottomSheet } from '../common';
import LookupField from './LookupField';
import OptionPicker from './OptionPicker';

const WheelPickerField = ({ options, value, onChange, ...fieldProps }) => {
    // The option under the wheel's indicator, or null while the sheet is closed.
    const [draftOption, setDraftOption] = useState(null);
    const selectedOption = options.find((option) => option.value === value);

    const confirmSelection = () => {
        setDraftOption(null);
        onChange(draftOption.value);
    };

    return (
        <>
            <LookupField
                value={selectedOption?.label}
                isDisabled={options.length === 0}
                onPress={() => setDraftOption(selectedOption ?? options[0])}
                {...fieldProps}
            />
            {draftOption ? (
                <BottomSheet
                    title={fieldProps.label}
                    onClose={() => setDraftOption(null)}
                    footer={<ActionButton label="Done" onPress={confirmSelection} />}
                >
                    <OptionPicker
                        options={options}
                        selectedIndex={options.findIndex(
                            (option) => option.value === draftOption.value
                        )}
                        onSelectIndex={(index) => setDraftOption(options[index])}
                    />
                </BottomSheet>
            ) : null}
        </>
    );
};

export default WheelPickerField;
