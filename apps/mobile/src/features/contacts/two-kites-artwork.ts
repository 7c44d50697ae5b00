import source from './two-kites.svg';

export const TWO_KITES_ARTWORK = { source, aspectRatio: 200 / 160 };
