import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import { Provider } from 'react-redux';

import { createFakeAdapters } from '../../../../dev/fakes/createFakeAdapters';
import { createAppStore } from '../../../store/createAppStore';
import { FieldInput } from '../FieldInput';

const store = createAppStore(createFakeAdapters());

const buildInput = value => (
  <Provider store={store}>
    <FieldInput label="Street" value={value} />
  </Provider>
);
const getInput = () => screen.getByLabelText('Street');

function typeFirstLetter() {
  render(buildInput(''));
  fireEvent(getInput(), 'focus');
  screen.rerender(buildInput('w'));
}

test('the font stays the same while text is being composed', () => {
  typeFirstLetter();
  expect(getInput()).toHaveStyle({ fontWeight: '500' });
});

test('typed text turns bold when the input loses focus', () => {
  typeFirstLetter();
  fireEvent(getInput(), 'blur');
  expect(getInput()).toHaveStyle({ fontWeight: '700' });
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
  afterEach(() => jest.restoreAllMocks());

  test('a tap on the cover focuses the input', () => {
    render(buildInput(''));
    fireEvent.press(screen.getByTestId('input-cover'));
    expect(screen.UNSAFE_getByType(TextInput).instance.focus).toHaveBeenCalled();
  });

  test('a focused input has no cover, so that its text can be selected', () => {
    typeFirstLetter();
    expect(screen.queryByTestId('input-cover')).toBeNull();
  });
});
