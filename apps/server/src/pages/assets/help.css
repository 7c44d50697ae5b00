/* The colors of the app's crisis screen. */
:root {
  --background: #e3efe2;
  --surface: var(--surface-raised);
  --primary: #17624f;
  --primary-pressed: #104a3b;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #10282a;
    --primary: #9bddc2;
    --primary-pressed: #7fc9ab;
  }
}

h1 {
  margin-top: 8px;
}

.card {
  margin: 8px 0;
  padding: 16px;
}

.call-card {
  display: block;
  margin-top: 16px;
  padding: 16px;
  border-radius: var(--radius-card);
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 400;
  text-decoration: none;
}

.call-card .number {
  display: block;
  font: 32px / 1.25 var(--font-display);
  font-family: 'Young Serif', Georgia, serif;
  font-variant-numeric: lining-nums;
}

.call-card .number.short {
  background: url('illustration-help.svg') right 0 top -0.15em / auto 1.5em no-repeat;
  font-size: min(58px, 15vw);
}

.call-card .button {
  background: var(--on-primary);
  color: var(--primary);
}

.details {
  font-size: var(--font-size-small);
}
