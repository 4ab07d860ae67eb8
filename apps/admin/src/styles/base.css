@import '@fontsource-variable/inter';

:root {
  color-scheme: light dark;
  --page: light-dark(#ffffff, #0d1117);
  --card: light-dark(#f6f8fa, #161b22);
  --raised: light-dark(#ffffff, #21262d);
  --control: light-dark(#e7eaee, #30363d);
  --border: light-dark(#d0d7de, #30363d);
  --strong-border: light-dark(#8c959f, #6e7681);
  --text: light-dark(#1f2328, #f0f6fc);
  --secondary: light-dark(#57606a, #b1bac4);
  --accent: light-dark(#1f5bdd, #64b5f6);
  --success: light-dark(#166534, #3fb950);
  --warning: light-dark(#854d0e, #d29922);
  --error: light-dark(#b91c1c, #ff7b72);
}

:root[data-theme='light'] {
  color-scheme: light;
}
:root[data-theme='dark'] {
  color-scheme: dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    15px/1.45 'Inter Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  padding: 12px max(16px, 50% - 424px);
  border-bottom: 1px solid var(--border);
  background: var(--card);
}
main {
  max-width: 880px;
  margin: 0 auto;
  padding: 16px 16px 64px;
}
h1 {
  font-size: 28px;
  line-height: 34px;
  letter-spacing: -0.4px;
}
h2,
h3 {
  font-size: 17px;
  font-weight: 600;
}
strong {
  font-weight: 600;
}
ul,
ol {
  padding-left: 20px;
}
label {
  display: grid;
  gap: 4px;
  align-content: start;
  color: var(--secondary);
  font-size: 13px;
  font-weight: 600;
}

input,
select,
textarea {
  min-width: 0;
  min-height: 44px;
  padding: 8px 12px;
  border: 1px solid var(--strong-border);
  border-radius: 8px;
  background: var(--page);
  color: var(--text);
  font: inherit;
  font-size: 16px;
  font-weight: 400;
}

header select {
  border-color: var(--border);
  font-size: 14px;
}
textarea {
  resize: vertical;
}

button {
  min-height: 44px;
  padding: 8px 16px;
  border: 0;
  border-radius: 8px;
  background: var(--control);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

button:hover {
  opacity: 0.85;
}
button:active {
  opacity: 0.7;
}
button:disabled {
  opacity: 0.45;
  cursor: default;
}
summary {
  padding: 11px 0;
  color: var(--accent);
  font-weight: 600;
  cursor: pointer;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

dialog {
  width: 640px;
  max-width: calc(100% - 16px);
  margin: auto;
  padding: min(24px, 5vw);
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--raised);
  color: inherit;
}

dialog::backdrop {
  background: #00000080;
}
