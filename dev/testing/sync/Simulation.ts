import fc from 'fast-check';

import { PREFERENCES_ID } from '../../../common/records/types';
import { isPurged } from '../../../common/sync/tombstones';
import type { SyncRecord } from '../../../common/sync/types';
import { isRestorable } from '../../../src/domain/listings/deletion';
import type { RecordEdit, StoredRecord } from '../../../src/domain/records/types';
import { isActive } from '../../../src/domain/records/workspaceRecords';
import { purgeListings } from '../../../src/store/listings/purgeThunks';
import { getTimestamp } from '../../../src/store/records/recordThunks';
import type { Backup, InMemoryServer } from '../../inMemoryServer/InMemoryServer';
import { NotebookModel } from './NotebookModel';
import { DAY_MS, MINUTE_MS, type TestClock } from './TestClock';
import { loseRequest, loseResponse, type Interceptor, type TestPhone } from './TestPhone';

export const PHONE_COUNT = 3;

const OPERATION_WEIGHTS = {
  createCar: 7,
  editCar: 24,
  editPreferences: 3,
  deleteCar: 7,
  restoreCar: 6,
  purgeCar: 3,
  addPhoto: 3,
  toggleNetwork: 5,
  sync: 18,
  syncLosingRequest: 2,
  syncLosingResponse: 6,
  editDuringPush: 4,
  killDuringSync: 4,
  killDuringEdit: 1,
  skewClock: 2,
  expireDeletions: 1,
  backUpOrRestore: 2,
};
const CLOCK_SKEWS_MS = [0, 2 * MINUTE_MS, -2 * MINUTE_MS, DAY_MS, -DAY_MS];

export interface Operation {
  name: keyof typeof OPERATION_WEIGHTS;
  phoneIndex: number;
  /** Selects among the operation's variants, such as the record and the field. */
  choice: number;
}

export function generateOperations(seed: number, count: number): Operation[] {
  const names = Object.entries(OPERATION_WEIGHTS).flatMap(([name, weight]) =>
    Array(weight).fill(name),
  );
  const operation = fc.record({
    name: fc.constantFrom(...names),
    phoneIndex: fc.nat(PHONE_COUNT - 1),
    choice: fc.nat(),
  });
  return fc.sample(operation, { seed, numRuns: count, unbiased: true });
}

function pickItem<Item>(items: readonly Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}

interface Environment {
  phones: TestPhone[];
  clock: TestClock;
  /** Absent on the real server, whose clock and backups the simulation does not control. */
  inMemoryServer?: InMemoryServer;
  readServerRecords(): Promise<SyncRecord[]>;
}

/** Performs operations on the phones, and tells the model what their users did. */
export class Simulation {
  readonly model = new NotebookModel();
  private readonly phonesWithUnknownClock = new Set<TestPhone>();
  private backup: Backup | undefined;
  private lastNumber = 0;

  constructor(private readonly environment: Environment) {}

  async performOperation({ name, phoneIndex, choice }: Operation) {
    this.environment.clock.advance(2_000 + (choice % MINUTE_MS));
    await this[name](this.environment.phones[phoneIndex], choice);
  }

  private async write(phone: TestPhone, edit: RecordEdit) {
    const previous: Record<string, unknown> = phone.getFields(edit.type, edit.id) ?? {};
    await phone.save(edit);
    const isClockKnown = !this.phonesWithUnknownClock.has(phone);
    for (const [field, value] of Object.entries(edit.fields)) {
      this.model.recordWrite(edit.id, field, {
        value,
        replacedValue: previous[field],
        isClockKnown,
      });
    }
  }

  /** Leaves out the copies that late restores create, which the model does not follow. */
  private pickCarId(
    phone: TestPhone,
    choice: number,
    isEligible: (record: StoredRecord) => boolean,
  ) {
    const cars = [...phone.records.car.values()].filter(
      car => this.model.writes.has(car.id) && isEligible(car),
    );
    return pickItem(cars, choice)?.id;
  }

  private createCar(phone: TestPhone) {
    const id = `car-${++this.lastNumber}`;
    // `dealer` is never edited, so it names the original of a copy.
    const fields = { brand: '大众', series: '帕萨特', dealer: id, guidePrice: 200_000, notes: id };
    return this.write(phone, { type: 'car', id, fields });
  }

