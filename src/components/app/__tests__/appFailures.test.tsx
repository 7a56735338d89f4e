import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../../../App';
import { createFakeAdapters } from '../../../../dev/fakes/createFakeAdapters';
import { openNotebook } from '../../../../dev/openNotebook';
import { buildCommunity, buildHome } from '../../../../dev/recordBuilders';
import { testViews } from '../../../../dev/testing/testViews';

const WAIT_OPTIONS = { timeout: 15_000 };

const pressButton = async name =>
  fireEvent.press(await screen.findByRole('button', { name }, WAIT_OPTIONS));

async function createPhoneWithHome() {
  const adapters = { ...createFakeAdapters(), views: testViews };
  await openNotebook(adapters, [buildCommunity('community'), buildHome('home', 'community')]);
  return adapters;
}

test('Retry opens the notebook after a failed read', async () => {
  const adapters = await createPhoneWithHome();
  adapters.storage.failsOnRead = true;
  render(<App adapters={adapters} />);
  await screen.findByText('Could not open your notebook', {}, WAIT_OPTIONS);

  adapters.storage.failsOnRead = false;
  await pressButton('Retry');
  expect(await screen.findByText('西溪云庐', {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

describe('after a render error', () => {
  async function renderWithFailingView() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const adapters = await createPhoneWithHome();
    const fault = { isActive: true };
    function GradientView() {
      if (fault.isActive) throw new Error('The view failed');
      return null;
    }
    render(<App adapters={{ ...adapters, views: { ...testViews, GradientView } }} />);
    await screen.findByText('This screen stopped working', {}, WAIT_OPTIONS);
    return { adapters, fault };
  }

  test('the listings can be exported', async () => {
    const { adapters } = await renderWithFailingView();
    await pressButton('Export Buy as CSV');
    await waitFor(
      () => expect(adapters.sharedItems[0]?.content).toContain('西溪云庐'),
      WAIT_OPTIONS,
    );
  });

  test('Retry shows the list again', async () => {
    const { fault } = await renderWithFailingView();
    fault.isActive = false;
    await pressButton('Retry');
    expect(await screen.findByText('西溪云庐', {}, WAIT_OPTIONS)).toBeOnTheScreen();
  });
});
