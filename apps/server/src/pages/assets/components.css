summary {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 10px 0;
  font-weight: 700;
  cursor: pointer;
}

summary::-webkit-details-marker {
  display: none;
}

summary::after {
  content: '';
  flex: none;
  width: 1em;
  aspect-ratio: 1;
  margin-left: auto;
  background: currentColor;
  mask: url('icon-caret.svg');
}

[open] > summary::after {
  transform: rotate(180deg);
}

.text-link {
  display: inline-block;
  padding: 10px 0;
}

.card > .text-link:last-child {
  margin-bottom: -10px;
}

.footnote {
  margin-top: 16px;
  color: var(--text-secondary);
  font-size: var(--font-size-small);
  text-align: center;
}

.person {
  display: flex;
  align-items: center;
  gap: 12px;
}

.avatar {
  flex: none;
  width: 54px;
  background: url('avatar.svg');
  color: #1c2b2d;
  font: var(--font-weight-heading) 21px/54px var(--font-display);
  text-align: center;
}

.person :is(h2, p) {
  margin: 0;
}

ol {
  counter-reset: step;
}

.numbered-sections {
  padding: 0;
  list-style: none;
}

ol.list li {
  padding-left: 0;
}

ol.list li,
.numbered-sections h2 {
  display: flex;
  align-items: center;
  gap: 10px;
}

ol.list li::before,
.numbered-sections h2::before {
  content: counter(step);
  counter-increment: step;
  flex: none;
  width: 38px;
  background: url('diamond.svg');
  color: #1c2b2d;
  font: 700 16px/38px var(--font-body);
  text-align: center;
}

.numbered-sections p {
  margin: 8px 0 0;
}

.small-print {
  font-size: var(--font-size-small);
}

.small-print p {
  margin: 8px 0 0;
}

.language-menu {
  font-size: var(--font-size-small);
}

.language-menu + main > h1:first-child {
  margin-top: 8px;
}

.language-menu summary {
  width: fit-content;
  padding: 7px 0;
  color: var(--link);
}

.language-menu img {
  width: 30px;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 12px 0;
}

.chip {
  padding: 10px 0.85em;
  border: 1px solid var(--border-strong);
  border-radius: 1.6em;
  background: none;
  color: inherit;
  font: 700 var(--font-size-small) / 1.6 var(--font-body);
  text-decoration: none;
  cursor: pointer;
}

.chip:hover,
.chip:active {
  background: var(--surface);
}

.chip[aria-current='true'] {
  border-color: transparent;
  background: var(--primary);
  color: var(--on-primary);
}

.icon-list {
  margin: 16px 0;
  padding: 0;
}

.icon-list li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 0;
}

.icon-list li + li {
  border-top: 1px solid var(--border);
}

.icon-list img {
  width: 44px;
}

.icon-list p,
.reassurance p {
  margin: 0;
}

.icon-list small {
  display: block;
  color: var(--text-secondary);
  font-size: var(--font-size-small);
}

.reassurance {
  display: flex;
  align-items: center;
  gap: 8px;
  margin: 24px 0 16px;
  padding: 12px 16px 12px 8px;
  border-radius: var(--radius-card);
  background: var(--success-container);
  font-size: var(--font-size-small);
}

.reassurance img {
  width: 96px;
}

.reassurance strong {
  display: block;
}

.example {
  display: inline-block;
  margin-top: 10px;
  padding: 8px 14px;
  border-radius: 18px 18px 18px 6px;
  background: var(--surface-raised);
}

.sticky-note {
  position: relative;
  margin: 24px 0 20px;
  padding: 24px 12px 10px;
  border-radius: 4px;
  background: var(--accent-container);
  box-shadow: 0 4px 10px rgb(28 43 45 / 14%);
  /* A rotation would push the corners of a long note off the screen. */
  transform: skewY(-1deg);
}

/* Paper keeps its colors in dark mode. */
.sticky-note.paper {
  --text-primary: #24365e;
  --text-secondary: #4f4536;
  padding-top: 22px;
  background: #ffe082;
  color: var(--text-primary);
}

.sticky-note::before {
  content: '';
  position: absolute;
  top: -10px;
  left: calc(50% - 32px);
  width: 64px;
  height: 20px;
  background: repeating-linear-gradient(120deg, #f5a3b5 0 6px, #fbd0d8 6px 12px);
  transform: rotate(4deg);
}

.sticky-note textarea {
  min-height: 128px;
  padding: 0 8px;
  border: 0;
  border-radius: 0;
  background: none;
  font: 500 calc(1rem + 2px) / 1.75 var(--font-handwriting);
  outline: 0;
  resize: none;
  field-sizing: content;
}

.sticky-note:focus-within {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

.sticky-note ::placeholder,
.sticky-note small {
  color: var(--text-secondary);
}

.sticky-note small {
  display: block;
  text-align: end;
}

.credits {
  padding: 4px 0;
  border-bottom: 1px solid var(--border);
  overflow-wrap: anywhere;
}

.credits .card {
  margin: 4px 0 12px;
}

.credits dt {
  font-size: var(--font-size-small);
  font-weight: 700;
}

.credits dd {
  margin: 0 0 12px;
  color: var(--text-secondary);
  font-size: var(--font-size-small);
  white-space: pre-line;
}
