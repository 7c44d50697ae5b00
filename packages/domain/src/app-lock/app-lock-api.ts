export interface AppLockApi {}

export const APP_LOCK_ERROR_STATUS = {} as const;
