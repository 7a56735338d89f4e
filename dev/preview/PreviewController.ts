import { getAdapter } from 'axios';

import type { GeoPoint } from '../../common/records/types';
import type { DeviceAdapters } from '../../src/device/types';
import type { RecordEdit } from '../../src/domain/records/types';
import type { ApiSchemas } from '../../src/services/api/types';
import { createActivationCodeBilling } from '../../src/services/billing/activationCodeBilling';
import type { DeviceSettings } from '../../src/store/settings/settingsSlice';
import { saveSettings } from '../../src/store/settings/settingsThunks';
import { createFakeAdapters, FAKE_POSITION } from '../fakes/createFakeAdapters';
import { openNotebook } from '../openNotebook';
import { SAMPLE_CITY_CODE, SAMPLE_RECORDS } from '../sampleData/sampleRecords';
import { storeSession } from '../storeSession';
import { BrowserPhotoFiles } from './BrowserPhotoFiles';
import { browserDocumentPicker, browserSharing, pickBrowserPhotos } from './browserFiles';
import { BrowserStorage, browserTokenStorage } from './BrowserStorage';
import { browserViews } from './browserViews';

export type Permission = 'location' | 'photos';

/** The simulated phone behind the browser preview, and the switches of the dev panel. */
export class PreviewController {
  readonly deniedPermissions = new Set<Permission>();
  readonly storage = new BrowserStorage();
  readonly fakes = createFakeAdapters(getAdapter('xhr'));
  readonly adapters: DeviceAdapters;
  position: GeoPoint = FAKE_POSITION;

  private constructor(
    readonly apiUrl: string,
    private readonly photoFiles: BrowserPhotoFiles,
    private readonly renderApp: (adapters: DeviceAdapters) => void,
  ) {
    this.adapters = {
      ...this.fakes,
      photoFiles,
      storage: this.storage,
      tokenStorage: browserTokenStorage,
      location: {
        getCurrentPosition: async () =>
          this.deniedPermissions.has('location')
            ? { status: 'denied' }
            : { status: 'located', point: this.position },
      },
      photoPicker: {
        pickPhotos: async (_source, maxCount) =>
          this.deniedPermissions.has('photos') ? { status: 'denied' } : pickBrowserPhotos(maxCount),
      },
      documentPicker: browserDocumentPicker,
      sharing: { ...this.fakes.sharing, ...browserSharing },
      clipboard: { getText: () => navigator.clipboard.readText() },
      locale: { getLanguageTags: () => [...navigator.languages] },
      api: { ...this.fakes.api, baseUrl: apiUrl },
      createBilling: createActivationCodeBilling,
      views: browserViews,
    };
  }

  static async create(
    apiUrl: string,
    renderApp: (adapters: DeviceAdapters) => void,
  ): Promise<PreviewController> {
    return new PreviewController(apiUrl, await BrowserPhotoFiles.open(), renderApp);
  }

  restartApp(): void {
    this.renderApp(this.adapters);
  }

  setOnline(isOnline: boolean): void {
    this.fakes.connectivity.setOnline(isOnline);
  }

  setPermissionDenied(permission: Permission, isDenied: boolean): void {
    if (isDenied) this.deniedPermissions.add(permission);
    else this.deniedPermissions.delete(permission);
  }

  /** Saves into the active workspace, then restarts the app so that it reads the result. */
  async seed(edits: readonly RecordEdit[], settings: Partial<DeviceSettings> = {}): Promise<void> {
    const store = await openNotebook(this.adapters, edits);
    await store.dispatch(saveSettings(settings));
    this.restartApp();
  }

  async startSession(result: ApiSchemas['SignInResult']): Promise<void> {
    await storeSession(this.adapters, result);
    this.restartApp();
  }

  loadSampleData(): Promise<void> {
    return this.seed(SAMPLE_RECORDS, { cityCode: SAMPLE_CITY_CODE });
  }

  async resetToFreshInstall(): Promise<void> {
    await Promise.all([
      this.storage.clear(),
      this.photoFiles.clear(),
      browserTokenStorage.removeToken(),
    ]);
    window.location.reload();
  }
}
