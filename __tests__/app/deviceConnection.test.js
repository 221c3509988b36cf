import { DeviceEventEmitter, NativeModules } from 'react-native';
import { watchDeviceConnection } from '../../src/services/connection.service';

const emitNetworkState = isConnected =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    type: isConnected ? 'wifi' : 'none',
    isConnected,
  });

beforeEach(() => {
  jest.useFakeTimers();
  // Only netinfo's native module is mocked, so its reachability code is under test.
  NativeModules.RNCNetInfo.getCurrentState.mockReturnValue(
    new Promise(() => {}),
  );
  globalThis.fetch = jest.fn(() => new Promise(() => {}));
});

test('counts as online until the OS reports a state', () => {
  expect(watchDeviceConnection().isOnline()).toBe(true);
});

test('updates isOnline before it notifies a subscriber', () => {
  const connection = watchDeviceConnection();
  const states = [];
  connection.subscribe(() => states.push(connection.isOnline()));
  emitNetworkState(false);
  emitNetworkState(true);
  expect(states).toEqual([false, true]);
});

test('sends no reachability probe', () => {
  watchDeviceConnection();
  emitNetworkState(true);
  jest.advanceTimersByTime(120_000);
  expect(fetch).not.toHaveBeenCalled();
});
