import type { AxiosAdapter } from 'axios';
import { addYears } from 'date-fns/addYears';
import cloneDeep from 'lodash/cloneDeep';
import { v4 as createUuid } from 'uuid';

import type { PlanId } from '../../common/plans';
import type { operations } from '../../src/services/api/schema.generated';
import type { ApiSchemas } from '../../src/services/api/types';
import { accountRoutes } from './accountRoutes';
import { createTransport } from './createTransport';
import { createDevRoutes } from './devRoutes';
import { mediaRoutes } from './mediaRoutes';
import { purgeExpiredRecords, recordRoutes } from './recordRoutes';
import type { OperationRoute, Route } from './route';
import { generateCode, normalizeCode, ServerState } from './serverState';
import { workspaceRoutes } from './workspaceRoutes';

export type Backup = ServerState['workspaces'];

/**
 * The API for tests: accounts, entitlements, workspaces, sync and media, without rate limits.
 * Pass `transport` to `createFakeAdapters`. Import, places and routes are added with `addRoute`.
 */
export class InMemoryServer {
  readonly state: ServerState;
  readonly transport: AxiosAdapter;
  private readonly routes: Route[] = Object.values({
    ...accountRoutes,
    ...workspaceRoutes,
    ...recordRoutes,
    ...mediaRoutes,
  });

  constructor(getTime: () => number = Date.now) {
    this.state = new ServerState(getTime);
    this.transport = createTransport(this.state, this.routes);
    this.routes.push(...createDevRoutes(this));
  }

  /** Takes precedence over an existing route with the same method and path. Returns the function that removes it. */
  addRoute<Operation extends keyof operations>(route: OperationRoute<Operation>): () => void {
    this.routes.unshift(route);
    return () => this.routes.splice(this.routes.indexOf(route), 1);
  }

  /** Signs in without a code. */
  createSession(email: string, { isPro = false } = {}): ApiSchemas['SignInResult'] {
    if (isPro) this.setPro(email, true);
    return this.state.createSession(email);
  }

  setPro(email: string, isPro: boolean): ApiSchemas['Entitlement'] {
    const account = this.state.findOrCreateAccount(email);
    account.proExpiresAt = addYears(this.state.getTime(), isPro ? 1 : 0).toISOString();
    return this.state.getEntitlement(account);
  }

  /** The code that the real server would have mailed. */
  getLastSignInCode(email: string): string | undefined {
    return this.state.signInCodesByEmail.get(email);
  }

  createActivationCode(planId: PlanId): string {
    const code = generateCode(4);
    this.state.activationCodes.set(normalizeCode(code), { planId, isUsed: false });
    return code;
  }

  /** Runs the purge that the real server runs periodically. */
  purgeExpiredRecords(): void {
    this.state.workspaces.forEach(workspace => purgeExpiredRecords(this.state, workspace));
  }

  /** Copies the workspaces, with their members, records and media. */
  createBackup(): Backup {
    return cloneDeep(this.state.workspaces);
  }

  /** Like the restore procedure, it gives every workspace a new epoch. */
  restoreBackup(backup: Backup): void {
    this.state.workspaces = cloneDeep(backup);
    this.state.workspaces.forEach(workspace => {
      workspace.epoch = createUuid();
    });
  }
}
