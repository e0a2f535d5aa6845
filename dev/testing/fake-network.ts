import { act } from '@testing-library/react-native';

import type { NetworkService, NetworkState } from '@/services/network';

import type { FakeServer } from './fake-server';

const NETWORK_STATES = {
  wifi: { isConnected: true, type: 'wifi', is2g: false },
  '4g': { isConnected: true, type: 'cellular', is2g: false },
  '2g': { isConnected: true, type: 'cellular', is2g: true },
  offline: { isConnected: false, type: 'other', is2g: false },
} satisfies Record<string, NetworkState>;

export class FakeNetwork implements NetworkService {
  state: NetworkState = NETWORK_STATES.wifi;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly server: FakeServer) {}

  /** Changes what the system reports, and whether requests reach the server. */
  async setConnection(name: keyof typeof NETWORK_STATES): Promise<void> {
    this.state = NETWORK_STATES[name];
    this.server.isReachable = this.state.isConnected;
    await act(async () => this.listeners.forEach((listener) => listener()));
  }

  async getState(): Promise<NetworkState> {
    return this.state;
  }

  addChangeListener(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
