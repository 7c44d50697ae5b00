export interface ChatApi {}

export const CHAT_ERROR_STATUS = {} as const;
