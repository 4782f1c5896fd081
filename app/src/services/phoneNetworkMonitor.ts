import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import type { NetworkMonitor } from "./types";

export const phoneNetworkMonitor: NetworkMonitor = {
  subscribe(onChange) {
    const handleState = ({ isConnected }: NetworkState) => onChange(isConnected !== false);
    void getNetworkStateAsync().then(handleState);
    const subscription = addNetworkStateListener(handleState);
    return () => subscription.remove();
  },
};
