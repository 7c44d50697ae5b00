export interface CrisisPorts {}
