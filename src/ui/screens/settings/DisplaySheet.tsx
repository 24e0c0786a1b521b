import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateAccount, useUser } from '../../../app/account';
import { useIsOffline } from '../../../app/connectivity';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { ListCard } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { ChoiceRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/theme';

const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export function DisplaySheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const updateAccount = useUpdateAccount();
  const isOffline = useIsOffline();
  const { preference, setPreference } = useTheme();
  const failureMessage = updateAccount.error ? getErrorMessage(updateAccount.error) : undefined;

  return (
    <Sheet title={t('settings.display')} onClose={onClose}>
      <SectionLabel>{t('settings.units')}</SectionLabel>
      <ListCard role="radiogroup" aria-label={t('settings.units')}>
        {UNIT_SYSTEMS.map((units) => (
          <ChoiceRow
            key={units}
            title={t(`settings.unitSystems.${units}`)}
            subtitle={t(`settings.unitExamples.${units}`)}
            isSelected={units === user.units}
            isDisabled={isOffline || updateAccount.isPending}
            onPress={() => updateAccount.mutate({ units })}
          />
        ))}
      </ListCard>
      <ErrorText message={isOffline ? t('common.needsConnection') : failureMessage} />
      <SectionLabel>{t('settings.theme')}</SectionLabel>
      <SegmentedControl
        label={t('settings.theme')}
        options={THEME_PREFERENCES.map((value) => ({
          value,
          label: t(`settings.themes.${value}`),
        }))}
        value={preference}
        onChange={setPreference}
      />
      <Text variant="caption" color="textSecondary">
        {t('settings.themeHint')}
      </Text>
    </Sheet>
  );
}
