import { act, fireEvent, screen } from '@testing-library/react-native';

import { LIMITS } from '../../../../common/limits';
import { createFakeAdapters } from '../../../../dev/fakes/createFakeAdapters';
import { InMemoryServer } from '../../../../dev/inMemoryServer/InMemoryServer';
import { storeSession } from '../../../../dev/storeSession';
import { pressControl } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { ApiError } from '../../../../server/src/http/errors';

const EMAIL = 'buyer@example.test';
const TEXT = '西溪云庐 89平 378万';
const EXTRACTION = {
  fields: { areaSqm: 89, price: 3_780_000 },
  spans: { areaSqm: [5, 8], price: [9, 13] },
};
const ROUTE = { name: 'TextImport', params: { mode: 'buy' } };

async function openImport({ isPro = true, respond = () => EXTRACTION, clipboardText = TEXT } = {}) {
  const server = new InMemoryServer();
  const requests = [];
  const handle = ({ body }) => {
    requests.push(body);
    return respond();
  };
  server.addRoute({ method: 'post', path: '/import', access: 'pro', handle });
  const adapters = createFakeAdapters(server.transport);
  adapters.clipboard = { getText: async () => clipboardText };
  if (isPro) await storeSession(adapters, server.createSession(EMAIL, { isPro }));
  return { server, requests, ...(await renderApp({ adapters, route: ROUTE })) };
}

const getTextBox = () => screen.getByLabelText('Listing text', { includeHiddenElements: true });
const enterText = text => act(async () => fireEvent.changeText(getTextBox(), text));

async function pasteAndExtract() {
  await pressControl('Paste');
  await pressControl('Extract');
}

describe('the text box', () => {
  it('counts the pasted text', async () => {
    await openImport();
    await pressControl('Paste');
    expect(screen.getByText('13 / 8,000')).toBeOnTheScreen();
  });

  it('keeps its text when the clipboard is empty', async () => {
    await openImport({ clipboardText: '' });
    await enterText('typed');
    await pressControl('Paste');
    expect(getTextBox()).toHaveDisplayValue('typed');
  });

  it('can undo a paste that replaced text', async () => {
    await openImport();
    await enterText('typed');
    await pressControl('Paste');
    await pressControl('Undo');
    expect(getTextBox()).toHaveDisplayValue('typed');
  });

  it('has its text again after a restart', async () => {
    const { adapters } = await openImport();
    await pressControl('Paste');
    screen.unmount();
    await renderApp({ adapters, route: ROUTE });
    expect(await screen.findByDisplayValue(TEXT)).toBeOnTheScreen();
  });

  it('starts empty after an extraction', async () => {
    const { adapters } = await openImport();
    await pasteAndExtract();
    await screen.findByText('Check this home');
    screen.unmount();
    await renderApp({ adapters, route: ROUTE });
    expect(getTextBox()).toHaveDisplayValue('');
  });

  it('refuses longer text without cutting it', async () => {
    const clipboardText = '房'.repeat(LIMITS.importTextLength + 5);
    const { requests } = await openImport({ clipboardText });
    await pasteAndExtract();
    expect(screen.getByText(/^5 characters too long/)).toBeOnTheScreen();
    expect(getTextBox()).toHaveDisplayValue(clipboardText);
    expect(requests).toEqual([]);
  });
});

describe('Extract', () => {
  it('sends the text in the chosen mode', async () => {
    const { requests } = await openImport();
    await pressControl('Rent', 'radio');
    await pasteAndExtract();
    await screen.findByText('Check this rental');
    expect(requests).toEqual([{ mode: 'rent', text: TEXT }]);
  });

  it('asks for text when there is none', async () => {
    await openImport();
    await pressControl('Extract');
    expect(screen.getByText('Paste a listing first.')).toBeOnTheScreen();
  });

  it('opens the paywall for a signed-out user, with no request', async () => {
    const { navigation, requests } = await openImport({ isPro: false });
    await pasteAndExtract();
    expect(navigation.getCurrentRoute().name).toBe('Paywall');
    expect(requests).toEqual([]);
  });

  it('shows a message and the paywall while offline', async () => {
    const { adapters, navigation } = await openImport();
    await act(async () => adapters.connectivity.setOnline(false));
    await pasteAndExtract();
    expect(screen.getByText('You are offline. Your text is kept.')).toBeOnTheScreen();
    expect(navigation.getCurrentRoute().name).toBe('Paywall');
  });

  it('opens the paywall on a 402, and keeps the text', async () => {
    const { server } = await openImport();
    server.setPro(EMAIL, false);
    await pasteAndExtract();
    expect(await screen.findByRole('heading', { name: 'Zhuxing Pro' })).toBeOnTheScreen();
    expect(getTextBox()).toHaveDisplayValue(TEXT);
  });

  it('can be retried after a failure', async () => {
    const respond = jest
      .fn(() => EXTRACTION)
      .mockImplementationOnce(() => {
        throw new ApiError('internalError', 'Internal error');
      });
    await openImport({ respond });
    await pasteAndExtract();
    await screen.findByText('Could not extract');
    await pressControl('Retry');
    expect(await screen.findByText('Check this home')).toBeOnTheScreen();
  });

  it('opens no editor if the user has left before the answer', async () => {
    let resolveAnswer;
    const answer = new Promise(resolve => (resolveAnswer = resolve));
    const { navigation } = await openImport({ respond: () => answer });
    await pasteAndExtract();
    await pressControl('Close');
    await act(async () => resolveAnswer(EXTRACTION));
    expect(navigation.getRootState().routes.map(route => route.name)).toEqual(['Tabs']);
  });
});

describe('the original text in the editor', () => {
  it('has the extracted spans marked', async () => {
    await openImport();
    await pasteAndExtract();
    await screen.findByText('Found 2 fields to check');
    expect(screen.getAllByTestId('extractedSpan').map(span => span.props.children)).toEqual([
      '89平',
      '378万',
    ]);
  });

  it('can be hidden', async () => {
    await openImport();
    await pasteAndExtract();
    await screen.findByText(TEXT);
    await pressControl('Hide text');
    expect(screen.queryByText(TEXT)).toBeNull();
  });

  it('is kept above a blank form when nothing was extracted', async () => {
    await openImport({ respond: () => ({ fields: {}, spans: {} }) });
    await pasteAndExtract();
    await screen.findByText(/^No fields found/);
    expect(screen.getByText(TEXT)).toBeOnTheScreen();
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('');
  });
});

it('offers the CSV import of the chosen mode', async () => {
  const { navigation } = await openImport();
  await pressControl('Car', 'radio');
  await pressControl(/^Import a CSV file/);
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'CsvImport',
    params: { mode: 'car' },
  });
});
