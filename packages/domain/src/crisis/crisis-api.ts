export interface CrisisApi {}

export const CRISIS_ERROR_STATUS = {} as const;
