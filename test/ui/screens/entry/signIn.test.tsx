import { act, screen } from '@testing-library/react-native';
import { expectText, fillField, pressButton } from '../../../support/interactions';
import { renderApp } from '../../../support/render';

async function requestCode(email = 'alex@example.com') {
  const context = await renderApp({ isSignedIn: false });
  await fillField('E-mail', email);
  await pressButton('Send me a code');
  return context;
}

test('requests a code for the trimmed, lower-case address', async () => {
  const { api } = await requestCode(' Alex@Example.com ');

  await expectText(/sent a six-digit code to alex@example.com/);
  expect(api.getRequests('POST /auth/request-code')[0].body).toEqual({ email: 'alex@example.com' });
});

test('refuses a malformed address at the field', async () => {
  const { api } = await requestCode('alex@example');

  await expectText('Enter an e-mail address like name@example.com');
  expect(api.getRequests('POST /auth/request-code')).toEqual([]);
});

test('a pasted code with a space signs in and stores the token', async () => {
  const { api, services } = await requestCode();

  await fillField('Code', '123 456');

  await expectText('Willow Creek');
  expect(api.getRequests('POST /auth/verify').map(({ body }) => body.code)).toEqual(['123456']);
  expect(await services.tokenStore.read()).toEqual({ token: 'new-token', userId: 'user-1' });
});

test.each([
  ['code_incorrect', /That code isn't right/],
  ['code_expired', /That code has expired/],
])('shows %s at the field', async (code, expected) => {
  const { api } = await requestCode();
  api.refuse('POST /auth/verify', 400, code, { errors: [{ path: 'code', code, message: '' }] });

  await fillField('Code', '000000');

  await expectText(expected);
});

test('sign-in waits while the server is unreachable', async () => {
  const { api } = await renderApp({ isSignedIn: false });

  await act(async () => api.setReachable(false));

  await expectText("You're offline");
  expect(screen.getByRole('button', { name: 'Send me a code' })).toBeDisabled();
});
