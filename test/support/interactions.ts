import { screen, userEvent } from '@testing-library/react-native';

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function pressRadio(name) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

/** Replaces the field's text. */
export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
