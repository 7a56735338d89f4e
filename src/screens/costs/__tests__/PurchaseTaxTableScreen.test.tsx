import { act, screen } from '@testing-library/react-native';

import { buildCar } from '../../../../dev/recordBuilders';
import { finishDismissal, pressButton, typeText } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

const openTaxTable = (records = []) => renderApp({ records, route: { name: 'PurchaseTaxTable' } });

describe('PurchaseTaxTableScreen', () => {
  it('applies an edited period to the cars that are bought in it', async () => {
    const car = buildCar('car', {
      guidePrice: 113_000,
      powerType: 'bev',
      purchaseDate: '2027-03-01',
    });
    const { navigation } = await openTaxTable([car]);
    pressButton(/^50% off/);
    await typeText('Relief', '80');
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

  it('drops an edited period only once the user confirms', async () => {
    await openTaxTable();
    pressButton(/^50% off/);
    await typeText('Relief', '80');

    pressButton('Close');
    pressButton('Discard changes');
    await finishDismissal();

    expect(screen.queryByText('Edit period')).toBeNull();
    expect(screen.getByText(/^50% off/)).toBeOnTheScreen();
  });

  it('closes an unchanged period without a question', async () => {
    await openTaxTable();
    pressButton(/^50% off/);
    pressButton('Close');
    expect(screen.queryByText('Edit period')).toBeNull();
  });

  it('requires a cap', async () => {
    await openTaxTable();
    pressButton(/^50% off/);
    await typeText('At most', '');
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
