import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../types/device.types';

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google URL on iOS, which the privacy statement rules out.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown. Requests are then attempted, and fail on their own if offline.
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
