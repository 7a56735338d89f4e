import { screen } from '@testing-library/react-native';

import { buildCar } from '../../../../dev/recordBuilders';
import { pressControl, typeTexts } from '../../../../dev/testing/interactions';
import { openForm } from './editorSteps';

const APPLY_LABEL = 'Apply to 2 listings';
const PASSAT = buildCar('first', { dealer: '滨江店', insurance: 5_000 });

function openBatchEdit(secondCarFields = {}) {
  const records = [
    PASSAT,
    buildCar('second', { series: '朗逸', guidePrice: 100_000, ...secondCarFields }),
    buildCar('unselected'),
  ];
  return openForm('BatchEdit', { mode: 'car', listingIds: ['first', 'second'] }, { records });
}

async function changeField(label, text) {
  await pressControl(label, 'checkbox');
  await typeTexts({ 'Change to': text });
}

it('changes the ticked field of the selected listings', async () => {
  const { listSaved } = await openBatchEdit();
  await changeField('Dealer', '城西店');
  await pressControl(APPLY_LABEL);
  expect(listSaved('car').map(car => car.dealer)).toEqual(['城西店', '城西店', undefined]);
});

it('leaves a field alone once it is unticked', async () => {
  const { listSaved } = await openBatchEdit();
  await changeField('Insurance', '1');
  await pressControl('Insurance', 'checkbox');
  await changeField('Dealer', '城西店');
  await pressControl(APPLY_LABEL);
  expect(listSaved('car')[0].insurance).toBe(5_000);
});

it('clears a ticked field that is blank', async () => {
  const { listSaved } = await openBatchEdit();
  await pressControl('Dealer', 'checkbox');
  await pressControl(APPLY_LABEL);
  expect(listSaved('car')[0].dealer).toBeNull();
});

it('writes nothing and names the listing that cannot take the value', async () => {
  const { listSaved } = await openBatchEdit();
  await changeField('Discount', '150000');
  await pressControl(APPLY_LABEL);
  expect(screen.getByRole('alert')).toHaveTextContent(
    /朗逸.*Discount must be less than the guide price/,
  );
  expect(listSaved('car').map(car => car.discount)).toEqual([undefined, undefined, undefined]);
});

it('does not change the asking price of a used car through its discount', async () => {
  await openBatchEdit({ isUsed: true });
  await changeField('Discount', '5000');
  await pressControl(APPLY_LABEL);
  expect(screen.getByRole('alert')).toHaveTextContent(/朗逸.*asking price/);
});

it('is reversed by Undo', async () => {
  const { listSaved } = await openBatchEdit();
  await changeField('Dealer', '城西店');
  await pressControl(APPLY_LABEL);
  await pressControl('Undo');
  expect(listSaved('car').map(car => car.dealer)).toEqual(['滨江店', null, undefined]);
});
