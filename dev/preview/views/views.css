.camera-view {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    overflow: hidden;
    background: #10141d;
    img {
        display: block;
        width: 100%;
        height: 100%;
        object-fit: cover;
    }
    &[data-torch='true'] img {
        filter: brightness(1.25);
    }
}

.scanner-view {
    img {
        filter: blur(5px) saturate(0.5) brightness(0.3);
    }
    &[data-torch='true'] img {
        filter: blur(5px) saturate(0.6) brightness(0.5);
    }
}

.preview-hint {
    position: absolute;
    top: 10px;
    left: 50%;
    padding: 6px 12px;
    border-radius: 16px;
    background: #ffffff29;
    color: white;
    font-size: 13px;
    white-space: nowrap;
    translate: -50%;
}

.barcode-picker {
    width: 380px;
    height: 560px;
    form {
        display: flex;
        gap: 8px;
    }
    input {
        flex: 1;
        min-width: 0;
        height: 44px;
        padding: 0 12px;
        border: 0;
        border-radius: 10px;
        background: var(--fill);
        font: inherit;
    }
    form button {
        padding: 0 16px;
        border-radius: 10px;
        background: #4f46e5;
        color: white;
        font-weight: 600;
    }
    ul {
        flex: 1;
        margin: 0;
        padding: 0;
        overflow-y: auto;
        list-style: none;
    }
    li button {
        display: flex;
        align-items: center;
        gap: 12px;
        width: 100%;
        padding: 8px 4px;
        border-bottom: 1px solid var(--border);
        text-align: left;
    }
    small {
        display: block;
        color: var(--secondary-text);
        font-size: 13px;
    }
}

.signature-canvas {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    cursor: crosshair;
    touch-action: none;
}

.date-picker {
    align-self: center;
    width: 100%;
    max-width: 360px;
    color: var(--text);
    font-size: 16px;
    header {
        display: flex;
        align-items: center;
        padding-left: 12px;
    }
    strong {
        flex: 1;
    }
    button {
        width: 40px;
        height: 40px;
        border-radius: 50%;
    }
    button:disabled {
        opacity: 0.3;
        cursor: default;
    }
    header button {
        color: var(--picker-accent);
    }
    [aria-pressed='true'] {
        background: color-mix(in srgb, var(--picker-accent) 20%, transparent);
        color: var(--picker-accent);
        font-weight: 700;
    }
}

.date-picker-grid {
    display: grid;
    grid-template-columns: repeat(7, 1fr);
    place-items: center;
    row-gap: 4px;
    small {
        color: var(--secondary-text);
    }
}
