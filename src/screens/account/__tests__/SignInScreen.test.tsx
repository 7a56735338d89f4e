import { act, screen, waitFor } from '@testing-library/react-native';

import { createPhone, EMAIL } from '../../../../dev/testing/accountTestSupport';
import { pressControl, typeText } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { ApiError } from '../../../services/api/errors';
import { selectSession } from '../../../store/account/accountSlice';

async function renderSignIn() {
  const { server, adapters } = await createPhone('signedOut');
  return { server, ...(await renderApp({ adapters, route: { name: 'SignIn' } })) };
}

async function requestCode(email = EMAIL) {
  await typeText('Email', email);
  await pressControl('Send code');
}

function answerCodeRequests(server, handle) {
  server.addRoute({ method: 'post', path: '/auth/request', access: 'public', handle });
}

function recordCodeRequests(server) {
  const requests = [];
  answerCodeRequests(server, ({ body }) => {
    requests.push(body);
  });
  return requests;
}

async function enterMailedCode(server) {
  await screen.findByLabelText('Sign-in code');
  await typeText('Sign-in code', server.getLastSignInCode(EMAIL));
}

afterEach(() => jest.useRealTimers());

it('signs in as soon as the last digit is entered', async () => {
  const { server, store } = await renderSignIn();
  await requestCode();
  await enterMailedCode(server);
  await screen.findByText('Signed in');
  expect(selectSession(store.getState())?.email).toBe(EMAIL);
});

it('returns to the screen that asked for the sign-in', async () => {
  const { server, adapters } = await createPhone('signedOut');
  const { navigation } = await renderApp({ adapters, route: { name: 'Subscription' } });
  await pressControl('Sign in to continue');
  await requestCode();
  await enterMailedCode(server);
  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Subscription'));
});

it("asks for the mail in the app's language", async () => {
  const { server } = await renderSignIn();
  const requests = recordCodeRequests(server);
  await requestCode();
  await screen.findByText('Enter your code');
  expect(requests).toEqual([{ email: EMAIL, language: 'en' }]);
});

it('explains an incomplete address', async () => {
  await renderSignIn();
  await requestCode('name@example');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter a whole email address/);
});

it.each([
  [new ApiError('mailUnavailable', '', 503), /could not be sent just now/],
  [new ApiError('emailRejected', '', 422), /cannot receive mail/],
])('explains the failure $code, and keeps the address', async (error, expectedText) => {
  const { server } = await renderSignIn();
  answerCodeRequests(server, () => Promise.reject(error));
  await requestCode();
  expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

it('clears a wrong code and says why', async () => {
  const { server } = await renderSignIn();
  recordCodeRequests(server);
  await requestCode();
  await typeText('Sign-in code', '123456');
  expect(await screen.findByRole('alert')).toHaveTextContent(/wrong or has expired/);
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

it('keeps the code for another try when the network fails', async () => {
  const { server, adapters } = await renderSignIn();
  await requestCode();
  await screen.findByLabelText('Sign-in code');
  act(() => adapters.connectivity.setOnline(false));
  await enterMailedCode(server);
  await screen.findByText(/Could not reach the server/);

  act(() => adapters.connectivity.setOnline(true));
  await pressControl('Sign in');

  expect(await screen.findByText('Signed in')).toBeOnTheScreen();
});

it('offers a new code only after the countdown', async () => {
  jest.useFakeTimers();
  const { server } = await renderSignIn();
  const requests = recordCodeRequests(server);
  await requestCode();
  await screen.findByText('Resend in 60 s');
  expect(screen.queryByRole('button', { name: 'Resend code' })).not.toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(60_000));
  await pressControl('Resend code');

  await screen.findByText('Resend in 60 s');
  expect(requests).toHaveLength(2);
});

it('does not replace the code when the same address is confirmed again', async () => {
  jest.useFakeTimers();
  const { server } = await renderSignIn();
  const requests = recordCodeRequests(server);
  await requestCode();
  await pressControl('Change email');
  await pressControl('Send code');
  await screen.findByText('Enter your code');
  expect(requests).toHaveLength(1);
});
