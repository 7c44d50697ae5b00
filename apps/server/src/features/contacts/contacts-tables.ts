export interface ContactsTables {}
