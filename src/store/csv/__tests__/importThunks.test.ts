import { createFakeAdapters } from '../../../../dev/fakes/createFakeAdapters';
import { openNotebook } from '../../../../dev/openNotebook';
import { buildCar, buildCommunity, buildHome } from '../../../../dev/recordBuilders';
import { LIMITS } from '../../../../common/limits';
import { importText } from '../../../domain/csv/__tests__/csvTestUtils';
import { searchListings } from '../../../domain/search/searchListings';
import { selectListings } from '../../listings/listingSelectors';
import { selectCommunities, selectRecords } from '../../records/recordSelectors';
import { saveRecords } from '../../records/recordThunks';
import { exportCsv } from '../exportCsv';
import { importListings, undoImport } from '../importThunks';
import { openCsvFile } from '../openCsvFile';
import { previewImport } from '../previewImport';

const HEADER = '小区,总价,面积,地铁站,建成年份';
const SAVED_RECORDS = [
  buildCommunity('xixi', { name: '西溪云庐', buildYear: 2014 }),
  buildHome('saved', 'xixi'),
];
const LARGE_ROW_COUNT = 600;

const readHomes = (...lines) => importText([HEADER, ...lines].join('\n')).rows;
const readLargeFile = () =>
  readHomes(...Array.from({ length: LARGE_ROW_COUNT }, (_, index) => `${index}号院,300,89,,`));
const getHomes = store => selectListings(store.getState(), 'buy');
const getCommunities = store => selectCommunities(store.getState()).map(({ fields }) => fields);

async function openSavedNotebook() {
  const adapters = createFakeAdapters();
  return { adapters, store: await openNotebook(adapters, SAVED_RECORDS) };
}

describe('importListings', () => {
  it('adds to the saved listings', async () => {
    const { store } = await openSavedNotebook();
    await store.dispatch(importListings(readHomes('文澜府,452,98,,')));
    expect(getHomes(store).map(home => home.community.name)).toEqual(['西溪云庐', '文澜府']);
  });

  it('creates one community for rows that share it', async () => {
    const store = await openNotebook(createFakeAdapters());
    await store.dispatch(importListings(readHomes('文澜府,452,98,蒋村,', '文澜府 ,500,110,,2018')));
    expect(getCommunities(store)).toMatchObject([
      { name: '文澜府', metroStation: '蒋村', buildYear: 2018 },
    ]);
  });

  it("fills a saved community's blanks and overwrites nothing", async () => {
    const { store } = await openSavedNotebook();
    await store.dispatch(importListings(readHomes('西溪云庐,452,98,蒋村,1999')));
    expect(getCommunities(store)).toMatchObject([{ metroStation: '蒋村', buildYear: 2014 }]);
  });

  it('keeps digit-only series as text that search finds', async () => {
    const store = await openNotebook(createFakeAdapters());
    await store.dispatch(
      importListings(importText('品牌,车系,指导价\n极氪,001,26.9\n保时捷,911,146.8', 'car').rows),
    );
    expect(searchListings(selectListings(store.getState(), 'car'), '001')).toMatchObject([
      { fields: { series: '001' } },
    ]);
  });

  it('saves nothing from a file that would pass the listing limit', async () => {
    const { store } = await openSavedNotebook();
    const [row] = readHomes('文澜府,452,98,,');
    const receipt = await store.dispatch(
      importListings(Array(LIMITS.listingsPerWorkspace).fill(row)),
    );
    expect([receipt.error.code, getHomes(store).length]).toEqual(['listingLimit', 1]);
  });
});

describe('an import that stops midway', () => {
  async function interruptImport() {
    const { adapters, store } = await openSavedNotebook();
    const rows = readLargeFile();
    adapters.storage.remainingWriteCount = 1;
    const receipt = await store.dispatch(importListings(rows));
    adapters.storage.remainingWriteCount = Infinity;
    return { adapters, store, rows, receipt };
  }

  it('leaves the earlier listings and whole imported ones after a restart', async () => {
    const { adapters, rows, receipt } = await interruptImport();
    const homes = getHomes(await openNotebook(adapters));
    const expectedNames = [
      '西溪云庐',
      ...rows.slice(0, receipt.savedCount).map(row => row.community.name),
    ];
    expect(receipt.savedCount).toBeGreaterThan(0);
    expect(homes.map(home => home.community.name).sort()).toEqual(expectedNames.sort());
  });

  it('continues without adding a listing twice', async () => {
    const { store, rows, receipt } = await interruptImport();
    await store.dispatch(importListings(rows, { previousReceipt: receipt }));
    expect(getHomes(store)).toHaveLength(1 + LARGE_ROW_COUNT);
  });

  it('can be undone', async () => {
    const { store, receipt } = await interruptImport();
    await store.dispatch(undoImport(receipt));
    expect(getHomes(store).map(home => home.id)).toEqual(['saved']);
  });
});

