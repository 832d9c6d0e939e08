import { useContext, useTransition } from 'react';
import { SectionMessageContext } from './Section.js';

/** Runs `onRun`, then shows `successText` or the error in the enclosing Section. */
const CommandButton = ({ onRun, successText, isDisabled = false, children }) => {
    const setMessage = useContext(SectionMessageContext);
    const [isRunning, startTransition] = useTransition();

    const runCommand = async () => {
        try {
            await onRun();
            setMessage(successText ? { text: successText, isError: false } : null);
        } catch (error) {
            setMessage({ text: error.message, isError: true });
        }
    };

    return (
        <button
            className="command-button"
            disabled={isDisabled || isRunning}
            onClick={() => startTransition(runCommand)}
        >
            {children}
        </button>
    );
};

export default CommandButton;
