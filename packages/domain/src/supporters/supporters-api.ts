export interface SupportersApi {}

export const SUPPORTERS_ERROR_STATUS = {} as const;
