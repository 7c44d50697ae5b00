* {
  box-sizing: border-box;
}

body {
  max-width: 34rem;
  margin: 0 auto;
  padding: 20px 20px 48px;
  background: var(--background);
  color: var(--text-primary);
  font: 1.0625rem/1.55 var(--font-body);
  font-variant-numeric: lining-nums;
  overflow-wrap: anywhere;
}

h1,
h2 {
  margin: 24px 0 8px;
  font: 400 1.875rem/1.3 var(--font-display);
  font-variant-numeric: lining-nums;
}

h2 {
  font-size: 1.3125rem;
}

a {
  color: var(--link);
  font-weight: 700;
}

:focus-visible {
  outline: 3px solid var(--link);
  outline-offset: 2px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 24px;
  font-family: var(--font-display);
  font-size: min(1.0625rem, 4.4vw);
  line-height: 1.15;
}

.brand img {
  border-radius: 10px;
}

.help-link {
  flex: none;
  max-width: 50%;
  margin-left: auto;
  padding: 11px 16px;
  border: 1px solid color-mix(in srgb, var(--help) 33%, transparent);
  border-radius: 22px;
  background: var(--help-container);
  color: var(--help);
  font: 700 0.875rem/1.43 var(--font-body);
  text-decoration: none;
}

.hero {
  text-align: center;
}

.hero.message {
  margin: 8vh 0 24px;
}

.hero :is(h1, h2) {
  text-wrap: balance;
}

.hero img {
  height: 160px;
}

.hero p,
.secondary-text {
  color: var(--text-secondary);
}

.card,
.banner {
  margin: 16px 0;
  padding: 16px 20px;
  border-radius: var(--radius-card);
  background: var(--surface);
}

.card > :first-child {
  margin-top: 0;
}

.card > :last-child {
  margin-bottom: 0;
}

.banner {
  background: var(--success-container);
  color: var(--success);
}

.banner.error {
  background: var(--error-container);
  color: var(--error);
}

.list {
  margin: 16px 0;
  padding: 0;
  list-style: none;
}

.list li {
  position: relative;
  padding: 12px 0 12px 32px;
}

.list li + li {
  border-top: 1px solid var(--border);
}

.list li::before {
  content: '';
  position: absolute;
  top: 19px;
  left: 4px;
  width: 13px;
  height: 13px;
  border-radius: 4px;
  background: var(--accent);
  transform: rotate(45deg);
}

label {
  display: block;
  margin: 16px 0 6px;
  font-weight: 700;
}

input,
textarea,
select {
  width: 100%;
  min-height: 52px;
  padding: 12px 16px;
  border: 1.5px solid var(--border-strong);
  border-radius: 16px 16px 16px 6px;
  background: var(--surface-raised);
  color: inherit;
  font: inherit;
}

[aria-invalid='true'] {
  border-color: var(--error);
}

.field-error {
  margin: 6px 0 0;
  color: var(--error);
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  font-weight: 400;
}

.checkbox input {
  flex: none;
  width: 24px;
  min-height: 24px;
  margin: 0;
  accent-color: var(--primary);
}

.button {
  display: block;
  width: 100%;
  margin-top: 12px;
  padding: 14px 24px;
  border: 1.5px solid transparent;
  border-radius: var(--radius-button);
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:hover,
.button:active {
  background: var(--primary-pressed);
}

.button.secondary {
  border-color: var(--border-strong);
  background: none;
  color: inherit;
}

.button.secondary:hover,
.button.secondary:active {
  background: var(--surface);
}

.button.emergency {
  background: var(--help-container);
  color: var(--help);
}
