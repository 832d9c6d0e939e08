.panel-page {
    display: flex;
    flex: 1;
    justify-content: center;
    gap: 32px;
    min-width: 0;
    padding: 0 24px;
}

.device-area {
    display: flex;
    flex-direction: column;
    align-items: center;
    justify-content: center;
    gap: 14px;
    min-width: 410px;
}

.device-toolbar {
    display: flex;
    gap: 2px;
    padding: 3px;
    border-radius: 11px;
    background: var(--surface);
    button {
        display: flex;
        align-items: center;
        gap: 6px;
        padding: 6px 12px;
        border-radius: 8px;
        color: var(--secondary-text);
        font-size: 13px;
        font-weight: 500;
    }
    [aria-pressed='true'] {
        background: var(--accent-tint);
        color: var(--accent);
    }
}

.device-frame {
    box-sizing: content-box;
    overflow: clip;
    border: 10px solid #14161c;
    border-radius: 32px;
    box-shadow:
        0 0 0 2px #4b505c,
        0 18px 44px #10182840;
    iframe {
        display: block;
        border: 0;
        transform-origin: 0 0;
    }
}

.panel {
    flex: 1;
    max-width: 760px;
    padding: 20px 0;
    overflow-y: auto;
    header {
        display: flex;
        align-items: center;
        gap: 12px;
        margin-bottom: 16px;
    }
    h1 {
        margin: 0;
        font-size: 19px;
    }
    p {
        margin: 0;
        color: var(--secondary-text);
        font-size: 13px;
    }
    [role='alert'] {
        color: var(--danger);
    }
    section {
        display: grid;
        grid-template-columns: minmax(0, 1fr);
        gap: 8px;
        margin-bottom: 12px;
        padding: 14px 16px;
        border-radius: 14px;
        background: var(--surface);
    }
    h2 {
        display: flex;
        align-items: center;
        gap: 8px;
        margin: 0 0 2px;
        font-size: 14px;
        font-weight: 600;
    }
    h2 small {
        margin-left: auto;
    }
    small {
        display: block;
        color: var(--secondary-text);
        font-size: 12px;
        font-weight: 400;
    }
    select {
        min-width: 132px;
        height: 30px;
        padding: 0 6px;
        border: 1px solid var(--border);
        border-radius: 8px;
        background: var(--surface);
        color: inherit;
        font: inherit;
        font-size: 13px;
    }
    details {
        padding-top: 8px;
        border-top: 1px solid var(--border);
    }
    summary {
        font-weight: 500;
        cursor: pointer;
    }
    pre {
        max-height: 260px;
        overflow: auto;
        font-size: 11px;
    }
}

.panel-logo {
    display: grid;
    place-items: center;
    width: 42px;
    height: 42px;
    border-radius: 11px;
    background: #4f46e5;
    color: white;
}

.panel-sections {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(320px, 1fr));
    column-gap: 12px;
}

.panel-row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    min-height: 28px;
    [role='switch'] {
        width: 38px;
        height: 22px;
        margin: 0;
        border-radius: 11px;
        background: radial-gradient(circle, white 8px, transparent 9px) 0 / 22px no-repeat #858d9d;
        cursor: pointer;
        transition: background 0.15s;
        appearance: none;
    }
    [role='switch']:checked {
        background-color: #4f46e5;
        background-position: 100%;
    }
}

.button-group {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
}

.command-button {
    flex: auto;
    padding: 8px 10px;
    border-radius: 8px;
    background: var(--fill);
    font-size: 13px;
    font-weight: 500;
    &:hover:enabled {
        background: var(--accent-tint);
        color: var(--accent);
    }
    &:disabled {
        opacity: 0.5;
        cursor: default;
    }
}
