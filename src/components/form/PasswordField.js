import { useState } from 'react';

import { IconButton } from '../common';
import TextField from './TextField';

const PasswordField = (fieldProps) => {
    const [isMasked, setIsMasked] = useState(true);
    return (
        <TextField
            secureTextEntry={isMasked}
            autoCapitalize="none"
            autoComplete="current-password"
            autoCorrect={false}
            spellCheck={false}
            trailing={
                <IconButton
                    icon={isMasked ? 'eye-outline' : 'eye-off-outline'}
                    iconSize={22}
                    label={isMasked ? 'Show password' : 'Hide password'}
                    onPress={() => setIsMasked(!isMasked)}
                />
            }
            {...fieldProps}
        />
    );
};

export default PasswordField;
