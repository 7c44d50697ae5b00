export interface SupportersTables {}
