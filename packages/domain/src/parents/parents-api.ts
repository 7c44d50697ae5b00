export interface ParentsApi {}

export const PARENTS_ERROR_STATUS = {} as const;
