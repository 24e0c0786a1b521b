import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DashboardZone } from '../../../app/dashboard';
import { isRunning } from '../../../app/deviceState';
import { getZoneIcon } from '../../components/deviceIcons';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';

export function ZoneHeader(props: { zone: DashboardZone; isCached: boolean }): ReactNode {
  const { zone, isCached } = props;
  const { t } = useTranslation();
  const runningCount = isCached ? 0 : zone.devices.filter(isRunning).length;
  return (
    <View style={styles.header}>
      <Icon name={getZoneIcon(zone.kind)} color="textSecondary" />
      <Text role="heading" variant="title" numberOfLines={2} style={styles.name}>
        {zone.name}
      </Text>
      <Text variant="caption" color="textSecondary">
        {runningCount > 0 && t('home.running', { count: runningCount })}
        {zone.devices.length === 0 && t('home.emptyZone')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.md,
    paddingHorizontal: 2,
  },
  name: { flex: 1 },
});
