import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAlertSummaries } from '../../../app/alerts';
import { useSite } from '../../../app/currentSite';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/theme';
import { radius } from '../../theme/tokens';

const MAX_SHOWN_COUNT = 99;

/** The number of unacknowledged warnings and critical alerts; red only when one is critical. */
export function AlertsTabBadge(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [summary] = useAlertSummaries([useSite()]);
  if (!summary?.unacknowledgedCount) return null;
  const { unacknowledgedCount: count, criticalAlert } = summary;
  return (
    <View
      role="img"
      aria-label={t('alerts.badge', { count })}
      style={[styles.badge, criticalAlert && styles.critical]}
    >
      <Text
        variant="captionStrong"
        color={criticalAlert ? 'textOnStop' : 'background'}
        align="center"
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    minWidth: 20,
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.warning,
  },
  critical: { backgroundColor: colors.stop },
}));
