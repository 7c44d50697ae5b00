body {
  max-width: 72rem;
  font-size: 1rem;
}

.brand {
  flex-wrap: wrap;
}

.brand h1 {
  flex: 1 0 auto;
  margin: 0;
  font-size: 1.5rem;
}

.brand nav {
  display: flex;
  padding: 4px;
  border-radius: 26px;
  background: var(--surface);
  font-family: var(--font-body);
}

.brand nav a {
  padding: 10px 20px;
  border-radius: 22px;
  color: inherit;
  text-decoration: none;
}

.brand nav a[aria-current='true'] {
  background: var(--primary);
  color: var(--on-primary);
}

.hero {
  margin-top: 14vh;
}

.mailbox {
  display: grid;
  grid-template-columns: 22rem minmax(0, 1fr);
  align-items: start;
  gap: 20px;
}

.message-list {
  max-height: calc(100vh - 144px);
  overflow-y: auto;
}

.message-list a {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: 4px 12px;
  margin-bottom: 8px;
  padding: 14px 16px;
  border-radius: 18px 18px 18px 6px;
  background: var(--surface);
  color: inherit;
  font-weight: 400;
  text-decoration: none;
  outline-offset: -3px;
}

.message-list a[aria-current='true'] {
  background: var(--accent-container);
}

.message-list a > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.message-list time,
.badge {
  justify-self: end;
  font-size: 0.8125rem;
}

.badge {
  padding: 2px 10px;
  border-radius: 12px;
  background: var(--surface-raised);
  font-weight: 700;
}

.message {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--surface-raised);
}

.message header {
  padding: 16px 24px;
  border-bottom: 1px solid var(--border);
}

.message h2 {
  margin: 0;
}

.message iframe {
  display: block;
  width: 100%;
  height: max(34rem, 100vh - 232px);
  border: 0;
}

.bubble {
  max-width: 26rem;
  margin: 24px;
  white-space: pre-wrap;
}

.account {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 24px;
  margin: 8px 0;
}

.account > div {
  flex: 1 1 20rem;
}

.switch {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.switch::before {
  content: '';
  width: 48px;
  height: 28px;
  border-radius: 14px;
  background: radial-gradient(circle at 14px, var(--surface-raised) 10px, transparent 11px) var(--border-strong);
}

.switch[aria-checked='true']::before {
  background: radial-gradient(circle at 34px, var(--on-primary) 10px, transparent 11px) var(--primary);
}

@media (max-width: 48rem) {
  .mailbox {
    grid-template-columns: minmax(0, 1fr);
  }

  .message-list {
    max-height: 14rem;
  }
}
