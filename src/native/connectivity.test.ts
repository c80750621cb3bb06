import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

describe('createConnectivity', () => {
  it('disables the reachability request', () => {
    createConnectivity();

    const [configuration] = NetInfo.configure.mock.lastCall;
    expect(configuration.reachabilityShouldRun()).toBe(false);
  });

  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('converts isConnected=%s to isOnline=%s', (isConnected, isOnline) => {
    const listener = jest.fn();
    createConnectivity().subscribe(listener);

    const [emitState] = NetInfo.addEventListener.mock.lastCall;
    emitState({ isConnected, isInternetReachable: false });

    expect(listener.mock.calls).toEqual([[isOnline]]);
  });
});
