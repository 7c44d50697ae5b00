export interface SharedBooksApi {}

export const SHARED_BOOKS_ERROR_STATUS = {} as const;
