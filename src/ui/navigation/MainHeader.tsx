import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePermissions, useSite } from '../../app/currentSite';
import { useInvitesQuery } from '../../app/invites';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { SitePickerSheet } from '../screens/sites/SitePickerSheet';
import { spacing } from '../theme/tokens';

export function MainHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const site = useSite();
  const { isOwner } = usePermissions();
  const hasInvite = Boolean(useInvitesQuery().data?.length);
  const { top } = useSafeAreaInsets();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View style={[styles.header, { paddingTop: top + spacing.xs }]}>
      <Touchable
        aria-label={t(hasInvite ? 'sites.switchSiteWithInvite' : 'sites.switchSite', {
          name: site.name,
        })}
        onPress={() => setIsPickerOpen(true)}
        style={styles.picker}
      >
        <Text variant="headline" numberOfLines={1} style={styles.name}>
          {site.name}
        </Text>
        <Icon name="chevron-down" color="textSecondary" />
        {hasInvite && <Icon name="email-open-outline" size={20} color="accent" />}
      </Touchable>
      {isOwner && (
        <IconButton
          icon="plus"
          label={t('common.addDevice')}
          onPress={() => navigation.navigate('AddDevice')}
        />
      )}
      <IconButton
        icon="cog-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
      {isPickerOpen && <SitePickerSheet onClose={() => setIsPickerOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingLeft: spacing.lg, paddingRight: spacing.xs },
  picker: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
