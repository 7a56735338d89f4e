import type { Generated, GeneratedAlways } from 'kysely';
import type { PlanId } from '../../../common/plans';
import type { PhotoMimeType } from '../../../common/records/enums';
import type { TimestampedFields } from '../../../common/records/merge';
import type { RecordType } from '../../../common/records/types';
import type { Place } from '../places/types';

/** The schema that the migrations create. Queries use camelCase; PostgreSQL has snake_case. */
export interface Tables {
  accounts: {
    id: Generated<string>;
    email: string;
    proExpiresAt: Date | null;
  };
  signInCodes: {
    email: string;
    salt: string;
    codeHash: string;
    attemptCount: number;
    expiresAt: Date;
  };
  sessions: {
    tokenHash: string;
    accountId: string;
    expiresAt: Date;
  };
  activationCodes: {
    codeHash: string;
    planId: PlanId;
    redeemedAt: Date | null;
  };
  workspaces: {
    id: string;
    name: string;
    ownerId: string;
    createdAt: Generated<Date>;
    epoch: Generated<string>;
    revision: Generated<number>;
    listingCount: Generated<number>;
  };
  deletedWorkspaces: {
    id: string;
  };
  members: {
    workspaceId: string;
    accountId: string;
    joinedAt: Generated<Date>;
  };
  invites: {
    codeHash: string;
    workspaceId: string;
    expiresAt: Date;
  };
  records: {
    workspaceId: string;
    type: RecordType;
    id: string;
    /** `workspaceId/id`. */
    key: GeneratedAlways<string>;
    revision: number;
    content: Required<TimestampedFields>;
    /** The size of the record in a pull response. */
    byteCount: number;
    /** The key of a photo's listing, or of a commute's destination. */
    parentKey: string | null;
    isPurged: boolean;
    /** When the server received the deletion, while the record awaits its purge. */
    deletionReceivedAt: Date | null;
  };
  media: {
    workspaceId: string;
    id: string;
    mimeType: PhotoMimeType;
    byteCount: number;
    uploadedAt: Date;
  };
  mapImports: {
    id: string;
    importedAt: Generated<Date>;
  };
  places: Place & {
    /** The place's normalised names, each between two spaces. */
    searchText: string;
    grams: string[];
  };
  rateLimits: {
    key: string;
    points: number;
    /** Milliseconds since the Unix epoch. */
    expire: number | null;
  };
}
