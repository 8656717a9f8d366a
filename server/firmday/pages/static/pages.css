@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('Inter-Regular.woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('Inter-SemiBold.woff2');
}

@font-face {
  font-family: Newsreader;
  font-weight: 500;
  font-display: swap;
  src: url('Newsreader-Medium.woff2');
}

:root {
  color-scheme: light dark;
  --screen-background: #f7f7f8;
  --card-background: #ffffff;
  --control-background: #ededf0;
  --divider: #11131814;
  --text: #111318;
  --secondary-text: #454b56;
  --caption-text: #646a75;
  --action-background: #14161b;
  --action-text: #ffffff;
  --warning-text: #a34a06;
  --warning-background: #fdf1e0;
  --error-text: #be2323;
}

@media (prefers-color-scheme: dark) {
  :root {
    --screen-background: #101011;
    --card-background: #1c1c1e;
    --control-background: #2a2a2d;
    --divider: #ffffff14;
    --text: #f3f4f6;
    --secondary-text: #c6cad2;
    --caption-text: #9ba1ab;
    --action-background: #f3f4f6;
    --action-text: #111318;
    --warning-text: #f5b357;
    --warning-background: #33260f;
    --error-text: #f98d87;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 632px;
  margin: 0 auto;
  padding: 24px 16px;
  background: var(--screen-background);
  color: var(--secondary-text);
  font: 1rem/1.5 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
}

header img {
  border-radius: 9px;
}

header,
h2,
dt,
label,
strong {
  color: var(--text);
  font-weight: 600;
}

h1,
h2 {
  color: var(--text);
  font: 500 1.3125rem/1.25 Newsreader, Georgia, serif;
}

h1 {
  margin-top: 40px;
  font-size: 2.25rem;
  line-height: 1.1;
}

a {
  color: inherit;
  text-underline-offset: 3px;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

.lead {
  margin: 12px 0 24px;
}

.card,
.notice {
  display: grid;
  gap: 10px;
  margin-top: 12px;
  padding: 20px 16px;
  border-radius: 22px;
  background: var(--card-background);
}

.card p + h2 {
  margin-top: 12px;
}

.notice,
.notice h2 {
  background: var(--warning-background);
  color: var(--warning-text);
}

dd + dt {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--divider);
}

input,
button {
  width: 100%;
  min-height: 54px;
  padding: 0 16px;
  border: 0;
  font: inherit;
}

input {
  border-radius: 14px;
  background: var(--control-background);
  color: var(--text);
}

.code {
  font-size: 1.5rem;
  font-weight: 600;
  letter-spacing: 0.3em;
  text-align: center;
}

button {
  border-radius: 27px;
  background: var(--action-background);
  color: var(--action-text);
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

.destructive {
  background: var(--error-text);
}

.secondary {
  background: var(--control-background);
  color: var(--text);
}

.error {
  color: var(--error-text);
  font-size: 0.875rem;
}

.caption,
footer {
  color: var(--caption-text);
  font-size: 0.875rem;
  text-align: center;
}

footer {
  margin-top: 20px;
}

footer a {
  display: inline-block;
  padding: 12px 8px;
}
