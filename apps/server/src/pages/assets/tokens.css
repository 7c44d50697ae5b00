:root {
  color-scheme: light dark;
  /* The face of the page's script comes first, because Indic scripts share joiners and punctuation. */
  --font-script: 'Noto Sans Devanagari';
  --font-indic:
    var(--font-script), 'Noto Sans Devanagari', 'Noto Sans Tamil', 'Noto Sans Telugu', 'Noto Sans Kannada',
    'Noto Sans Bengali';
  --font-display: 'Young Serif', Eczar, var(--font-indic), Georgia, serif;
  --font-body: Figtree, var(--font-indic), system-ui, sans-serif;
  --font-handwriting: Caveat, Kalam, Kavivanar, 'Akaya Telivigala', 'Akaya Kanadaka', Atma, var(--font-body);
  /* Larger text gains as many pixels as body text does from the browser's font size, as in the app. */
  --font-size-h1: calc(1rem + 12px);
  --font-size-h2: calc(1rem + 5px);
  --font-size-body: calc(1rem + 1px);
  --font-size-small: calc(1rem - 1px);
  --font-weight-heading: 400;
  --line-height-heading: 1.25;
  --line-height-body: 1.5;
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

:root:not(:lang(en)) {
  --font-size-h1: calc(1rem + 9px);
  --font-size-h2: calc(1rem + 3px);
  --font-size-body: 1rem;
  --font-size-small: calc(1rem - 2px);
  --line-height-heading: 1.45;
  --line-height-body: 1.6;
}

:root:is(:lang(ta), :lang(te), :lang(kn), :lang(bn)) {
  --font-display: var(--font-body);
  --font-weight-heading: 700;
}

/* With their Marathi shaping rules, Eczar and Noto Sans Devanagari leave conjuncts such as र्ड and ट्र unjoined. */
[lang='mr'] {
  -webkit-locale: 'hi';
  font-language-override: 'HIN';
}

:root:lang(ta) {
  --font-script: 'Noto Sans Tamil';
  --font-size-h1: calc(1rem + 6px);
  --font-size-h2: calc(1rem + 2px);
}

:root:lang(te) {
  --font-script: 'Noto Sans Telugu';
}

:root:lang(kn) {
  --font-script: 'Noto Sans Kannada';
}

:root:lang(bn) {
  --font-script: 'Noto Sans Bengali';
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
