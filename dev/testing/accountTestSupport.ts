import { fireEvent, screen } from '@testing-library/react-native';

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

/** Presses the last match, which is the one in a sheet if a sheet is open. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1)!);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
