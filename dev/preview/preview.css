.preview {
  --muted: #a9b1bf;
  --border: rgb(255 255 255 / 10%);
  --fill: rgb(255 255 255 / 8%);
  --accent: #7b4dff;

  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 56px;
  min-width: 0;
  padding-left: 48px;
  background: radial-gradient(900px 700px at 18% 40%, #2c2550, transparent), #1b1d25;
  color: #f2f6fa;
  color-scheme: dark;
  font:
    14px/20px Inter,
    system-ui,
    sans-serif;
}

.phone-frame {
  flex: none;
  overflow: clip;
  border-radius: 48px;
  background: #0f1115;
  box-shadow:
    0 0 0 10px #050506,
    0 0 0 12px #4b4e59,
    0 30px 80px rgb(0 0 0 / 55%);
}

.phone-frame.small {
  border-radius: 8px;
}

.phone-frame iframe {
  border: 0;
  transform-origin: top left;
}

.panel {
  box-sizing: border-box;
  flex: 0 1 840px;
  height: 100%;
  min-width: 340px;
  padding: 28px 32px 8px 0;
  overflow-y: auto;
}

.panel h1 {
  margin: 0 0 4px;
  font-size: 22px;
  line-height: 28px;
}

.panel h2 {
  margin: 0;
  padding: 18px 4px 8px;
  color: var(--muted);
  font-size: 12px;
  line-height: 16px;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

.panel :is(p, small) {
  margin: 0;
  color: var(--muted);
}

.panel-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
  column-gap: 20px;
}

.panel .card {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: #12141a;
}

.panel .row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 30px;
  padding: 6px 14px;
}

.panel .row + .row {
  border-top: 1px solid var(--border);
}

.panel .highlighted {
  background: var(--accent);
  color: #fff;
  font-weight: 600;
}

.panel .summary {
  display: grid;
  flex: 1;
}

.panel .summary > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.panel .actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: start;
  gap: 6px;
}

.panel :is(button, .button, select) {
  padding: 5px 12px;
  border: 0;
  border-radius: 10px;
  background: var(--fill);
  color: inherit;
  font: inherit;
  font-size: 13px;
  font-weight: 500;
  text-decoration: none;
  cursor: pointer;
}

.panel option {
  background: #1b1d25;
}

.panel :is(button:enabled, .button, select):hover {
  filter: brightness(1.4);
}

.panel button:disabled {
  opacity: 0.4;
  cursor: default;
}

.panel .button.primary {
  background: linear-gradient(120deg, #6a3df0, #c0268f);
}

.panel [role='switch'] {
  width: 38px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  appearance: none;
  background: radial-gradient(circle, #fff 8.5px, transparent 9.5px) left / 22px no-repeat #3a3e49;
  cursor: pointer;
  transition: background 120ms;
}

.panel [role='switch']:checked {
  background-color: var(--accent);
  background-position: right;
}
