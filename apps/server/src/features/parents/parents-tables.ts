export interface ParentsTables {}
