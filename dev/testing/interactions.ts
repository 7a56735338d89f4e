import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

export function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** Waits for the control, presses the one in the topmost screen or sheet, and lets its writes finish. */
export async function pressControl(name, role = 'button') {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => {
    fireEvent.press(control);
  });
}

export function findButton(name) {
  return screen.findByRole('button', { name });
}

/** Waits for the input, and replaces the text of the one in the topmost screen or sheet. */
export async function typeText(label, text) {
  const input = (await screen.findAllByLabelText(label)).at(-1);
  await act(async () => {
    fireEvent.changeText(input, text);
  });
}

export async function typeTexts(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await typeText(label, text);
}

/** Reports the dismissal of the sheet that has just been hidden, as iOS does. */
export async function finishDismissal() {
  await act(async () =>
    screen.UNSAFE_getAllByType(Modal).forEach(modal => modal.props.onDismiss?.()),
  );
}

export async function pressMenuItem(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await finishDismissal();
}
