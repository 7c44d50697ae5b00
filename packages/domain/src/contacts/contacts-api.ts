export interface ContactsApi {}

export const CONTACTS_ERROR_STATUS = {} as const;
