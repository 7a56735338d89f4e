import type { RecordEdit } from '../../../src/domain/records/types';
import { InMemoryServer } from '../../inMemoryServer/InMemoryServer';
import { buildCar } from '../../recordBuilders';
import { MINUTE_MS, TestClock } from './TestClock';
import { createSharingPhones } from './TestPhone';

/** An owner and a member whose phones have synced `edits` through the in-memory server a minute ago. */
export async function setUpCouple(edits: RecordEdit[] = [buildCar('car')]) {
  const clock = new TestClock();
  const server = new InMemoryServer(clock.getTime);
  const [owner, member] = await createSharingPhones(server, { edits, getTime: clock.getTime });
  clock.advance(MINUTE_MS);
  return { clock, server, owner, member };
}
