import { screen } from '@testing-library/react-native';

import { buildCommunity, buildHome } from '../../../../dev/recordBuilders';
import { pressControl, typeTexts } from '../../../../dev/testing/interactions';
import { openForm } from '../../editors/__tests__/editorSteps';

const RECORDS = [
  buildCommunity('used', { metroStation: '蒋村' }),
  buildCommunity('unused', { name: '万科城市花园' }),
  buildHome('sale', 'used'),
  buildHome('rental', 'used', { mode: 'rent', price: 5_200 }),
];

function openCommunities(otherRecords = []) {
  return openForm('Communities', undefined, { records: [...RECORDS, ...otherRecords] });
}

describe('the list', () => {
  it('is searched by initials', async () => {
    await openCommunities();
    await typeTexts({ 'Community name or pinyin': 'wkcs' });
    expect(screen.getByText('万科城市花园')).toBeOnTheScreen();
    expect(screen.queryByText('西溪云庐')).toBeNull();
  });

  it('offers deletion only for an unused community', async () => {
    const { listSaved } = await openCommunities();
    expect(screen.queryByRole('button', { name: 'Delete 西溪云庐' })).toBeNull();
    await pressControl('Delete 万科城市花园');
    expect(listSaved('community')).toMatchObject([{ name: '西溪云庐' }]);
  });

  it('merges two entries in one tap', async () => {
    await openCommunities([buildCommunity('twin'), buildHome('twinHome', 'twin')]);
    await pressControl('Merge');
    expect(screen.getByRole('button', { name: /^西溪云庐,.*3 homes$/ })).toBeOnTheScreen();
  });

  it('shows a community that another device deleted while a home still uses it', async () => {
    await openCommunities([buildCommunity('used', { deletedAt: '2026-06-01T00:00:00.000Z' })]);
    expect(screen.getByText('西溪云庐')).toBeOnTheScreen();
  });
});

describe('Community detail', () => {
  function openDetail() {
    return openForm('CommunityDetail', { communityId: 'used' }, { records: RECORDS });
  }

  it('lists the homes of both modes', async () => {
    await openDetail();
    expect(screen.getAllByTestId('listing')).toHaveLength(2);
  });

  it('shows an edit after saving', async () => {
    await openDetail();
    await pressControl('Edit');
    await typeTexts({ 'Metro station': '五常' });
    await pressControl('Save');
    expect(screen.getByText('五常')).toBeOnTheScreen();
  });
});
