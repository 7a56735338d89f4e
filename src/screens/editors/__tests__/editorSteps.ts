import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/testing/renderApp';
import { getActiveRecords } from '../../../domain/records/workspaceRecords';
import { selectRecords } from '../../../store/records/recordSelectors';

/** Renders the app on a form, and adds `listSaved(type)` to the result. */
export async function openForm(name, params, options = {}) {
  const app = await renderApp({ ...options, route: { name, params } });
  const listSaved = type =>
    getActiveRecords(selectRecords(app.store.getState())[type]).map(({ fields }) => fields);
  return { ...app, listSaved };
}

/** Presses the last match, which is in the topmost sheet, and lets its storage calls settle. */
export async function pressControl(name, role = 'button') {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => {
    fireEvent.press(control);
  });
}

export function getInput(label) {
  return screen.getAllByLabelText(label).at(-1);
}

export async function typeTexts(texts) {
  for (const [label, text] of Object.entries(texts)) {
    await act(async () => fireEvent.changeText(getInput(label), text));
  }
}

export function chooseOption(label, option) {
  return act(async () =>
    fireEvent.press(within(getInput(label)).getByRole('radio', { name: option })),
  );
}

export async function createCommunity(name) {
  await pressControl('Community');
  await typeTexts({ 'Community name or pinyin': name });
  await pressControl(`New community “${name}”`);
}
