body {
    background: #26262b;
    color-scheme: dark;
}
#root {
    justify-content: center;
    align-items: center;
    gap: 32px;
}
.phone {
    position: relative;
    display: flex;
    width: 100%;
    height: 100%;
    overflow: clip;
}
.dev {
    box-sizing: border-box;
    overflow-y: auto;
    color: #ebebeb;
    font:
        13px/1.4 system-ui,
        sans-serif;
    overflow-wrap: anywhere;
}
.dev h2 {
    margin: 16px 0 6px;
    font-size: 14px;
}
.dev button {
    padding: 6px 10px;
    border: 0;
    border-radius: 4px;
    background: #45454d;
    color: inherit;
    font: inherit;
    cursor: pointer;
    flex-shrink: 0;
}
.dev button[aria-pressed='true'] {
    background: #778bff;
    color: #000;
}
.line {
    display: flex;
    align-items: center;
    gap: 4px;
    margin: 4px 0;
}
.line span {
    flex: 1;
}
.line input {
    width: 210px;
}
.picker {
    position: absolute;
    inset: 0;
    display: flex;
    flex-direction: column;
    gap: 6px;
    padding: 16px;
    background: #26262b;
}
.picker > button {
    padding: 14px;
    text-align: left;
}
.panel {
    display: none;
    width: 380px;
    max-height: 100%;
}
@media (min-width: 900px) {
    .phone {
        width: 390px;
        max-height: 844px;
        border-radius: 16px;
    }
    .panel {
        display: block;
    }
}
