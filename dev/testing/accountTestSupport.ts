import { createActivationCodeBilling } from '../../src/services/billing/activationCodeBilling';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { InMemoryServer } from '../inMemoryServer/InMemoryServer';
import { storeSession } from '../storeSession';

export const EMAIL = 'member@example.test';

/** A phone with the production Billing, and the server that it reaches. */
export async function createPhone(account: 'signedOut' | 'free' | 'pro') {
  const server = new InMemoryServer();
  const adapters = createFakeAdapters(server.transport);
  adapters.createBilling = createActivationCodeBilling;
  if (account !== 'signedOut') {
    await storeSession(adapters, server.createSession(EMAIL, { isPro: account === 'pro' }));
  }
  return { server, adapters };
}
