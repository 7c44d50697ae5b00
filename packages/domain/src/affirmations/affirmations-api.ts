export interface AffirmationsApi {}

export const AFFIRMATIONS_ERROR_STATUS = {} as const;
