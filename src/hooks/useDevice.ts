import { createContext, useContext } from 'react';

import type { DeviceAdapters } from '../device/types';

export const DeviceContext = createContext<DeviceAdapters | null>(null);

export function useDevice(): DeviceAdapters {
  const adapters = useContext(DeviceContext);
  if (!adapters) throw new Error('useDevice requires a DeviceContext provider');
  return adapters;
}
