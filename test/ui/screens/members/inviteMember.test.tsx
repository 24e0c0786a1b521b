import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { expectText, fillField, pressButton, pressRadio } from '../../../support/interactions';
import { renderScreen } from '../../../support/render';

async function pickContact(result) {
  const services = { contacts: { pickContact: async () => result } };
  await renderScreen('InviteMember', undefined, { services });
  await pressButton('Choose from contacts');
}

test('the member list shows a sent invite', async () => {
  await renderScreen('Members');
  await pressButton('Invite someone');
  await fillField('E-mail', 'Kim@Example.com ');
  await pressRadio(/Operator/);

  await pressButton('Send invite');

  await expectText('kim@example.com');
  await expectText(/Operator · Pending · expires 9 Jan/);
});

test.each([
  ['already_member', 'This person is already a member'],
  ['cannot_invite_self', "That's your own address"],
])('shows %s and keeps the address', async (code, expected) => {
  const { api } = await renderScreen('InviteMember');
  api.refuse('POST /members/invite', 409, code, { errors: [{ path: 'email', code, message: '' }] });
  await fillField('E-mail', 'sam@example.com');

  await pressButton('Send invite');

  await expectText(expected);
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('sam@example.com');
});

test("fills in a contact's only address", async () => {
  await pickContact({ status: 'picked', emails: ['kim@example.com'] });

  expect(await screen.findByDisplayValue('kim@example.com')).toBeOnTheScreen();
});

test('asks which of several addresses to use', async () => {
  await pickContact({ status: 'picked', emails: ['kim@example.com', 'kim@example.org'] });

  await pressRadio('kim@example.org');

  expect(await screen.findByDisplayValue('kim@example.org')).toBeOnTheScreen();
});

test('lists several addresses without a modal', async () => {
  await pickContact({ status: 'picked', emails: ['kim@example.com', 'kim@example.org'] });

  await screen.findByRole('radio', { name: 'kim@example.org' });

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test.each([
  [{ status: 'picked', emails: [] }, /has no e-mail address/],
  [{ status: 'denied' }, 'Allow access'],
  [{ status: 'blocked' }, 'Open phone settings'],
])('explains the contact result %j', async (result, expected) => {
  await pickContact(result);

  await expectText(expected);
});
