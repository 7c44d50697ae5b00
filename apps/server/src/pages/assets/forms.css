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
  border: 2px solid var(--error);
}

.field-error {
  display: flex;
  gap: 6px;
  margin: 6px 0 0;
  color: var(--error);
  font-size: var(--font-size-small);
}

.field-error::before {
  content: '';
  flex: none;
  width: 1.1em;
  height: 1.5em;
  background: currentColor;
  mask: url('icon-error.svg') center / contain no-repeat;
}

.field-hint {
  margin: 4px 0 0;
  color: var(--text-secondary);
  font-size: var(--font-size-small);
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
  width: calc(1rem + 10px);
  min-height: calc(1rem + 10px);
  margin: 0;
  padding: 0;
  border-radius: 9px 9px 9px 3px;
  appearance: none;
}

.checkbox input:checked {
  border-color: var(--accent);
  background: var(--accent) url('icon-check.svg') center / 70% no-repeat;
  /* A forced color scheme would replace the background behind the dark check mark. */
  forced-color-adjust: none;
}

.select-field {
  position: relative;
}

.select-field select {
  padding-right: 2.5em;
  appearance: none;
}

.select-field::after {
  content: '';
  position: absolute;
  inset: 0 16px 0 auto;
  width: 1em;
  background: currentColor;
  mask: url('icon-caret.svg') center / contain no-repeat;
  pointer-events: none;
}

:is(input, .select-field, .field-error, .field-hint) + .button {
  margin-top: 20px;
}

.actions {
  margin-top: 24px;
}

.button {
  display: block;
  width: 100%;
  margin-top: 12px;
  padding: 14px 20px;
  border: 1.5px solid transparent;
  border-radius: var(--radius-button);
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  text-wrap: balance;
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

.button.destructive {
  background: var(--error-container);
  color: var(--error);
}
