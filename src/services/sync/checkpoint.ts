import type { KeyValueStorage } from '../../device/types';
import { readDocument, writeDocument } from '../storage/documents';

/** How far the phone has read a workspace. A cursor means nothing in another epoch. */
export interface Checkpoint {
  /** Null before the first response. */
  epoch: string | null;
  cursor: number;
}

function getCheckpointKey(workspaceId: string): string {
  return `checkpoint/${workspaceId}`;
}

export async function readCheckpoint(
  storage: KeyValueStorage,
  workspaceId: string,
): Promise<Checkpoint> {
  const checkpoint = await readDocument<Checkpoint>(storage, getCheckpointKey(workspaceId));
  return checkpoint ?? { epoch: null, cursor: 0 };
}

export function writeCheckpoint(
  storage: KeyValueStorage,
  workspaceId: string,
  checkpoint: Checkpoint,
): Promise<void> {
  return writeDocument(storage, getCheckpointKey(workspaceId), checkpoint);
}

/** Makes the next pull start from the beginning. */
export async function resetCursor(storage: KeyValueStorage, workspaceId: string): Promise<void> {
  await writeCheckpoint(storage, workspaceId, {
    ...(await readCheckpoint(storage, workspaceId)),
    cursor: 0,
  });
}
