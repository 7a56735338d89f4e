import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { pressControl, typeTexts } from '../../../../dev/testing/interactions';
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

export function getInput(label) {
  return screen.getAllByLabelText(label).at(-1);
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
