import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkMonitor } from '../../ports/network-monitor';

export const nativeNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // An unknown state counts as online: the request itself then reports a failure.
    const reportState = ({ isConnected }: NetworkState) => listener(isConnected !== false);
    const subscription = addNetworkStateListener(reportState);
    void getNetworkStateAsync().then(reportState);
    return () => subscription.remove();
  },
};
