import axios from 'axios';
import { useState, type ReactElement } from 'react';

import { PLAN_IDS, type PlanId } from '../../common/plans';
import { getAuthorizationHeaders } from '../../src/services/api/client';
import { FakeBilling } from '../FakeBilling';
import type { PreviewController } from './PreviewController';

interface Props {
  controller: PreviewController;
}

export function AccountControls({ controller }: Props): ReactElement {
  const [output, setOutput] = useState('');
  const baseURL = controller.apiUrl;

  async function setPro(isPro: boolean): Promise<string> {
    const token = await controller.adapters.tokenStorage.getToken();
    if (!token) return 'Sign in first, in Settings.';
    const apiClient = axios.create({ baseURL, headers: getAuthorizationHeaders(token) });
    await new FakeBilling(apiClient).setPro(isPro);
    // The app reloads its entitlement when it reconnects.
    if (controller.fakes.connectivity.isOnline) {
      controller.setOnline(false);
      setTimeout(() => controller.setOnline(true));
    }
    return isPro ? 'Pro is granted for a year.' : 'Pro has lapsed.';
  }

  async function readLastMail(): Promise<string> {
    const { mail } = (await axios.get('/dev/mail', { baseURL })).data;
    return mail ? `To ${mail.to}: ${mail.subject}` : 'No mail has been sent.';
  }

  async function createActivationCode(planId: PlanId): Promise<string> {
    return (await axios.post('/dev/activation-codes', { planId }, { baseURL })).data.code;
  }

  function showResult(result: Promise<string>): void {
    result.then(setOutput, error =>
      setOutput(`The request to ${baseURL} failed: ${error.message}`),
    );
  }

  return (
    <>
      <button onClick={() => showResult(readLastMail())}>Show the last mail</button>
      <button onClick={() => showResult(setPro(true))}>Grant Pro</button>
      <button onClick={() => showResult(setPro(false))}>Lapse Pro</button>
      {PLAN_IDS.map(planId => (
        <button key={planId} onClick={() => showResult(createActivationCode(planId))}>
          Issue a {planId} activation code
        </button>
      ))}
      <output>{output}</output>
    </>
  );
}
