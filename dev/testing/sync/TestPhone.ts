import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { v4 as createUuid } from 'uuid';

import type { RecordType } from '../../../common/records/types';
import { getPhotoFileName } from '../../../src/domain/photos/photoFileName';
import type { RecordEdit } from '../../../src/domain/records/types';
import type { ApiSchemas } from '../../../src/services/api/types';
import { startSession } from '../../../src/store/account/signInThunks';
import type { AppStore } from '../../../src/store/createAppStore';
import { selectRecords } from '../../../src/store/records/recordSelectors';
import { getTimestamp, saveRecords } from '../../../src/store/records/recordThunks';
import { selectSyncStatus, selectUnsentCount } from '../../../src/store/sync/syncSelectors';
import { syncNow } from '../../../src/store/sync/syncThunks';
import { selectActiveWorkspaceId } from '../../../src/store/workspaces/workspacesSlice';
import {
  createInvite,
  createWorkspace,
  joinWorkspace,
} from '../../../src/store/workspaces/workspaceThunks';
import { createFakeAdapters } from '../../fakes/createFakeAdapters';
import { openNotebook } from '../../openNotebook';
import { createSession, PNG_BYTES, type TestServer } from './testServers';

/** Stands between the phone and the server. `send` delivers the request. */
export type Interceptor = (
  send: () => Promise<AxiosResponse>,
  config: InternalAxiosRequestConfig,
) => Promise<AxiosResponse>;

export const loseRequest: Interceptor = async (_send, config) => {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
};

export const loseResponse: Interceptor = async (send, config) => {
  await send();
  return loseRequest(send, config);
};

/** The app's real store and sync code on fake adapters, without screens or scheduler. */
export class TestPhone {
  store!: AppStore;
  clockSkewMs = 0;
  interceptor: Interceptor | null = null;
  /** Each request so far, as in "put /records". */
  readonly requests: string[] = [];
  readonly adapters = createFakeAdapters(config => {
    this.requests.push(`${config.method} ${config.url}`);
    const send = () => this.server.transport(config);
    return this.interceptor ? this.interceptor(send, config) : send();
  });

  private constructor(
    private readonly server: TestServer,
    private readonly getTime: () => number,
  ) {}

  /** A fresh install, signed out. */
  static async create(server: TestServer, getTime: () => number = Date.now): Promise<TestPhone> {
    const phone = new TestPhone(server, getTime);
    await phone.restart();
    return phone;
  }

  get state() {
    return this.store.getState();
  }

  get records() {
    return selectRecords(this.state);
  }

  get workspaceId() {
    return selectActiveWorkspaceId(this.state);
  }

  get status() {
    return selectSyncStatus(this.state);
  }

  get unsentCount() {
    return selectUnsentCount(this.state);
  }

  getFields<Type extends RecordType>(type: Type, id: string) {
    return this.records[type].get(id)?.fields;
  }

  /** Only what is in storage survives. */
  async restart() {
    this.adapters.storage.remainingWriteCount = Infinity;
    this.store = await openNotebook(this.adapters, [], () => this.getTime() + this.clockSkewMs);
  }

  /** By default to a new account with Pro. */
  async signIn(options?: Parameters<typeof createSession>[1]): Promise<ApiSchemas['Account']> {
    const session = await createSession(this.server, options);
    await this.store.dispatch(startSession(session));
    return session.account;
  }

  save(...edits: RecordEdit[]) {
    return this.store.dispatch(saveRecords(edits));
  }

  editCar(id: string, fields: Extract<RecordEdit, { type: 'car' }>['fields']) {
    return this.save({ type: 'car', id, fields });
  }

  deleteCar(id: string) {
    return this.editCar(id, { deletedAt: this.store.dispatch(getTimestamp()) });
  }

  async addPhoto(listingId: string, bytes: Uint8Array = PNG_BYTES): Promise<string> {
    const id = createUuid();
    await this.adapters.photoFiles.writeFile(getPhotoFileName(id, 'image/png'), bytes);
    await this.save({
      type: 'photo',
      id,
      fields: { listingId, position: 0, mimeType: 'image/png' },
    });
    return id;
  }

  getPhotoFile(photoId: string) {
    return this.adapters.photoFiles.files.get(getPhotoFileName(photoId, 'image/png'));
  }

  sync() {
    return this.store.dispatch(syncNow());
  }

  /** Applies `interceptor` to the next request whose path starts with `path`. */
  interceptOnce(path: string, interceptor: Interceptor) {
    this.interceptor = (send, config) => {
      if (!config.url?.startsWith(path)) return send();
      this.interceptor = null;
      return interceptor(send, config);
    };
  }

  /** Accepts the first sync. */
  enableSync(name = 'Our home') {
    return this.store.dispatch(createWorkspace(this.workspaceId, name));
  }

  async join(owner: TestPhone) {
    const { code } = await owner.store.dispatch(createInvite(owner.workspaceId));
    await this.store.dispatch(joinWorkspace(code));
  }
}

/** Syncs the phones one after the other. */
export async function syncInOrder(...phones: TestPhone[]) {
  for (const phone of phones) await phone.sync();
}

/** Phones of different accounts in one workspace, in sync. The first is the owner's. */
export async function createSharingPhones(
  server: TestServer,
  { phoneCount = 2, edits = [] as RecordEdit[], getTime = Date.now } = {},
): Promise<TestPhone[]> {
  const phones = await Promise.all(
    Array.from({ length: phoneCount }, () => TestPhone.create(server, getTime)),
  );
  for (const phone of phones) await phone.signIn();
  const [owner, ...members] = phones;
  await owner.save(...edits);
  await owner.enableSync();
  for (const member of members) await member.join(owner);
  await syncInOrder(...phones);
  return phones;
}