describe('undoImport', () => {
  it('leaves nothing in Recently Deleted', async () => {
    const { store } = await openSavedNotebook();
    await store.dispatch(
      undoImport(await store.dispatch(importListings(readHomes('文澜府,452,98,,')))),
    );
    expect([...selectRecords(store.getState()).home.keys()]).toEqual(['saved']);
  });

  it('removes new communities and empties the blanks that it filled', async () => {
    const { store } = await openSavedNotebook();
    const receipt = await store.dispatch(
      importListings(readHomes('文澜府,452,98,,', '西溪云庐,452,98,蒋村,1999')),
    );
    await store.dispatch(undoImport(receipt));
    expect(getCommunities(store)).toMatchObject([
      { name: '西溪云庐', metroStation: null, buildYear: 2014 },
    ]);
  });

  it('keeps a value that was edited after the import', async () => {
    const { store } = await openSavedNotebook();
    const receipt = await store.dispatch(importListings(readHomes('西溪云庐,452,98,蒋村,')));
    await store.dispatch(
      saveRecords([{ type: 'community', id: 'xixi', fields: { metroStation: '文新' } }]),
    );
    await store.dispatch(undoImport(receipt));
    expect(getCommunities(store)).toMatchObject([{ metroStation: '文新' }]);
  });

  it('keeps a new community that another home has started to use', async () => {
    const store = await openNotebook(createFakeAdapters());
    const receipt = await store.dispatch(importListings(readHomes('文澜府,452,98,,')));
    await store.dispatch(saveRecords([buildHome('later', getHomes(store)[0].fields.communityId)]));
    await store.dispatch(undoImport(receipt));
    expect(getCommunities(store)).toMatchObject([{ name: '文澜府' }]);
  });
});

describe('previewImport', () => {
  async function findDuplicates(records, text, mode) {
    const store = await openNotebook(createFakeAdapters(), records);
    const { table, settings } = importText(text, mode);
    return (await store.dispatch(previewImport(table, settings))).duplicates;
  }

  it('points out rows that repeat a saved listing or an earlier row', async () => {
    const text = '小区,总价,面积\n西溪云庐,300,89\n文澜府,452,98\n文澜府,452,98\n文澜府,460,98';
    expect(await findDuplicates(SAVED_RECORDS, text, 'buy')).toEqual([
      { line: 2, originalLine: null },
      { line: 4, originalLine: 3 },
    ]);
  });

  it('recognises a listing number whose price has changed', async () => {
    const records = [
      buildCommunity('xixi'),
      buildHome('saved', 'xixi', { listingNo: '103100000001' }),
    ];
    expect(
      await findDuplicates(records, '小区,总价,面积,房源编号\n西溪云庐,285,89,103100000001', 'buy'),
    ).toHaveLength(1);
  });

  it("takes another dealer's offer for the same car as a new listing", async () => {
    const text = '品牌,车系,指导价,经销商\n大众,帕萨特,20,城西店\n大众,帕萨特,20,滨江店';
    expect(await findDuplicates([buildCar('saved', { dealer: '城西店' })], text, 'car')).toEqual([
      { line: 2, originalLine: null },
    ]);
  });
});

describe('openCsvFile', () => {
  it('refuses a file over the size limit without reading it', async () => {
    const document = {
      name: 'large.csv',
      sizeBytes: LIMITS.csvFileBytes + 1,
      readBytes: () => Promise.reject(new Error('read')),
    };
    expect(await openCsvFile(document, 'utf-8')).toEqual({ errorCode: 'fileTooLarge' });
  });
});

describe('exportCsv', () => {
  it("shares only the mode's active listings, best first", async () => {
    const adapters = createFakeAdapters();
    const store = await openNotebook(adapters, [
      ...SAVED_RECORDS,
      buildCar('plain', { series: '朗逸', discount: 0 }),
      buildCar('discounted', { series: '迈腾', discount: 40_000 }),
      buildCar('deleted', { series: '途观', deletedAt: new Date().toISOString() }),
    ]);
    await store.dispatch(exportCsv('car', 'zh'));
    expect(
      importText(adapters.sharedItems[0].content, 'car').values.map(car => car.series),
    ).toEqual(['迈腾', '朗逸']);
  });
});
