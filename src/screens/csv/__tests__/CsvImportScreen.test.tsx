import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../../../dev/fakes/createFakeAdapters';
import { buildCar, buildCommunity, buildHome } from '../../../../dev/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import { exportListings } from '../../../domain/csv/__tests__/csvTestUtils';
import { selectListings } from '../../../store/listings/listingSelectors';

const HOMES = '小区,总价,面积\n文澜府,452,98\n江畔里,电议,76';
/** 小区,总价,面积 and 文澜府,452,98. */
const GBK_HOME = Buffer.from('d0a1c7f82cd7dcbcdb2cc3e6bbfd0acec4c0bdb8ae2c3435322c3938', 'hex');

function findControl(name, role = 'button') {
  return screen.findByRole(role, { name, disabled: false });
}

async function openFile(content, { mode = 'buy', records } = {}) {
  const bytes = new Uint8Array(Buffer.from(content));
  const adapters = createFakeAdapters();
  adapters.documentPicker = {
    pickCsvFile: async () => ({
      name: 'homes.csv',
      sizeBytes: bytes.length,
      readBytes: async () => bytes,
    }),
  };
  const { store } = await renderApp({
    adapters,
    records,
    route: { name: 'CsvImport', params: { mode } },
  });
  fireEvent.press(await findControl('Choose file'));
  await findControl('Choose another file');
  return {
    adapters,
    getListings: (listingMode = mode) => selectListings(store.getState(), listingMode),
  };
}

async function importListing() {
  fireEvent.press(await findControl('Import 1 listing'));
  await findControl('View list');
}

describe('CsvImportScreen', () => {
  it('previews the skipped rows and saves nothing yet', async () => {
    const { getListings } = await openFile(HOMES);
    expect(await screen.findByText('Total price: can’t read “电议”')).toBeOnTheScreen();
    expect(screen.getByText('Line 3')).toBeOnTheScreen();
    expect(getListings()).toEqual([]);
  });

  it('imports GBK once the user has chosen that encoding', async () => {
    const { getListings } = await openFile(GBK_HOME);
    await screen.findByText(/The file is not in UTF-8/);
    fireEvent.press(await findControl('GBK', 'radio'));
    await importListing();
    expect(getListings()).toMatchObject([{ community: { name: '文澜府' } }]);
  });

  it('names a missing required column and blocks the import', async () => {
    await openFile('小区,总价,x\n文澜府,452,98');
    expect(await screen.findByText('Required column missing: Floor area')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  it('imports a column that the user has mapped', async () => {
    const { getListings } = await openFile('小区,总价,x\n文澜府,452,98');
    fireEvent.press(await findControl('x, Don’t import'));
    fireEvent.press(await findControl('Floor area', 'radio'));
    await importListing();
    expect(getListings()).toMatchObject([{ fields: { areaSqm: 98 } }]);
  });

  it('imports bare numbers in the unit that the user has chosen', async () => {
    const { getListings } = await openFile('车系,指导价,里程\n凯美瑞,18万,12', { mode: 'car' });
    fireEvent.press(await findControl('km', 'radio'));
    await importListing();
    expect(getListings()).toMatchObject([{ fields: { mileageKm: 12 } }]);
  });

  it('gives rows without a city the one that the user has chosen', async () => {
    const { getListings } = await openFile(HOMES);
    fireEvent.press(await findControl(/^City, /));
    fireEvent.press(await findControl('Shanghai', 'radio'));
    await importListing();
    expect(getListings()).toMatchObject([{ community: { cityCode: '310000' } }]);
  });

  it('leaves out likely duplicates on request', async () => {
    const records = [buildCommunity('xixi'), buildHome('saved', 'xixi')];
    const { getListings } = await openFile('小区,总价,面积\n西溪云庐,300,89\n文澜府,452,98', {
      records,
    });
    fireEvent.press(await findControl(/^Skip likely duplicates/, 'checkbox'));
    await importListing();
    expect(getListings().map(home => home.community.name)).toEqual(['西溪云庐', '文澜府']);
  });

  it('imports an export into the mode that it came from', async () => {
    const content = exportListings([buildCar('car')], 'car');
    const { getListings } = await openFile(content, { mode: 'rent' });
    await importListing();
    expect(getListings('car')).toHaveLength(1);
  });

  it('shows a failed save and finishes it on Retry', async () => {
    const { adapters, getListings } = await openFile(HOMES);
    adapters.storage.remainingWriteCount = 0;
    fireEvent.press(await findControl('Import 1 listing'));
    await screen.findByText('The import stopped');
    adapters.storage.remainingWriteCount = Infinity;
    fireEvent.press(await findControl('Retry'));
    await findControl('View list');
    expect(getListings()).toHaveLength(1);
  });
});
