import type { NotificationPreferences } from '../accounts/schemas.js';
import type { AlertKind, AlertSeverity } from '../database/schema.generated.js';

export type Channel = 'push' | 'email';

/** Without a push relay, whatever would be pushed is e-mailed. Repeats are only ever pushed. */
export function selectChannels(
  { kind, severity }: { kind: AlertKind; severity: AlertSeverity },
  preferences: NotificationPreferences,
  { hasPushRelay, isRepeat }: { hasPushRelay: boolean; isRepeat: boolean },
): Record<Channel, boolean> {
  const { push, email } =
    kind === 'routine_notification'
      ? { push: preferences.routineMessages, email: false }
      : preferences[severity];
  return {
    push: push && hasPushRelay,
    email: !isRepeat && (email || (push && !hasPushRelay)),
  };
}
