import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../services/Network';

export function createNetwork(): Network {
  // By default, iOS polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while unknown, which must not block requests.
    onChange: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
