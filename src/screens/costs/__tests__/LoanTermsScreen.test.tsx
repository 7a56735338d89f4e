import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCommunity, buildHome } from '../../../../dev/recordBuilders';
import { pressButton, typeText } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { selectPreferences } from '../../../store/ranking/rankingSelectors';
import { savePreferences } from '../../../store/ranking/rankingThunks';

// The default 20% down payment leaves a loan of 1,000,000.
const RECORDS = [buildCommunity('community'), buildHome('home', 'community', { price: 1_250_000 })];

const openLoanTerms = (records = []) =>
  renderApp({ records: [...RECORDS, ...records], route: { name: 'LoanTerms' } });
const pressChip = name => fireEvent.press(screen.getByRole('radio', { name }));

async function saveTerms() {
  pressButton('Save');
  await screen.findByText('Mortgage terms saved');
}

describe('LoanTermsScreen', () => {
  it("previews a home's payment as the terms are typed", async () => {
    await openLoanTerms();
    await typeText('Loan term', '40');
    expect(screen.getByText('¥3,609')).toBeOnTheScreen();
  });

  it('follows the provident fund rate of a second home until one is typed', async () => {
    const { store } = await openLoanTerms();
    pressChip('Provident fund');
    pressChip('2nd');
    await saveTerms();
    expect(selectPreferences(store.getState()).providentFundRatePct).toBe(3.075);
  });

  it('keeps a term that another member changed while the form was open', async () => {
    const { store } = await openLoanTerms();
    await act(() => store.dispatch(savePreferences({ agencyFeePct: 1 })));
    await typeText('Loan term', '20');
    await saveTerms();
    expect(selectPreferences(store.getState())).toMatchObject({
      agencyFeePct: 1,
      mortgageYears: 20,
    });
  });

  it('refuses a term above 40 years', async () => {
    await openLoanTerms();
    await typeText('Loan term', '41');
    pressButton('Save');
    expect(await screen.findByText('Must be between 1 and 40')).toBeOnTheScreen();
  });

  it('keeps a saved rate whose invalid replacement has been hidden', async () => {
    const { store } = await openLoanTerms([
      { type: 'preferences', id: 'preferences', fields: { commercialRatePct: 3.2 } },
    ]);
    await typeText('Commercial rate', '320');
    pressChip('Provident fund');
    await saveTerms();
    expect(selectPreferences(store.getState()).commercialRatePct).toBe(3.2);
  });

  it('resets every term to its default', async () => {
    const fields = {
      mortgageYears: 10,
      repaymentMethod: 'equalPrincipal',
      providentFundRatePct: 2,
    };
    const { store } = await openLoanTerms([{ type: 'preferences', id: 'preferences', fields }]);
    pressButton('Reset mortgage terms');
    await saveTerms();
    expect(selectPreferences(store.getState())).toMatchObject({
      mortgageYears: 30,
      repaymentMethod: 'equalInstalment',
      providentFundRatePct: 2.6,
    });
  });

  it.each(['20', '20 or 25'])('asks before leaving with %j typed', async text => {
    await openLoanTerms();
    await typeText('Loan term', text);
    pressButton('Back');
    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});
