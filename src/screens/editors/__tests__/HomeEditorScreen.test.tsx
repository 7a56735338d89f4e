import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../../../dev/fakes/createFakeAdapters';
import { buildCommunity, buildHome } from '../../../../dev/recordBuilders';
import { pressControl, pressMenuItem, typeTexts } from '../../../../dev/testing/interactions';
import { chooseOption, createCommunity, getInput, openForm } from './editorSteps';

const SAVED_HOME = [
  buildCommunity('community', { metroStation: '蒋村' }),
  buildHome('home', 'community'),
];
const PREFILL = {
  values: { price: 3_780_000, areaSqm: 89 },
  community: { name: '西溪云庐' },
  sourceText: '西溪云庐 89平 378万',
  spans: [
    [0, 4],
    [5, 8],
    [9, 13],
  ],
};

function openEditor(params = {}, options = {}) {
  return openForm('HomeEditor', { mode: 'buy', ...params }, options);
}

function restartEditor(adapters, params = {}) {
  screen.unmount();
  return openEditor(params, { adapters });
}

async function enterRequiredFields() {
  await createCommunity('西溪云庐');
  await typeTexts({ Price: '378万', Area: '89' });
}

describe('saving', () => {
  it('saves a home from three fields and opens its Detail', async () => {
    const { listSaved, navigation } = await openEditor();
    await enterRequiredFields();
    await pressControl('Save');
    expect(listSaved('home')).toMatchObject([{ mode: 'buy', price: 3_780_000, areaSqm: 89 }]);
    expect(navigation.getRootState().routes.map(route => route.name)).toEqual([
      'Tabs',
      'ListingDetail',
    ]);
  });

  it('saves once when Save is pressed twice', async () => {
    const { listSaved } = await openEditor();
    await enterRequiredFields();
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    expect(listSaved('community')).toHaveLength(1);
    expect(listSaved('home')).toHaveLength(1);
  });

  it('starts a blank form after "Save and add another"', async () => {
    const { listSaved } = await openEditor();
    await enterRequiredFields();
    await pressControl('Save and add another');
    expect(getInput('Price')).toHaveDisplayValue('');
    await enterRequiredFields();
    await pressControl('Save');
    expect(listSaved('home')).toHaveLength(2);
  });

  it('keeps the form when the write fails, and saves on the next try', async () => {
    const { adapters, listSaved } = await openEditor();
    await enterRequiredFields();
    adapters.storage.remainingWriteCount = 0;
    await pressControl('Save');
    expect(await screen.findByText(/Could not save/)).toBeOnTheScreen();
    expect(getInput('Area')).toHaveDisplayValue('89');

    adapters.storage.remainingWriteCount = Infinity;
    await pressControl('Save');
    expect(listSaved('home')).toHaveLength(1);
  });

  it('saves the choices of the optional sections', async () => {
    const { listSaved } = await openEditor();
    await enterRequiredFields();
    await pressControl(/^More details/);
    await chooseOption('Status', 'Shortlisted');
    await chooseOption('My rating', '4 stars');
    await chooseOption('Lift', 'No');
    await pressControl('Viewing date');
    await pressControl('OK');
    await pressControl('Save');
    expect(listSaved('home')).toMatchObject([
      {
        status: 'shortlisted',
        userRating: 4,
        hasElevator: false,
        viewingDate: expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
      },
    ]);
  });

  it('holds back Save until picked photos have been added', async () => {
    const { adapters, listSaved } = await openEditor(
      { listingId: 'home' },
      { records: SAVED_HOME },
    );
    const photo = { uri: 'file:///tmp/new.jpg', mimeType: 'image/jpeg', sizeBytes: 1 };
    let finishPick;
    adapters.photoFiles.temporaryFiles.set(photo.uri, new Uint8Array(1));
    adapters.photoPicker.pickPhotos = () => new Promise(resolve => (finishPick = resolve));
    await pressControl('Add photos');
    await pressMenuItem('Choose from library');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

    await act(async () => finishPick({ status: 'picked', photos: [photo] }));
    await pressControl('Save');
    expect(listSaved('photo')).toMatchObject([{ listingId: 'home' }]);
  });

  it('fills the tax field from the estimate', async () => {
    await openEditor({ listingId: 'home' }, { records: SAVED_HOME });
    await pressControl('Estimate');
    await pressControl('Use this estimate');
    expect(getInput('Tax estimate')).toHaveDisplayValue('30,000');
  });

  it('takes a price in 万 in Chinese', async () => {
    const adapters = { ...createFakeAdapters(), locale: { getLanguageTags: () => ['zh-CN'] } };
    const { listSaved } = await openEditor(
      { listingId: 'home' },
      { adapters, records: SAVED_HOME },
    );
    expect(getInput('总价')).toHaveDisplayValue('300');
    await typeTexts({ 总价: '285.5' });
    await pressControl('保存');
    expect(listSaved('home')[0].price).toBe(2_855_000);
  });

  it('says so if the listing no longer exists', async () => {
    await openEditor({ listingId: 'purged' });
    expect(screen.getByText('This record no longer exists')).toBeOnTheScreen();
  });
});

