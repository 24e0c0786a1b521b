import type { AssignableRole } from '../sites/memberSchemas.js';
import { listOpenInvites } from '../sites/receivedInvites.js';
import { INVITE_LIFETIME_DAYS } from '../sites/sentInvites.js';
import { toSingleLine } from './toSingleLine.js';
import { sendMailUnlessRejected, type Transports } from './transports.js';

const ROLE_DESCRIPTIONS: Record<AssignableRole, string> = {
  operator: 'As an Operator you can watch and switch its devices, and edit its routines.',
  viewer: 'As a Viewer you can see its devices, history and alerts, and press the emergency stop.',
};

/** Sends nothing if the invite was answered, revoked or expired meanwhile. */
export async function sendInviteMail(
  transports: Transports,
  membershipId: string,
  now: Date,
): Promise<void> {
  const filter = { 'memberships.id': membershipId };
  const [invite] = await listOpenInvites(transports.database, filter, now);
  if (!invite) return;
  const { inviteEmail, invitedByName, siteName, role } = invite;
  const subject = toSingleLine(
    `${invitedByName ?? 'A former member'} invited you to “${siteName}” on Steading`,
  );
  await sendMailUnlessRejected(transports, {
    to: inviteEmail,
    subject,
    text: [
      `${subject}. ${ROLE_DESCRIPTIONS[role]}`,
      `To accept, open the Steading app and sign in with ${inviteEmail}. The invite lasts ${INVITE_LIFETIME_DAYS} days.`,
      'If you were not expecting it, you can ignore this message.',
    ].join('\n\n'),
  });
}
