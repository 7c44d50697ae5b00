export interface CrisisTables {}
