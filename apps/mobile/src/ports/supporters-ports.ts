export interface SupportersPorts {}
