import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { PlanId } from '../../common/plans';
import { API_URL } from './addresses';
import { fillField, pressButton, runAndRestart } from './preview';

export function generateEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.test`;
}

async function postDevRoute(page: Page, path: string, data: object) {
  const response = await page.request.post(`${API_URL}/dev/${path}`, {
    data,
    failOnStatusCode: true,
  });
  return response.json();
}

/** Grants or lapses Pro on the server. The app learns of it with its next request. */
export function setPro(page: Page, email: string, isPro: boolean) {
  return postDevRoute(page, 'pro', { email, isPro });
}

export async function createActivationCode(page: Page, planId: PlanId): Promise<string> {
  return (await postDevRoute(page, 'activation-codes', { planId })).code;
}

async function readSignInCode(page: Page, email: string): Promise<string> {
  const response = await page.request.get(`${API_URL}/dev/mail`, { params: { email } });
  return (await response.json()).mail.code;
}

/** Restarts the open app, signed in without a code. Returns the account's address. */
export async function signIn(page: Page, { email = generateEmail(), isPro = true } = {}) {
  const result = await postDevRoute(page, 'sessions', { email, isPro });
  await runAndRestart(page, () =>
    page.evaluate(value => window.preview.startSession(value), result),
  );
  return email;
}

/** Completes the sign-in screen, which must be open, with the mailed code. */
export async function completeSignIn(page: Page, email: string) {
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await fillField(page, 'Email', email);
  await pressButton(page, 'Send code');
  await expect(codeField).toBeVisible();
  await codeField.fill(await readSignInCode(page, email));
  await expect(codeField).toBeHidden();
}
