import NetInfo from '@react-native-community/netinfo';
import type { Connection } from '../types/nutrition.type';

/** Tracks the network state that the OS reports. An unknown state counts as online. */
export function watchDeviceConnection(): Connection {
  // By default, netinfo polls a Google URL to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let isOnline = true;
  NetInfo.addEventListener(({ isConnected }) => {
    isOnline = isConnected !== false;
  });
  return { isOnline: () => isOnline, subscribe: NetInfo.addEventListener };
}
