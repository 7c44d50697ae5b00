* {
  box-sizing: border-box;
}

html {
  /* Keeps a link's target and a focused field below the sticky header. */
  scroll-padding-top: 80px;
}

body {
  max-width: 34rem;
  margin: 0 auto;
  padding: 0 20px 48px;
  background: var(--background);
  color: var(--text-primary);
  font: var(--font-size-body) / var(--line-height-body) var(--font-body);
  font-variant-numeric: lining-nums;
  overflow-wrap: anywhere;
  text-wrap: pretty;
}

h1,
h2 {
  margin: 24px 0 8px;
  font: var(--font-weight-heading) var(--font-size-h1) / var(--line-height-heading) var(--font-display);
  font-variant-numeric: lining-nums;
}

h2 {
  font-size: var(--font-size-h2);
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
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  align-items: center;
  gap: 10px;
  margin: 0 -20px;
  padding: 12px 20px;
  background: var(--background);
  font:
    min(17px, 4.4vw) / 1.15 'Young Serif',
    Georgia,
    serif;
}

.brand img {
  border-radius: 10px;
}

/* The app name needs the icon's width to fit on two lines. */
@media (max-width: 359px) {
  .brand img {
    display: none;
  }
}

.help-link {
  display: flex;
  flex: none;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  margin-left: auto;
  padding: 0 14px 0 10px;
  border: 1px solid color-mix(in srgb, var(--help) 33%, transparent);
  border-radius: 22px;
  background: var(--help-container);
  color: var(--help);
  font: 700 min(0.875rem, 6vw) var(--font-body);
  text-decoration: none;
}

.help-link::before {
  content: '';
  width: calc(1em + 6px);
  aspect-ratio: 1;
  background: currentColor;
  mask: url('icon-help.svg');
}

.hero {
  margin: 8px 0 24px;
  text-align: center;
  text-wrap: balance;
}

.hero.message {
  margin-top: clamp(0px, 24vh - 136px, 68px);
}

h1 + .hero {
  margin-top: 32px;
}

.hero img {
  display: block;
  height: min(160px, 20vh);
  margin: 0 auto -8px;
}

.hero.message img {
  height: min(220px, 25vh);
}

.hero p {
  margin-top: 0;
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

.card.success {
  background: var(--success-container);
}

.card .list {
  margin: 0 0 -8px;
}

.banner {
  background: var(--success-container);
  color: var(--success);
  font-size: var(--font-size-small);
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
  border-top: 1px solid color-mix(in srgb, var(--text-primary) 14%, transparent);
}

ul.list li::before {
  content: '';
  position: absolute;
  top: calc(0.75em + 6px);
  left: 4px;
  width: 13px;
  height: 13px;
  border-radius: 4px;
  background: var(--accent);
  transform: rotate(45deg);
}
