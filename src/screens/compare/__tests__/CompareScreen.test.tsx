import { act, fireEvent, screen, within } from '@testing-library/react-native';
import range from 'lodash/range';

import { buildCar, buildCommunity, buildHome } from '../../../../dev/recordBuilders';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { saveRecords } from '../../../store/records/recordThunks';

const HOMES = [
  buildCommunity('nearMetro', { name: '地铁口', metroDistanceM: 300, schoolRating: 3 }),
  buildCommunity('goodSchool', { name: '学区房', metroDistanceM: 1_150, schoolRating: 5 }),
  buildCommunity('incomplete', { name: '缺数据', metroDistanceM: 400 }),
  buildHome('nearMetro', 'nearMetro', { agentPhone: '13800001234', notes: 'Noisy at night' }),
  buildHome('goodSchool', 'goodSchool', { price: 3_500_000 }),
  buildHome('incomplete', 'incomplete'),
];

function openCompare(listingIds, { mode = 'buy', records = HOMES } = {}) {
  return renderApp({ records, route: { name: 'Compare', params: { mode, listingIds } } });
}

const pressCheckbox = name => fireEvent.press(screen.getByRole('checkbox', { name }));

describe('the verdict', () => {
  it('states the lead, its cause and the weight change that reverses it', async () => {
    await openCompare(['goodSchool', 'nearMetro']);
    expect(screen.getByText('地铁口 leads by 5.0')).toBeOnTheScreen();
    expect(
      screen.getByText('Mostly on metro. Lower the metro weight to 3 and 学区房 takes the lead.'),
    ).toBeOnTheScreen();
  });

  it('links to the blank field that makes a lead', async () => {
    const { navigation } = await openCompare(['nearMetro', 'incomplete']);
    await act(async () => pressButton(/^Add data for school/));
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'HomeEditor',
      params: { listingId: 'incomplete', focusField: 'schoolRating' },
    });
  });
});

describe('the table', () => {
  it('marks the best value of a row', async () => {
    await openCompare(['goodSchool', 'nearMetro']);
    expect(screen.getByLabelText('Price, 地铁口, ¥3,000,000, best')).toBeOnTheScreen();
  });

  it('says how many factors a score rests on when some lack data', async () => {
    await openCompare(['nearMetro', 'incomplete']);
    expect(screen.getByLabelText(/^Score, 缺数据, 94\.1, 1 of 6 factors/)).toBeOnTheScreen();
  });

  it('states the unit of the unit price in the row label', async () => {
    await openCompare(['goodSchool', 'nearMetro']);
    expect(screen.getByLabelText(/^Price per m², 学区房, ¥[\d,]+$/)).toBeOnTheScreen();
  });

  it('tells two homes in one community apart by price when nothing else differs', async () => {
    const records = [...HOMES, buildHome('dearer', 'nearMetro', { price: 3_200_000 })];
    await openCompare(['nearMetro', 'dearer'], { records });
    expect(screen.getByRole('button', { name: '地铁口 (¥3,200,000)' })).toBeOnTheScreen();
  });

  it('hides equal rows on request', async () => {
    await openCompare(['goodSchool', 'nearMetro']);
    pressCheckbox('Differences only');
    expect(screen.queryByLabelText(/^Area, /)).toBeNull();
    expect(screen.getByText('1 equal row hidden')).toBeOnTheScreen();
  });

  it.each([
    ['by their dealers', [{ dealer: '滨江店' }, { dealer: '城西店' }], '城西店'],
    ['by number when nothing differs', [{}, {}], '#2'],
  ])('tells two quotes for one series apart %s', async (_description, quotes, subtitle) => {
    const records = quotes.map((fields, index) => buildCar(`car${index}`, fields));
    await openCompare(['car0', 'car1'], { mode: 'car', records });
    expect(screen.getByRole('button', { name: `大众 · 帕萨特 (${subtitle})` })).toBeOnTheScreen();
  });

  it('drops a listing that is deleted meanwhile', async () => {
    const { store } = await openCompare(['goodSchool', 'nearMetro', 'incomplete']);
    const deletion = {
      type: 'home',
      id: 'incomplete',
      fields: { deletedAt: new Date().toISOString() },
    };
    await act(() => store.dispatch(saveRecords([deletion])));
    expect(screen.getByRole('heading', { name: 'Compare 2 homes' })).toBeOnTheScreen();
  });
});

describe('choosing listings', () => {
  it('asks for more when it opens with one', async () => {
    await openCompare(['nearMetro']);
    pressCheckbox(/^学区房/);
    pressButton('Compare 2 homes');
    expect(screen.getByText('地铁口 leads by 5.0')).toBeOnTheScreen();
  });

  it('does not confirm fewer than two', async () => {
    await openCompare(['nearMetro', 'goodSchool']);
    pressButton('Add or remove listings');
    pressCheckbox(/^学区房/);
    expect(screen.getByRole('button', { name: 'Choose 1 more' })).toBeDisabled();
  });

  it('refuses a sixth', async () => {
    const records = range(6).map(index => buildCar(`car${index}`, { dealer: `Dealer ${index}` }));
    await openCompare(
      range(5).map(index => `car${index}`),
      { mode: 'car', records },
    );
    pressButton('Add or remove listings');
    pressCheckbox(/Dealer 5/);
    expect(screen.getByRole('checkbox', { name: /Dealer 5/ })).not.toBeChecked();
  });

  it('offers the editor when the mode has no other listing', async () => {
    await openCompare(['car'], { mode: 'car', records: [buildCar('car')] });
    expect(screen.getByRole('button', { name: 'Add another' })).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it("leaves the agent's phone and the notes out of the image", async () => {
    await openCompare(['goodSchool', 'nearMetro']);
    pressButton('Share comparison');
    expect(screen.getAllByText(/13800001234|Noisy at night/)).toHaveLength(2);
    expect(
      within(screen.getByTestId('comparison-image')).queryByText(/13800001234|Noisy at night/),
    ).toBeNull();
  });

  it('shows an error when the image cannot be made', async () => {
    const { adapters } = await openCompare(['goodSchool', 'nearMetro']);
    adapters.sharing.shareViewAsImage = () => Promise.reject(new Error('The capture failed'));
    pressButton('Share comparison');
    pressButton('Share image');
    expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
  });
});
