import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyView } from './EmptyView';
import { ScreenBody } from './ScreenBody';

export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenBody>
      <EmptyView
        icon="wrench-outline"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
      >
        <Button label={t('common.crashAction')} onPress={() => resetErrorBoundary()} />
      </EmptyView>
    </ScreenBody>
  );
}
