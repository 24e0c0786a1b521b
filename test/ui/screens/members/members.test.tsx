import { act, screen, waitFor } from '@testing-library/react-native';
import { buildMember } from '../../../support/api/accountRoutes';
import { createFakeApi } from '../../../support/api/createFakeApi';
import { expectText, pressButton, pressRadio } from '../../../support/interactions';
import { renderScreen } from '../../../support/render';

function renderExpiredInvite() {
  const api = createFakeApi();
  const invite = {
    id: 'member-3',
    userId: null,
    displayName: null,
    inviteEmail: 'kim@example.com',
  };
  api.state.members.push(
    buildMember({ ...invite, status: 'expired', expiresAt: '2026-01-09T12:00:00Z' }),
  );
  return renderScreen('Members', undefined, { api });
}

test('changes a role', async () => {
  await renderScreen('Members');
  await pressButton(/Sam/);

  await pressRadio(/Viewer/);

  await expectText('Viewer · sam@example.com');
});

test('keeps the role and shows the reason when the change fails', async () => {
  const { api } = await renderScreen('Members');
  api.refuse('PATCH /members/{id}', 403, 'role_required');
  await pressButton(/Sam/);

  await pressRadio(/Viewer/);

  await expectText(/Your role on this site/);
  expect(screen.getByRole('radio', { name: /Operator/ })).toBeChecked();
});

test('removes a member after a confirmation', async () => {
  await renderScreen('Members');
  await pressButton(/Sam/);
  await pressButton('Remove from site');

  await pressButton('Remove');

  await waitFor(() => expect(screen.queryByText('Sam')).toBeNull());
});

test('handing over closes the screen', async () => {
  await renderScreen('Members');
  await pressButton(/Sam/);
  await pressButton('Hand over ownership');

  await pressButton('Hand over');

  await expectText('Sam is now the Owner');
  expect(screen.queryByText('Members')).toBeNull();
});

test('shows an expired invite and sends it again', async () => {
  await renderExpiredInvite();
  await pressButton(/Operator · Expired/);

  await pressButton('Send again');

  await expectText(/Operator · Pending/);
});

test('revokes an invite', async () => {
  await renderExpiredInvite();
  await pressButton(/kim@example.com/);
  await pressButton('Revoke invite');

  await pressButton('Revoke');

  await waitFor(() => expect(screen.queryByText('kim@example.com')).toBeNull());
});

test('disables inviting while offline', async () => {
  const { api } = await renderScreen('Members');

  await act(async () => api.setReachable(false));

  expect(screen.getByRole('button', { name: 'Invite someone' })).toBeDisabled();
});
