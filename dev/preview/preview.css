:root {
  color-scheme: dark;
  font:
    14px/1.4 Roboto,
    system-ui,
    sans-serif;
}

body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 24px;
  margin: 0;
  background: #020617;
  color: #e2e8f0;
}

#phone {
  position: relative;
  display: flex;
  width: 100vw;
  height: 100dvh;
  overflow: hidden;
}

#panel {
  flex: 1 1 300px;
  max-width: 720px;
  min-width: 0;
  padding: 16px;
}

@media (min-width: 760px) {
  #phone {
    position: sticky;
    top: 16px;
    width: 390px;
    height: min(844px, 100dvh - 32px);
    margin: 16px 0 16px 16px;
    border-radius: 16px;
    outline: 6px solid #334155;
  }
}

/* A phone draws no focus ring over a field's own border. */
#phone input {
  outline: none;
}

.sections {
  columns: 300px;
}

#panel h1 {
  margin: 0;
  font-size: 18px;
}

#panel section {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 12px;
  border: 1px solid #334155;
  border-radius: 8px;
  break-inside: avoid;
  overflow-wrap: anywhere;
}

#panel h2 {
  margin: 0;
  font-size: 14px;
  color: #93c5fd;
}

#panel :is(input[type='text'], select) {
  box-sizing: border-box;
  width: 100%;
  padding: 6px;
  font: inherit;
}

#panel button,
.dialog button {
  padding: 8px 12px;
  font: inherit;
}

#panel ul {
  max-height: 220px;
  margin: 0;
  padding: 0;
  overflow: auto;
  list-style: none;
}

#panel pre {
  white-space: pre-wrap;
}

#panel a {
  display: block;
  color: #93c5fd;
}

.problem {
  color: #fca5a5;
}

.veil {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: #000a;
}

.dialog {
  margin: 24px;
  padding: 4px 20px 16px;
  border-radius: 14px;
  background: #1f2937;
  overflow-wrap: anywhere;
}

.dialog footer {
  display: flex;
  justify-content: flex-end;
  gap: 8px;
}

.dialog button {
  min-height: 48px;
}

.backgrounded {
  align-items: start;
  justify-items: end;
  padding: 16px;
  background: #0006;
  pointer-events: none;
}
