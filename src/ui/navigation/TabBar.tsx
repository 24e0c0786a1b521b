import type { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Banners } from '../components/Banners';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { AlertsTabBadge } from '../screens/alerts/AlertsTabBadge';
import { createStyles } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { MainHeader } from './MainHeader';
import type { TabParamList } from './stack';

/** The site header, the tabs and the banners. Tabs scroll sideways when large text needs it. */
export function TabBar({ state, navigation }: MaterialTopTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <MainHeader />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        <View role="tablist" style={styles.tabs}>
          {state.routes.map((route, index) => {
            const name = route.name as keyof TabParamList;
            const isSelected = index === state.index;
            return (
              <Touchable
                key={route.key}
                role="tab"
                aria-selected={isSelected}
                onPress={() => navigation.navigate(name)}
                style={[styles.tab, isSelected && styles.selectedTab]}
              >
                <Text
                  variant="bodyStrong"
                  color={isSelected ? 'accent' : 'textSecondary'}
                  style={styles.label}
                >
                  {t(`tabs.${name}`)}
                </Text>
                {name === 'Alerts' && <AlertsTabBadge />}
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
      <Banners />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { backgroundColor: colors.surface },
  tabs: { flexGrow: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 3,
    borderColor: colors.surface,
  },
  selectedTab: { borderColor: colors.accent },
  label: { fontSize: 14 },
}));
