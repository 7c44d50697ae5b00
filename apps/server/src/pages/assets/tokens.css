@font-face {
  font-family: 'Young Serif';
  font-display: swap;
  src: url('young-serif-latin-400-normal.woff2');
}
@font-face {
  font-family: Figtree;
  font-weight: 400;
  font-display: swap;
  src: url('figtree-latin-400-normal.woff2');
}
@font-face {
  font-family: Figtree;
  font-weight: 700;
  font-display: swap;
  src: url('figtree-latin-700-normal.woff2');
}
@font-face {
  font-family: Caveat;
  font-weight: 500;
  font-display: swap;
  /* Caveat is small for its font size, and the fallback for other scripts is not. */
  size-adjust: 140%;
  src: url('caveat-latin-500-normal.woff2');
}

:root {
  color-scheme: light dark;
  --font-display: 'Young Serif', Georgia, serif;
  --font-body: Figtree, system-ui, sans-serif;
  --font-handwriting: Caveat, system-ui, sans-serif;
  --radius-card: 24px 24px 24px 6px;
  --radius-button: 28px 28px 28px 6px;
  --background: #fbf3e4;
  --surface: #f3e6cf;
  --surface-raised: #fffbf2;
  --text-primary: #1c2b2d;
  --text-secondary: #535d5a;
  --border: #e3d4b8;
  --border-strong: #827b69;
  --primary: #14474a;
  --primary-pressed: #0c3234;
  --on-primary: #fff8ea;
  --accent: #f8b630;
  --accent-container: #fce3a4;
  --link: #14605c;
  --help: #922f1c;
  --help-container: #ffe6da;
  --success: #1b6650;
  --success-container: #d5eada;
  --error: #a62b24;
  --error-container: #fcdfd7;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f1d26;
    --surface: #192c37;
    --surface-raised: #223945;
    --text-primary: #f8eedc;
    --text-secondary: #afbdbe;
    --border: #2b424e;
    --border-strong: #7a9099;
    --primary: #f8be4a;
    --primary-pressed: #dda22e;
    --on-primary: #1c2b2d;
    --accent: #f8be4a;
    --accent-container: #4a382c;
    --link: #8fd8c6;
    --help: #ffcdb9;
    --help-container: #48292a;
    --success: #9bddc2;
    --success-container: #173e3a;
    --error: #ffac9c;
    --error-container: #48252a;
  }
}
