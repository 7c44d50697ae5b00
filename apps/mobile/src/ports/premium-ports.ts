export interface PremiumPorts {}
