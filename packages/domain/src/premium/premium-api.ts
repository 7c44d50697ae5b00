export interface PremiumApi {}

export const PREMIUM_ERROR_STATUS = {} as const;
