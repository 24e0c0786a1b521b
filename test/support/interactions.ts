import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function pressRadio(name) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

/** Replaces the field's text. */
export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
