import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateAccount, useUser } from '../../../app/account';
import { useIsOffline } from '../../../app/connectivity';
import type { Schemas } from '../../../protocol/types';
import { ListCard } from '../../components/Card';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/Toast';
import { SEVERITIES, severityIcons } from '../alerts/alertPresentation';
import { PushStatusNotice } from './PushStatusNotice';
import { TestAlertSection } from './TestAlertSection';

const CHANNELS = ['push', 'email'] as const;
const channelIcons = { push: 'cellphone', email: 'email-outline' } as const;

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const isOffline = useIsOffline();
  const preferences = useUser().notificationPreferences;
  const { mutate, isPending, variables } = useUpdateAccount();
  const pending = isPending
    ? { ...preferences, ...variables.notificationPreferences }
    : preferences;

  function savePreferences(changes: Partial<Schemas['NotificationPreferences']>): void {
    // A severity's channels are saved together, so a second save must include the first.
    mutate({ notificationPreferences: { ...pending, ...changes } }, { onError: showError });
  }

  return (
    <Screen title={t('notifications.title')} subtitle={t('notifications.subtitle')}>
      <PushStatusNotice />
      {SEVERITIES.map((severity) => (
        <Fragment key={severity}>
          <ListCard>
            <ListRow
              hasIconTile
              icon={severityIcons[severity]}
              iconColor={severity}
              title={t(`notifications.channels.${severity}`)}
              subtitle={t(`notifications.descriptions.${severity}`)}
            />
            {CHANNELS.map((channel) => (
              <SwitchRow
                key={channel}
                isAlignedWithTiles
                icon={channelIcons[channel]}
                title={t(`notifications.${channel}`)}
                accessibleLabel={t('notifications.channelOf', {
                  channel: t(`notifications.${channel}`),
                  severity: t(`notifications.channels.${severity}`),
                })}
                isOn={preferences[severity][channel]}
                isBusy={pending[severity][channel] !== preferences[severity][channel]}
                isDisabled={isOffline}
                onChange={(isOn) =>
                  savePreferences({ [severity]: { ...pending[severity], [channel]: isOn } })
                }
              />
            ))}
          </ListCard>
          {severity === 'critical' && !preferences.critical.push && !preferences.critical.email && (
            <Notice tone="warning" message={t('notifications.criticalOff')} />
          )}
        </Fragment>
      ))}
      <ListCard>
        <SwitchRow
          hasIconTile
          icon="message-text-outline"
          title={t('notifications.routineMessages')}
          subtitle={t('notifications.routineMessagesHint')}
          isOn={preferences.routineMessages}
          isBusy={pending.routineMessages !== preferences.routineMessages}
          isDisabled={isOffline}
          onChange={(routineMessages) => savePreferences({ routineMessages })}
        />
      </ListCard>
      <TestAlertSection />
    </Screen>
  );
}
