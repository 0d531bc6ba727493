.panel {
  --surface: light-dark(#ffffff, #162033);
  --surface-muted: light-dark(#f3f6fb, #1e2a42);
  --text-secondary: light-dark(#566072, #a3b0c6);
  --primary: #2563eb;
  --primary-text: light-dark(#1d4ed8, #93b8ff);
  --primary-tint: light-dark(#e6eeff, #1b2f5c);

  display: grid;
  flex: 0 1 520px;
  align-content: start;
  gap: 12px;
  box-sizing: border-box;
  height: min(912px, 100vh);
  padding: 24px 0;
  overflow-y: auto;
  scrollbar-width: thin;
  color: light-dark(#111827, #f1f5f9);
  font:
    13px / 1.4 Inter-Regular,
    sans-serif;
}

h1,
h2,
p {
  margin: 0;
}

h1 {
  font: 22px / 1.4 Inter-Bold;
}

h2 {
  font: 12px Inter-SemiBold;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

h2,
p,
small {
  color: var(--text-secondary);
}

strong {
  font: 14px / 1.4 Inter-SemiBold;
}

small {
  font-size: 12px;
}

section {
  display: grid;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--surface);
}

a,
button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-decoration: none;
  cursor: pointer;

  &:hover {
    filter: brightness(0.96);
  }

  &:active {
    opacity: 0.7;
  }
}

.section-heading,
.notification-heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;

  button {
    padding: 6px 12px;
    border-radius: 16px;
    background: var(--primary-tint);
    color: var(--primary-text);
    font-family: Inter-Medium;
  }
}

.scenario-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  gap: 8px;
}

.tile {
  display: grid;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--surface-muted);
  text-align: left;

  &[aria-current='true'] {
    background: var(--primary-tint);
    box-shadow: inset 0 0 0 1.5px var(--primary);
    color: var(--primary-text);
  }
}

.widget {
  --text-secondary: #dbe7ff;

  background: linear-gradient(135deg, var(--primary), #1e40af);
  color: #ffffff;
}

.option-group {
  display: grid;
  grid-template-columns: 92px 1fr;
  align-items: center;
}

.segments {
  display: flex;
  padding: 2px;
  border-radius: 10px;
  background: var(--surface-muted);

  button {
    flex: 1;
    padding: 5px 4px;
    border-radius: 8px;
    color: var(--text-secondary);
    font-family: Inter-Medium;
    white-space: nowrap;
  }

  [aria-pressed='true'] {
    background: var(--primary);
    color: #ffffff;
  }
}
