import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button, presses the one on the top screen, and lets a save that it starts finish. */
export async function findAndPressButton(name) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
  await act(async () => {});
}
