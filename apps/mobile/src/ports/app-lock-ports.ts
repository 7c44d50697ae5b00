export interface AppLockPorts {}
