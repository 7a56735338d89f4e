import { screen } from '@testing-library/react-native';

import { buildCar } from '../../../../dev/recordBuilders';
import { finishDismissal, pressControl, typeTexts } from '../../../../dev/testing/interactions';
import { chooseOption, getInput, openForm } from './editorSteps';

const SEARCH_LABEL = 'Brand, series or pinyin';

async function searchSeries(query) {
  await pressControl('Brand and series');
  await typeTexts({ [SEARCH_LABEL]: query });
}

function openSavedCar() {
  return openForm(
    'CarEditor',
    { listingId: 'car' },
    { records: [buildCar('car', { powerType: 'petrol' })] },
  );
}

it.each(['帕萨特', 'pasate', 'pst', 'Passat', '大众帕萨'])('finds a series by %s', async query => {
  await openForm('CarEditor');
  await searchSeries(query);
  expect(screen.getByRole('radio', { name: /^大众 · 帕萨特,/ })).toBeOnTheScreen();
});

it('fills body and power type from the series', async () => {
  const { listSaved } = await openForm('CarEditor');
  await searchSeries('Model Y');
  await pressControl(/^特斯拉 · Model Y,/, 'radio');
  await typeTexts({ 'Guide price': '263500' });
  await pressControl('Save');
  expect(listSaved('car')).toMatchObject([
    { brand: '特斯拉', series: 'Model Y', bodyType: 'suv', powerType: 'bev' },
  ]);
});

it('adds a series of the user’s own, and selects it', async () => {
  const { listSaved } = await openForm('CarEditor');
  await searchSeries('试验一号');
  await pressControl('Add your own');
  await typeTexts({ Brand: 'byd' });
  await chooseOption('Body type', 'MPV');
  await pressControl('Add');
  await finishDismissal();
  expect(listSaved('carModel')).toMatchObject([
    { brand: '比亚迪', series: '试验一号', bodyType: 'mpv' },
  ]);
  expect(
    screen.getByRole('button', { name: 'Brand and series, 比亚迪 · 试验一号' }),
  ).toBeOnTheScreen();
});

it('keeps the series picker open on iOS until the sheet above it has closed', async () => {
  await openForm('CarEditor');
  await searchSeries('试验一号');
  await pressControl('Add your own');
  await typeTexts({ Brand: 'byd' });
  await pressControl('Add');
  expect(screen.getByLabelText(SEARCH_LABEL)).toBeOnTheScreen();
});

it('lists the user’s own series with the catalog', async () => {
  const records = [{ type: 'carModel', id: 'model', fields: { brand: '试验牌', series: '一号' } }];
  await openForm('CarEditor', {}, { records });
  await pressControl('Brand and series');
  await pressControl(/^试验牌/);
  expect(screen.getByRole('radio', { name: '一号, Added by you' })).toBeOnTheScreen();
});

it('asks a used car for its asking price and charges no purchase tax', async () => {
  await openSavedCar();
  await chooseOption('Condition', 'Used');
  await typeTexts({ 'Asking price': '128000', Insurance: '3000' });
  expect(screen.getAllByText('¥131,000').length).toBeGreaterThan(0);
});

it('includes a subsidy and the user’s own tax in the on-road price', async () => {
  await openSavedCar();
  await pressControl('Add a fee or subsidy');
  await typeTexts({
    'Name of cost 1': 'Trade-in',
    'Amount of cost 1': '15000',
    'Purchase tax override': '9000',
  });
  await pressControl('Subsidy', 'checkbox');
  expect(screen.getAllByText('¥194,000').length).toBeGreaterThan(0);
});

it('renders only the input that is typed in', async () => {
  await openSavedCar();
  // A host element receives a new props object each time its component renders.
  const getInputProps = () =>
    screen.root.findAll(element => element.type === 'TextInput').map(input => input.props);
  const previousProps = getInputProps();

  await typeTexts({ Discount: '2' });

  const renderedProps = getInputProps().filter(props => !previousProps.includes(props));
  expect(previousProps.length).toBeGreaterThan(15);
  expect(renderedProps).toEqual([getInput('Discount').props]);
});

it('asks before closing a half-typed series', async () => {
  await openForm('CarEditor');
  await searchSeries('试验一号');
  await pressControl('Add your own');
  await typeTexts({ Brand: 'byd' });
  await pressControl('Close');
  expect(screen.getByRole('button', { name: 'Discard changes' })).toBeOnTheScreen();
});
