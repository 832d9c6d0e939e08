import { useEffect, useRef } from 'react';
import { createPortal } from 'react-dom';

/** A modal in the browser's top layer, above every view of the app. */
const SystemDialog = ({ label, className, onCancel, children }) => {
    const dialogRef = useRef(null);
    useEffect(() => dialogRef.current.showModal(), []);

    const handleCancel = (event) => {
        event.preventDefault();
        onCancel();
    };

    return createPortal(
        <dialog
            ref={dialogRef}
            aria-label={label}
            className={`system-dialog ${className}`}
            onCancel={handleCancel}
        >
            {children}
        </dialog>,
        document.body
    );
};

export default SystemDialog;
