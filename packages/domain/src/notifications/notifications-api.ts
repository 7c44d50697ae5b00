export interface NotificationsApi {}

export const NOTIFICATIONS_ERROR_STATUS = {} as const;
