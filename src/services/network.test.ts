import { DeviceEventEmitter, Platform } from 'react-native';

import { createDeviceNetwork } from './network';

jest.mock('expo-network/build/ExpoNetwork', () =>
  Object.assign(new globalThis.expo.EventEmitter(), { getNetworkStateAsync: jest.fn() }),
);
jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeModule', () => ({
  configure: jest.fn(),
  getCurrentState: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
}));

const expoNetwork = jest.requireMock('expo-network/build/ExpoNetwork');
const netInfo = jest.requireMock(
  '@react-native-community/netinfo/lib/commonjs/internal/nativeModule',
);

function setNativeState(type, cellularGeneration = null) {
  const isConnected = type !== 'NONE';
  expoNetwork.getNetworkStateAsync.mockResolvedValue({ type, isConnected });
  netInfo.getCurrentState.mockImplementation(async (requestedInterface) => ({
    type: requestedInterface ?? type.toLowerCase(),
    isConnected,
    details: { cellularGeneration },
  }));
}

const NATIVE_EVENTS = [
  ['expo-network', () => expoNetwork.emit('onNetworkStateChanged', {})],
  [
    'netinfo',
    () =>
      DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
        type: 'wifi',
        isConnected: true,
      }),
  ],
];

async function addListener() {
  setNativeState('WIFI');
  const listener = jest.fn();
  const removeListener = createDeviceNetwork().addChangeListener(listener);
  // netinfo calls a new listener with the current state.
  await jest.runAllTimersAsync();
  listener.mockClear();
  return { listener, removeListener };
}

it.each([
  ['WIFI', '2g', { isConnected: true, type: 'wifi', is2g: false }],
  ['ETHERNET', null, { isConnected: true, type: 'wifi', is2g: false }],
  ['CELLULAR', '2g', { isConnected: true, type: 'cellular', is2g: true }],
  ['CELLULAR', '4g', { isConnected: true, type: 'cellular', is2g: false }],
  ['CELLULAR', null, { isConnected: true, type: 'cellular', is2g: false }],
  ['VPN', null, { isConnected: true, type: 'other', is2g: false }],
  ['NONE', null, { isConnected: false, type: 'other', is2g: false }],
])('maps type %s with cellular generation %s', async (type, generation, expected) => {
  setNativeState(type, generation);

  expect(await createDeviceNetwork().getState()).toEqual(expected);
});

it('sees a change of generation whose event was missed', async () => {
  setNativeState('CELLULAR', '2g');
  const network = createDeviceNetwork();
  await network.getState();

  setNativeState('CELLULAR', '4g');

  expect((await network.getState()).is2g).toBe(false);
});

describe('when Android reports a lost network that a query still returns', () => {
  let network;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    setNativeState('WIFI');
    network = createDeviceNetwork();
    network.addChangeListener(jest.fn());
    expoNetwork.emit('onNetworkStateChanged', { isConnected: false });
  });

  afterEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('follows the event', async () => {
    expect((await network.getState()).isConnected).toBe(false);
  });

  it('follows the query again after 1 s', async () => {
    await jest.advanceTimersByTimeAsync(1_000);

    expect((await network.getState()).isConnected).toBe(true);
  });

  it('follows the query again after a reconnection event', async () => {
    expoNetwork.emit('onNetworkStateChanged', { isConnected: true });

    expect((await network.getState()).isConnected).toBe(true);
  });
});

it('sends no reachability request', async () => {
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
  setNativeState('CELLULAR', '4g');

  await createDeviceNetwork().getState();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(fetchMock).not.toHaveBeenCalled();
});

it.each(NATIVE_EVENTS)('calls the listener on an event of %s', async (_, emitEvent) => {
  const { listener } = await addListener();

  emitEvent();

  expect(listener).toHaveBeenCalledWith();
});

it.each(NATIVE_EVENTS)('unsubscribes from %s', async (_, emitEvent) => {
  const { listener, removeListener } = await addListener();

  removeListener();
  emitEvent();

  expect(listener).not.toHaveBeenCalled();
});
