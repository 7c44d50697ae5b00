/*
 * A browser downloads a file only when the page has a character in its unicode-range.
 * size-adjust gives the handwriting faces the same apparent size.
 */

@font-face {
  font-family: 'Young Serif';
  font-weight: 400;
  font-display: swap;
  src: url('young-serif-latin-ext-400-normal.woff2');
  unicode-range: U+0100-024F, U+1E00-1EFF;
}
@font-face {
  font-family: Figtree;
  font-weight: 400;
  font-display: swap;
  src: url('figtree-latin-ext-400-normal.woff2');
  unicode-range: U+0100-024F, U+1E00-1EFF;
}
@font-face {
  font-family: Figtree;
  font-weight: 700;
  font-display: swap;
  src: url('figtree-latin-ext-700-normal.woff2');
  unicode-range: U+0100-024F, U+1E00-1EFF;
}
@font-face {
  font-family: Caveat;
  font-weight: 500;
  font-display: swap;
  size-adjust: 140%;
  src: url('caveat-latin-ext-500-normal.woff2');
  unicode-range: U+0100-024F, U+1E00-1EFF;
}

@font-face {
  font-family: 'Young Serif';
  font-weight: 400;
  font-display: swap;
  src: url('young-serif-latin-400-normal.woff2');
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC;
}
@font-face {
  font-family: Figtree;
  font-weight: 400;
  font-display: swap;
  src: url('figtree-latin-400-normal.woff2');
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC;
}
@font-face {
  font-family: Figtree;
  font-weight: 700;
  font-display: swap;
  src: url('figtree-latin-700-normal.woff2');
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC;
}
@font-face {
  font-family: Caveat;
  font-weight: 500;
  font-display: swap;
  size-adjust: 140%;
  src: url('caveat-latin-500-normal.woff2');
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC;
}

@font-face {
  font-family: Eczar;
  font-weight: 600;
  font-display: swap;
  src: url('eczar-devanagari-600-normal.woff2');
  unicode-range: U+0900-097F, U+200C-200D;
}
@font-face {
  font-family: 'Noto Sans Devanagari';
  font-weight: 400;
  font-display: swap;
  src: url('noto-sans-devanagari-devanagari-400-normal.woff2');
  unicode-range: U+0900-097F, U+200C-200D;
}
@font-face {
  font-family: 'Noto Sans Devanagari';
  font-weight: 700;
  font-display: swap;
  src: url('noto-sans-devanagari-devanagari-700-normal.woff2');
  unicode-range: U+0900-097F, U+200C-200D;
}
@font-face {
  font-family: Kalam;
  font-weight: 400;
  font-display: swap;
  src: url('kalam-devanagari-400-normal.woff2');
  unicode-range: U+0900-097F, U+200C-200D;
}

@font-face {
  font-family: 'Noto Sans Tamil';
  font-weight: 400;
  font-display: swap;
  src: url('noto-sans-tamil-tamil-400-normal.woff2');
  unicode-range: U+0B80-0BFF, U+200C-200D;
}
@font-face {
  font-family: 'Noto Sans Tamil';
  font-weight: 700;
  font-display: swap;
  src: url('noto-sans-tamil-tamil-700-normal.woff2');
  unicode-range: U+0B80-0BFF, U+200C-200D;
}
@font-face {
  font-family: Kavivanar;
  font-weight: 400;
  font-display: swap;
  src: url('kavivanar-tamil-400-normal.woff2');
  unicode-range: U+0B80-0BFF, U+200C-200D;
}

@font-face {
  font-family: 'Noto Sans Telugu';
  font-weight: 400;
  font-display: swap;
  src: url('noto-sans-telugu-telugu-400-normal.woff2');
  unicode-range: U+0C00-0C7F, U+200C-200D;
}
@font-face {
  font-family: 'Noto Sans Telugu';
  font-weight: 700;
  font-display: swap;
  src: url('noto-sans-telugu-telugu-700-normal.woff2');
  unicode-range: U+0C00-0C7F, U+200C-200D;
}
@font-face {
  font-family: 'Akaya Telivigala';
  font-weight: 400;
  font-display: swap;
  size-adjust: 115%;
  src: url('akaya-telivigala-telugu-400-normal.woff2');
  unicode-range: U+0C00-0C7F, U+200C-200D;
}

@font-face {
  font-family: 'Noto Sans Kannada';
  font-weight: 400;
  font-display: swap;
  src: url('noto-sans-kannada-kannada-400-normal.woff2');
  unicode-range: U+0C80-0CFF, U+200C-200D;
}
@font-face {
  font-family: 'Noto Sans Kannada';
  font-weight: 700;
  font-display: swap;
  src: url('noto-sans-kannada-kannada-700-normal.woff2');
  unicode-range: U+0C80-0CFF, U+200C-200D;
}
@font-face {
  font-family: 'Akaya Kanadaka';
  font-weight: 400;
  font-display: swap;
  size-adjust: 115%;
  src: url('akaya-kanadaka-kannada-400-normal.woff2');
  unicode-range: U+0C80-0CFF, U+200C-200D;
}

@font-face {
  font-family: 'Noto Sans Bengali';
  font-weight: 400;
  font-display: swap;
  src: url('noto-sans-bengali-bengali-400-normal.woff2');
  unicode-range: U+0964-0965, U+0980-09FF, U+200C-200D;
}
@font-face {
  font-family: 'Noto Sans Bengali';
  font-weight: 700;
  font-display: swap;
  src: url('noto-sans-bengali-bengali-700-normal.woff2');
  unicode-range: U+0964-0965, U+0980-09FF, U+200C-200D;
}
@font-face {
  font-family: Atma;
  font-weight: 400;
  font-display: swap;
  src: url('atma-bengali-400-normal.woff2');
  unicode-range: U+0964-0965, U+0980-09FF, U+200C-200D;
}
