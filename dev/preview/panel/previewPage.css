.preview {
  display: flex;
  flex: 1;
  align-items: flex-start;
  justify-content: safe center;
  gap: 40px;
  padding: 16px 24px;
  overflow: auto;
  color: var(--text);
  color-scheme: dark;
  accent-color: var(--primary);
  background: var(--background);
  font:
    14px/20px Inter,
    system-ui,
    sans-serif;
}

.preview iframe {
  position: sticky;
  top: 0;
  flex: none;
  max-height: calc(100vh - 52px);
  border: 10px solid black;
  border-radius: 56px;
  outline: 2px solid var(--border);
}

.preview iframe.small {
  border-radius: 24px;
}

.preview aside {
  flex: 0 1 660px;
  min-width: 310px;
}

.preview header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px;
  margin: 8px 0 16px;
}

.preview h1 {
  margin: 0 auto 0 0;
  font-size: 22px;
}

.preview h2 {
  margin: 0;
  font-size: 14px;
}

.preview .sections {
  columns: 300px;
  column-gap: 12px;
}

.preview section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
  break-inside: avoid;
}

.preview :is(label, form, .row) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  color: var(--textMuted);
}

.preview p {
  margin: 0;
  color: var(--textMuted);
  font-size: 12px;
  overflow-wrap: anywhere;
}

.preview p[role='alert'] {
  color: var(--dangerText);
}

.preview a {
  color: var(--primaryText);
}

.preview code {
  color: var(--text);
  font-size: 18px;
  letter-spacing: 2px;
  user-select: all;
}

.preview :is(button, select, input[name='text']) {
  box-sizing: border-box;
  min-height: 32px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 10px;
  color: var(--text);
  background: var(--surfaceRaised);
  font: inherit;
}

.preview input[name='text'] {
  flex: 1;
  min-width: 0;
  background: var(--background);
}

.preview select {
  max-width: 180px;
}

.preview button {
  cursor: pointer;
}

.preview button:disabled {
  opacity: 0.6;
}

.preview button.primary {
  flex: 1;
  border: none;
  background: var(--primary);
  font-weight: 600;
}
