import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

export function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** Presses an item of a MenuSheet, then reports the sheet's dismissal as iOS does. */
export async function pressMenuItem(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(async () =>
    screen.UNSAFE_getAllByType(Modal).forEach(modal => modal.props.onDismiss?.()),
  );
}
