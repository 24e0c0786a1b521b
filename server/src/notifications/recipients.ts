import { sql } from 'kysely';
import type { NotificationPreferences } from '../accounts/schemas.js';
import type { AlertReader } from '../alerts/alertText.js';
import type { Database } from '../database/database.js';

export interface Recipient extends AlertReader {
  membershipId: string;
  email: string;
  siteName: string;
  notificationPreferences: NotificationPreferences;
  /** The member's sessions that have a push token. */
  pushSessionIds: string[];
}

/** The active members of one site, or the one with a membership id. */
export function listRecipients(
  database: Database,
  filter: { siteId: string } | { 'memberships.id': string },
): Promise<Recipient[]> {
  return database
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .innerJoin('sites', 'sites.id', 'memberships.siteId')
    .select(['memberships.id as membershipId', 'email', 'units', 'notificationPreferences'])
    .select([
      'sites.name as siteName',
      'timezone',
      sql<string[]>`array(
        SELECT session_id FROM push_tokens JOIN sessions ON sessions.id = session_id
        WHERE sessions.user_id = users.id
      )`.as('pushSessionIds'),
    ])
    .where((expression) => expression.and(filter))
    .where('status', '=', 'active')
    .$narrowType<{ notificationPreferences: NotificationPreferences }>()
    .execute();
}
