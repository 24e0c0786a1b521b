import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { Banners } from './Banners';
import { IconButton } from './IconButton';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { Text } from './Text';

interface ScreenProps extends ScreenBodyProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the header's trailing edge. */
  actions?: ReactNode;
}

/** The frame of a stack screen: header, banners, content and footer. */
export function Screen({ title, subtitle, actions, ...bodyProps }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstScreen = useNavigationState((state) => state.routes[0]?.key === route.key);
  const { top } = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.header, { paddingTop: top }]}>
        {!isFirstScreen && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={[styles.titles, isFirstScreen && styles.leadingTitles]}>
          <Text role="heading" variant="title" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      <Banners />
      <ScreenBody {...bodyProps} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surface,
  },
  titles: { flex: 1, justifyContent: 'center', minHeight: 60, padding: spacing.xs },
  leadingTitles: { paddingLeft: spacing.md },
}));
