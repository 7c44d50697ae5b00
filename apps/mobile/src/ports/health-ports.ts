export interface HealthPorts {}
