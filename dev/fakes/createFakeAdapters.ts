import type { AxiosAdapter } from 'axios';

import type { GeoPoint } from '../../common/records/types';
import type { DeviceAdapters, DeviceViews } from '../../src/device/types';
import { createFakeBilling } from '../FakeBilling';
import { FakeNetwork } from './FakeNetwork';
import { InMemoryPhotoFiles } from './InMemoryPhotoFiles';
import { InMemoryStorage } from './InMemoryStorage';

export interface FakeAdapters extends DeviceAdapters {
  storage: InMemoryStorage;
  connectivity: FakeNetwork;
  photoFiles: InMemoryPhotoFiles;
  /** What the app has handed to the share sheet, oldest first. */
  sharedItems: { name?: string; content?: string }[];
  openedUrls: string[];
}

/** Wulin Square, Hangzhou. */
export const FAKE_POSITION: GeoPoint = { lat: 30.2741, lng: 120.1587 };

export const APP_SETTINGS_URL = 'app-settings:';

const EMPTY_VIEWS: DeviceViews = {
  GradientView: () => null,
  BlurView: () => null,
  PhotoView: () => null,
  DatePicker: () => null,
  MapView: null,
};

/**
 * A fresh, English-language phone in memory, which also runs under plain Node.
 * `transport` is the server that it reaches. Assign to a property to replace one adapter.
 */
export function createFakeAdapters(transport?: AxiosAdapter): FakeAdapters {
  const connectivity = new FakeNetwork();
  const sharedItems: FakeAdapters['sharedItems'] = [];
  const openedUrls: string[] = [];
  let storedToken: string | null = null;

  return {
    sharedItems,
    openedUrls,
    connectivity,
    storage: new InMemoryStorage(),
    photoFiles: new InMemoryPhotoFiles(),
    tokenStorage: {
      getToken: async () => storedToken,
      setToken: async token => {
        storedToken = token;
      },
      removeToken: async () => {
        storedToken = null;
      },
    },
    location: { getCurrentPosition: async () => ({ status: 'located', point: FAKE_POSITION }) },
    photoPicker: { pickPhotos: async () => ({ status: 'cancelled' }) },
    documentPicker: { pickCsvFile: async () => null },
    sharing: {
      shareText: async content => {
        sharedItems.push({ content });
      },
      shareTextFile: async ({ name, content }) => {
        sharedItems.push({ name, content });
      },
      shareViewAsImage: async (_viewRef, name) => {
        sharedItems.push({ name });
      },
    },
    clipboard: { getText: async () => '' },
    locale: { getLanguageTags: () => ['en-GB'] },
    links: {
      openAppSettings: async () => {
        openedUrls.push(APP_SETTINGS_URL);
      },
      openUrl: async url => {
        openedUrls.push(url);
      },
    },
    api: { baseUrl: 'http://127.0.0.1', transport: connectivity.wrapTransport(transport) },
    createBilling: createFakeBilling,
    views: EMPTY_VIEWS,
  };
}
