import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCar } from '../../../../dev/recordBuilders';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

const openTaxTable = (records = []) => renderApp({ records, route: { name: 'PurchaseTaxTable' } });
const fillField = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

describe('PurchaseTaxTableScreen', () => {
  it('applies an edited period to the cars that are bought in it', async () => {
    const car = buildCar('car', {
      guidePrice: 113_000,
      powerType: 'bev',
      purchaseDate: '2027-03-01',
    });
    const { navigation } = await openTaxTable([car]);
    pressButton(/^50% off/);
    fillField('Relief', '80');
    pressButton('Save');
    await screen.findByText('80% off, up to ¥15,000');

    await act(async () => navigation.navigate('ListingDetail', { mode: 'car', listingId: 'car' }));

    expect(screen.getByLabelText('On-road price, ¥115,000')).toBeOnTheScreen();
  });

  it('adds a period after the last one', async () => {
    await openTaxTable();
    pressButton('Add a period');
    pressButton('Save');
    expect(await screen.findByText('1 Jan 2028 – 31 Dec 2028')).toBeOnTheScreen();
  });

  it('requires a cap', async () => {
    await openTaxTable();
    pressButton(/^50% off/);
    fillField('At most', '');
    pressButton('Save');
    expect(await screen.findByText('Required')).toBeOnTheScreen();
  });

  it('restores a deleted period with Undo', async () => {
    await openTaxTable();
    pressButton(/^50% off/);
    pressButton('Delete this period');
    await screen.findByText('Period deleted');
    expect(screen.queryByText(/^50% off/)).toBeNull();

    pressButton('Undo');

    expect(await screen.findByText(/^50% off/)).toBeOnTheScreen();
  });

  it('resets an emptied table to the default periods', async () => {
    await openTaxTable([
      { type: 'preferences', id: 'preferences', fields: { purchaseTaxTable: [] } },
    ]);
    pressButton('Reset table');
    expect(await screen.findByText('Exempt, up to ¥30,000')).toBeOnTheScreen();
  });
});
