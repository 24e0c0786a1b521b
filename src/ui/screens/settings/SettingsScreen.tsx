import Constants from 'expo-constants';
import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../app/account';
import { useAuth } from '../../../app/auth';
import { useIsOffline } from '../../../app/connectivity';
import { CurrentSiteContext } from '../../../app/currentSite';
import { ListCard } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/stack';
import { useTheme } from '../../theme/theme';
import { DisplayNameSheet } from './DisplayNameSheet';
import { DisplaySheet } from './DisplaySheet';
import { SiteSettings } from './SiteSettings';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const hasSite = use(CurrentSiteContext) !== null;
  const { preference } = useTheme();
  const { signOut } = useAuth();
  const isOffline = useIsOffline();
  const [openSheet, setOpenSheet] = useState<'name' | 'display' | 'signOut' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen title={t('settings.title')}>
      <SectionLabel>{t('settings.you')}</SectionLabel>
      <ListCard>
        <ListRow
          icon="account-outline"
          title={user.displayName}
          subtitle={user.email}
          onPress={() => setOpenSheet('name')}
        />
        {hasSite && (
          <ListRow
            icon="bell-outline"
            title={t('settings.notifications')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        )}
        <ListRow
          icon="theme-light-dark"
          title={t('settings.display')}
          subtitle={`${t(`settings.unitSystems.${user.units}`)} · ${t(`settings.themes.${preference}`)}`}
          onPress={() => setOpenSheet('display')}
        />
      </ListCard>

      {hasSite && <SiteSettings />}

      <SectionLabel>{t('settings.account')}</SectionLabel>
      <ListCard>
        <ListRow
          icon="logout"
          tone="action"
          title={t('settings.signOut')}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon="account-remove-outline"
          tone="destructive"
          title={t('accountDeletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      <Text variant="caption" color="textSecondary" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>

      {openSheet === 'name' && <DisplayNameSheet onClose={closeSheet} />}
      {openSheet === 'display' && <DisplaySheet onClose={closeSheet} />}
      {openSheet === 'signOut' && (
        <ConfirmSheet
          title={t('settings.signOutTitle')}
          message={t(isOffline ? 'settings.signOutOfflineMessage' : 'settings.signOutMessage')}
          confirmLabel={t('settings.signOutConfirm')}
          isAvailableOffline
          onConfirm={signOut}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
