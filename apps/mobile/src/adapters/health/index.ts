import { Platform } from 'react-native';
import type { HealthPorts } from '../../ports/health-ports';
import { healthConnectStore } from './health-connect-store';
import { healthKitStore } from './health-kit-store';

export function createNativeHealthPorts(): HealthPorts {
  return { healthStore: Platform.OS === 'ios' ? healthKitStore : healthConnectStore };
}
