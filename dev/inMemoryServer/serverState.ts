import { v4 as createUuid } from 'uuid';

import type { PlanId } from '../../common/plans';
import type { SyncRecord } from '../../common/sync/types';
import type { ApiSchemas } from '../../src/services/api/types';

export interface Account {
  id: string;
  email: string;
  proExpiresAt: string | null;
}

export interface MediaFile {
  mimeType: string;
  bytes: Uint8Array;
}

export interface Workspace {
  id: string;
  name: string;
  ownerId: string;
  createdAt: string;
  epoch: string;
  revision: number;
  listingCount: number;
  members: { account: Account; joinedAt: string }[];
  /** By type and id, in ascending order of revision. */
  records: Map<string, SyncRecord>;
  /** When each deleted record's deletion arrived, by type and id. */
  deletionTimes: Map<string, number>;
  media: Map<string, MediaFile>;
}

/** What the real server keeps in its database. */
export class ServerState {
  readonly accountsByEmail = new Map<string, Account>();
  readonly accountsByToken = new Map<string, Account>();
  readonly signInCodesByEmail = new Map<string, string>();
  readonly activationCodes = new Map<string, { planId: PlanId; isUsed: boolean }>();
  readonly invites = new Map<string, { workspaceId: string; expiresAt: string }>();
  readonly deletedWorkspaceIds = new Set<string>();
  workspaces = new Map<string, Workspace>();

  constructor(readonly getTime: () => number) {}

  getTimestamp(): string {
    return new Date(this.getTime()).toISOString();
  }

  findOrCreateAccount(email: string): Account {
    const account = this.accountsByEmail.get(email) ?? {
      id: createUuid(),
      email,
      proExpiresAt: null,
    };
    this.accountsByEmail.set(email, account);
    return account;
  }

  getEntitlement({ proExpiresAt }: Account): ApiSchemas['Entitlement'] {
    return {
      isPro: proExpiresAt !== null && proExpiresAt > this.getTimestamp(),
      expiresAt: proExpiresAt,
    };
  }

  createSession(email: string): ApiSchemas['SignInResult'] {
    const account = this.findOrCreateAccount(email);
    const token = createUuid();
    this.accountsByToken.set(token, account);
    return { token, account: { id: account.id, email }, entitlement: this.getEntitlement(account) };
  }

  deleteWorkspace(workspaceId: string): void {
    this.workspaces.delete(workspaceId);
    this.deletedWorkspaceIds.add(workspaceId);
  }
}

/** Returns groups of four characters, such as 7A2B-09CD-3F8A. */
export function generateCode(groupCount: number): string {
  return Array.from({ length: groupCount }, () => createUuid().slice(0, 4).toUpperCase()).join('-');
}

export function normalizeCode(code: string): string {
  return code.replace(/[\s-]/g, '').toUpperCase();
}
