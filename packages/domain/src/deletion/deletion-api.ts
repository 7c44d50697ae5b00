export interface DeletionApi {}

export const DELETION_ERROR_STATUS = {} as const;
