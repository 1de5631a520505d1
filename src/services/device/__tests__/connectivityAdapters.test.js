import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createAppState } from '../appState';
import { createNetwork } from '../network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

describe('network', () => {
  test.each([
    [true, true],
    [false, false],
    [null, true],
  ])('with isConnected %p, online is %p', async (isConnected, expectedIsOnline) => {
    NetInfo.refresh.mockResolvedValue({ isConnected, isInternetReachable: false });

    expect(await createNetwork().fetchIsOnline()).toBe(expectedIsOnline);
  });

  test('a subscriber learns of a lost connection', () => {
    const listener = jest.fn();
    createNetwork().subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false });

    expect(listener).toHaveBeenCalledWith(false);
  });

  test('the reachability probe is disabled', () => {
    createNetwork();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });
});

describe('appState', () => {
  test.each([
    ['active', true],
    ['inactive', true],
    ['background', false],
  ])('in the state %s, active is %p', (state, expectedIsActive) => {
    const listener = jest.fn();
    createAppState().subscribe(listener);

    AppState.addEventListener.mock.lastCall[1](state);

    expect(listener).toHaveBeenCalledWith(expectedIsActive);
  });

  test('unsubscribing removes the native listener', () => {
    const subscription = { remove: jest.fn() };
    AppState.addEventListener.mockReturnValueOnce(subscription);
    const unsubscribe = createAppState().subscribe(jest.fn());

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
