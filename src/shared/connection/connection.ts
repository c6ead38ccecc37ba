import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import type { ConnectionSource } from './types';

export const connection: ConnectionSource = {
  async current() {
    const { type, isConnected, isInternetReachable } = await getNetworkStateAsync();
    return {
      online: !!isConnected && isInternetReachable !== false,
      onWifi: type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET,
    };
  },
  watch(listener) {
    const subscription = addNetworkStateListener(listener);
    return () => subscription.remove();
  },
};
