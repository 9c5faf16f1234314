import * as NetInfo from '@react-native-community/netinfo';

import type { Network, NetworkState } from '@/types/system';

function convertState({ isConnected, type }: NetInfo.NetInfoState): NetworkState {
  // Not `isInternetReachable`: an AI server on the local network needs no internet access.
  return { isOnline: isConnected === true, isWifi: type === NetInfo.NetInfoStateType.wifi };
}

export function createDeviceNetwork(): Network {
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    getState: async () => convertState(await NetInfo.fetch()),
    addChangeListener: (listener) =>
      NetInfo.addEventListener((state) => listener(convertState(state))),
  };
}
