import { AxiosError, type AxiosAdapter } from 'axios';

import type { Connectivity } from '../../src/device/types';

/** Connectivity with a switch. A transport that it wraps fails while the switch is off. */
export class FakeNetwork implements Connectivity {
  isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  subscribe(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }

  /** Without `transport`, no server is reachable. */
  wrapTransport(transport?: AxiosAdapter): AxiosAdapter {
    return async config => {
      if (!this.isOnline || !transport) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      return transport(config);
    };
  }
}
