import { fireEvent, screen } from '@testing-library/react-native';

import { buildCar, buildCommunity, buildHome } from '../../../../dev/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';

function openDetail(mode, fields, otherRecords = []) {
  const listing =
    mode === 'car'
      ? buildCar('listing', fields)
      : buildHome('listing', 'community', { mode, ...fields });
  return renderApp({
    records: [buildCommunity('community'), listing, ...otherRecords],
    route: { name: 'ListingDetail', params: { mode, listingId: 'listing' } },
  });
}

describe('CostSection', () => {
  it('says that a blank tax is estimated from the deed tax alone', async () => {
    await openDetail('buy', {});
    expect(screen.getByText('Deed tax only: holding period not set')).toBeOnTheScreen();
  });

  it('names no loan term for a home that is paid in full', async () => {
    const fields = { mortgageDownPaymentPct: 100 };
    await openDetail('buy', {}, [{ type: 'preferences', id: 'preferences', fields }]);
    expect(screen.getByRole('button', { name: 'Mortgage terms, Paid in full' })).toBeOnTheScreen();
  });

  it('steps through the years of a mortgage with a screen reader', async () => {
    await openDetail('buy', {});
    const chart = screen.getByRole('slider', { name: 'Repayments by year' });
    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(chart).toHaveAccessibilityValue({ text: 'Year 2' });
  });

  it('shows no mortgage for a home that is paid in full', async () => {
    await openDetail('buy', {}, [
      { type: 'preferences', id: 'preferences', fields: { mortgageDownPaymentPct: 100 } },
    ]);
    expect(screen.queryByText('Repayments by year')).toBeNull();
  });

  it('says which lease terms it assumes', async () => {
    await openDetail('rent', { price: 2_800 });
    expect(screen.getByText(/^Some terms are blank/)).toBeOnTheScreen();
  });

  it('adds monthly fees to the rent', async () => {
    await openDetail('rent', {
      price: 2_800,
      extraCosts: [{ label: '服务费', amount: 280, period: 'monthly' }],
    });
    expect(screen.getByLabelText('Monthly cost, ¥3,080')).toBeOnTheScreen();
  });

  it('says that the first-year cost of a rental leaves out the deposit', async () => {
    await openDetail('rent', { price: 2_800 });
    expect(screen.getByText('Without the deposit')).toBeOnTheScreen();
  });

  it('does not call a loan with a blank rate interest-free', async () => {
    await openDetail('car', { loanYears: 3 });
    expect(screen.getByText('No rate entered, so 0% is assumed')).toBeOnTheScreen();
  });

  it('shows the annual rate that a flat rate equals', async () => {
    await openDetail('car', { loanYears: 5, annualRatePct: 2.5, loanRateType: 'flat' });
    expect(screen.getByText('4.73%')).toBeOnTheScreen();
  });
});