  private async editCar(phone: TestPhone, choice: number) {
    const id = this.pickCarId(phone, Math.floor(choice / 4), isActive);
    const number = ++this.lastNumber;
    const variants = [
      { notes: `Note ${number}` },
      { mileageKm: number },
      { guidePrice: 200_000 + number, discount: number },
      { notes: `Note ${number}`, insurance: number },
    ];
    if (id) {
      await this.write(phone, { type: 'car', id, fields: variants[choice % variants.length] });
    }
  }

  private editPreferences(phone: TestPhone, choice: number) {
    const fields = { [choice % 2 ? 'budgetBuy' : 'budgetCar']: ++this.lastNumber };
    return this.write(phone, { type: 'preferences', id: PREFERENCES_ID, fields });
  }

  private async deleteCar(phone: TestPhone, choice: number) {
    const id = this.pickCarId(phone, choice, isActive);
    if (!id) return;
    await this.write(phone, {
      type: 'car',
      id,
      fields: { deletedAt: phone.store.dispatch(getTimestamp()) },
    });
    this.model.lateRestorers.get(id)?.delete(this.environment.phones.indexOf(phone));
  }

  private async restoreCar(phone: TestPhone, choice: number) {
    const id = this.pickCarId(phone, choice, isRestorable);
    if (!id) return;
    await this.write(phone, { type: 'car', id, fields: { deletedAt: null } });
    const serverRecords = await this.environment.readServerRecords();
    if (serverRecords.some(record => record.id === id && isPurged(record))) {
      this.model.recordLateRestore(id, this.environment.phones.indexOf(phone));
    }
  }

  private async purgeCar(phone: TestPhone, choice: number) {
    const id = this.pickCarId(phone, choice, isRestorable);
    if (!id) return;
    await phone.store.dispatch(purgeListings([id]));
    this.model.purgedIds.add(id);
  }

  private async addPhoto(phone: TestPhone, choice: number) {
    const id = this.pickCarId(phone, choice, isActive);
    if (id) this.model.listingIdsByPhotoId.set(await phone.addPhoto(id), id);
  }

  private toggleNetwork({ adapters: { connectivity } }: TestPhone) {
    connectivity.setOnline(!connectivity.isOnline);
  }

  private async sync(phone: TestPhone) {
    await phone.sync();
    if (!phone.state.sync.failure) this.phonesWithUnknownClock.delete(phone);
  }

  private async syncWithFault(phone: TestPhone, path: string, interceptor: Interceptor) {
    phone.interceptOnce(path, interceptor);
    await this.sync(phone);
    phone.interceptor = null;
  }

  private syncLosingRequest(phone: TestPhone, choice: number) {
    return this.syncWithFault(phone, ['/records', '/sync', '/media'][choice % 3], loseRequest);
  }

  private syncLosingResponse(phone: TestPhone, choice: number) {
    return this.syncWithFault(
      phone,
      ['/records', '/records', '/sync', '/media'][choice % 4],
      loseResponse,
    );
  }

  private editDuringPush(phone: TestPhone, choice: number) {
    return this.syncWithFault(phone, '/records', async send => {
      const response = await send();
      await this.editCar(phone, choice);
      return response;
    });
  }

  private async killDuringSync(phone: TestPhone, choice: number) {
    phone.adapters.storage.remainingWriteCount = choice % 5;
    await this.sync(phone);
    await phone.restart();
  }

  private async killDuringEdit(phone: TestPhone, choice: number) {
    phone.adapters.storage.remainingWriteCount = 0;
    await this.editCar(phone, choice).catch(error => expect(error.code).toBe('storageWrite'));
    await phone.restart();
  }

  private skewClock(phone: TestPhone, choice: number) {
    phone.clockSkewMs = CLOCK_SKEWS_MS[choice % CLOCK_SKEWS_MS.length];
    this.phonesWithUnknownClock.add(phone);
  }

  private async expireDeletions() {
    const { clock, inMemoryServer, readServerRecords } = this.environment;
    if (!inMemoryServer) return;
    for (const { id, fields } of await readServerRecords()) {
      if (fields.deletedAt != null) this.model.expiredIds.add(id);
    }
    clock.advance(31 * DAY_MS);
    inMemoryServer.purgeExpiredRecords();
  }

  private backUpOrRestore() {
    const { inMemoryServer } = this.environment;
    if (this.backup) {
      inMemoryServer?.restoreBackup(this.backup);
      this.model.recordBackupRestore();
    }
    this.backup = this.backup ? undefined : inMemoryServer?.createBackup();
  }
}
