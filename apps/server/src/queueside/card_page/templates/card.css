/* The app's palette. An end-to-end test compares the two. */
:root {
  --page: #0f172a;
  --surface: #1e293b;
  --sunken: #020617;
  --border: #3b485e;
  --text: #e5e7eb;
  --textSecondary: #a3adbd;
  --accentFill: #adff2f;
  --accentText: #adff2f;
  --onBrightFill: #020617;
}

@media (prefers-color-scheme: light) {
  :root {
    --page: #f8fafc;
    --surface: #ffffff;
    --sunken: #f1f5f9;
    --border: #d9dee6;
    --text: #0f172a;
    --textSecondary: #526075;
    --accentFill: #a3e635;
    --accentText: #3f6212;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
[hidden] {
  display: none !important;
}

body,
main,
.panel,
section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
section {
  gap: 8px;
}

body {
  max-width: 520px;
  margin: 0 auto;
  padding: 20px 16px;
  background: var(--page);
  color: var(--text);
  font:
    0.9375rem / 1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 1.125rem;
  font-weight: 700;
}
header svg {
  width: 32px;
  fill: var(--accentFill);
}
header path {
  fill: none;
  stroke: var(--onBrightFill);
  stroke-width: 3;
  stroke-linecap: round;
  stroke-linejoin: round;
}
footer {
  font-size: 0.8125rem;
  text-align: center;
}

.panel {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.problem {
  gap: 8px;
  padding: 32px 24px;
  text-align: center;
}
.overline {
  color: var(--textSecondary);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}
.accent {
  color: var(--accentText);
}
.secondary,
dt,
dd span {
  color: var(--textSecondary);
}

h1,
dd strong {
  font-size: 1.125rem;
}
#team-number {
  margin-right: 4px;
  font-size: 1.875rem;
  letter-spacing: -0.02em;
}
#notes {
  white-space: pre-wrap;
}
hr {
  border: 0;
  border-top: 1px solid var(--border);
}

dl {
  display: flex;
  flex-wrap: wrap;
  row-gap: 12px;
  font-size: 0.8125rem;
}
dl div {
  display: flex;
  flex-direction: column-reverse;
  min-width: 33%;
  padding-right: 12px;
}

ul {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  list-style: none;
}
ul:empty {
  display: none;
}
li {
  padding: 5px 10px;
  border-radius: 16px;
  background: var(--sunken);
  font-size: 0.8125rem;
  font-weight: 600;
}

.button {
  padding: 16px;
  border-radius: 16px;
  background: var(--accentFill);
  color: var(--onBrightFill);
  font-size: 1.0625rem;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}
.button:active {
  opacity: 0.7;
}