describe('errors', () => {
  it('shows none before Save', async () => {
    await openEditor();
    await typeTexts({ Price: 'a lot' });
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('removes each one as it is corrected', async () => {
    await openEditor();
    await pressControl('Save');
    expect(screen.getAllByRole('alert')).toHaveLength(3);
    await typeTexts({ Price: '3780000' });
    expect(screen.getAllByRole('alert')).toHaveLength(2);
  });
});

describe('a saved community', () => {
  async function pickSavedCommunity() {
    await pressControl('Community');
    await typeTexts({ 'Community name or pinyin': 'xxyl' });
    await pressControl(/^西溪云庐/, 'radio');
  }

  it('is found by its initials and fills the shared fields', async () => {
    await openEditor({}, { records: SAVED_HOME });
    await pickSavedCommunity();
    expect(getInput('Metro station')).toHaveDisplayValue('蒋村');
  });

  it('brings a warning if it already has such a home', async () => {
    await openEditor({}, { records: SAVED_HOME });
    await pickSavedCommunity();
    await typeTexts({ Price: '3000000', Area: '89' });
    expect(screen.getByText('You may have added this already')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('does not ask without changes', async () => {
    const { navigation } = await openEditor();
    await pressControl('Close');
    expect(navigation.getRootState().routes).toHaveLength(1);
  });

  it('asks with changes, and can stay', async () => {
    await openEditor();
    await typeTexts({ Area: '89' });
    await pressControl('Close');
    await pressControl('Keep editing');
    expect(getInput('Area')).toHaveDisplayValue('89');
  });

  it.each([
    ['Discard changes', ''],
    ['Keep as a draft', '89'],
  ])('reopens after "%s" with the area "%s"', async (choice, expectedArea) => {
    const { adapters } = await openEditor();
    await typeTexts({ Area: '89' });
    await pressControl('Close');
    await pressControl(choice);
    await restartEditor(adapters);
    expect(getInput('Area')).toHaveDisplayValue(expectedArea);
  });
});

describe('a draft', () => {
  it('of an edit survives a kill and can be saved', async () => {
    const { adapters } = await openEditor({ listingId: 'home' }, { records: SAVED_HOME });
    await typeTexts({ Notes: '采光好' });
    const { listSaved } = await restartEditor(adapters, { listingId: 'home' });
    await pressControl('Save');
    expect(listSaved('home')[0].notes).toBe('采光好');
  });

  it('is gone after saving', async () => {
    const { adapters } = await openEditor();
    await enterRequiredFields();
    await pressControl('Save');
    await restartEditor(adapters);
    expect(getInput('Area')).toHaveDisplayValue('');
  });

  it('can be discarded once restored', async () => {
    const { adapters } = await openEditor();
    await typeTexts({ Area: '89' });
    await restartEditor(adapters);
    await pressControl('Discard them');
    expect(getInput('Area')).toHaveDisplayValue('');
  });

  it('keeps its unit when the language changes', async () => {
    const { adapters } = await openEditor();
    await enterRequiredFields();
    await typeTexts({ Price: '500000' });
    const { listSaved } = await restartEditor({
      ...adapters,
      locale: { getLanguageTags: () => ['zh-CN'] },
    });
    await pressControl('保存');
    expect(listSaved('home')[0].price).toBe(500_000);
  });

  it('is not replaced by a text import', async () => {
    const { adapters } = await openEditor();
    await typeTexts({ Area: '120' });
    await restartEditor(adapters, { prefill: PREFILL });
    await pressControl('Save');
    await restartEditor(adapters);
    expect(getInput('Area')).toHaveDisplayValue('120');
  });
});

describe('a text import', () => {
  it('marks each field until it is touched', async () => {
    await openEditor({ prefill: PREFILL });
    expect(screen.getAllByLabelText('From the imported text')).toHaveLength(3);
    await act(async () => fireEvent(getInput('Price'), 'focus'));
    expect(screen.getAllByLabelText('From the imported text')).toHaveLength(2);
  });

  it('survives a kill with its source text', async () => {
    const { adapters } = await openEditor({ prefill: PREFILL });
    await restartEditor(adapters);
    expect(screen.getByText(PREFILL.sourceText)).toBeOnTheScreen();
  });
});
