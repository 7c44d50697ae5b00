export interface ConsentApi {}

export const CONSENT_ERROR_STATUS = {} as const;
