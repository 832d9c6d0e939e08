import { useState } from 'react';
import { buildDemoSite } from '../../cmms/demo/buildDemoSite.js';
import { SAMPLE_CODES } from '../../cmms/demo/sampleCodes.js';
import Icon from '../Icon.js';
import SystemDialog from '../systemUi/SystemDialog.js';

/** The codes are bundled, so the list is also available offline. */
function listBarcodes() {
    const { assets, parts } = buildDemoSite();
    return [
        ...SAMPLE_CODES.map((sample) => ({ ...sample, icon: 'barcode' })),
        ...assets.map(({ code, name }) => ({ code, label: name, icon: 'engine-outline' })),
        ...parts.map((part) => ({
            code: part.barcode,
            label: `${part.partNumber} ${part.description}`,
            icon: 'nut',
        })),
    ].filter(({ code }) => code);
}

const BarcodePicker = ({ onSelect, onCancel }) => {
    const [barcodes] = useState(listBarcodes);
    const [text, setText] = useState('');
    const matchingBarcodes = barcodes.filter(({ code, label }) =>
        `${code} ${label}`.toLowerCase().includes(text.trim().toLowerCase())
    );

    return (
        <SystemDialog label="Simulate a scan" className="barcode-picker" onCancel={onCancel}>
            <h2>Simulate a scan</h2>
            <form action={() => onSelect(text)}>
                <input
                    required
                    aria-label="Barcode"
                    placeholder="Type a code, or search"
                    value={text}
                    onChange={(event) => setText(event.target.value)}
                />
                <button>Scan</button>
            </form>
            <ul>
                {matchingBarcodes.map(({ icon, code, label }) => (
                    <li key={`${icon} ${code} ${label}`}>
                        <button onClick={() => onSelect(code)}>
                            <Icon name={icon} size={22} />
                            <span>
                                {label}
                                <small>{code}</small>
                            </span>
                        </button>
                    </li>
                ))}
            </ul>
            <button onClick={onCancel}>Cancel</button>
        </SystemDialog>
    );
};

export default BarcodePicker;
