import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

export function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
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
