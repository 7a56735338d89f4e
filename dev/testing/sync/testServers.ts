import { randomUUID } from 'node:crypto';

import axios, { getAdapter, type AxiosAdapter } from 'axios';

import { startServerProcess } from '../../../server/dev/serverProcess';
import type { ApiSchemas } from '../../../src/services/api/types';

/** The in-memory server or the real one. Both have the dev routes. */
export interface TestServer {
  transport: AxiosAdapter;
}

/** A 1 by 1 PNG, which the real server can decode. */
export const PNG_BYTES = new Uint8Array(
  Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
    'base64',
  ),
);

/** Starts the real server on loopback, with its own database. */
export async function startRealServer(): Promise<TestServer & { stop(): Promise<unknown> }> {
  const { url, stop } = await startServerProcess();
  const sendRequest = getAdapter('fetch');
  return { transport: config => sendRequest({ ...config, baseURL: url }), stop };
}

export function generateEmail(): string {
  return `${randomUUID()}@example.test`;
}

export async function createSession(
  { transport }: TestServer,
  { email = generateEmail(), isPro = true } = {},
): Promise<ApiSchemas['SignInResult']> {
  return (await axios.post('/dev/sessions', { email, isPro }, { adapter: transport })).data;
}
