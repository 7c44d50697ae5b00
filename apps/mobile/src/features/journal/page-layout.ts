/** Of the two corners opposite the spine. */
export const PAGE_CORNER_RADIUS = 12;

export const pageShape = { borderTopRightRadius: PAGE_CORNER_RADIUS, borderBottomRightRadius: PAGE_CORNER_RADIUS };

/** Text starts to the right of the margin line of lined paper. */
export const pagePadding = { paddingLeft: 44, paddingRight: 14 };
