export interface AffirmationsTables {}
