import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasForecastsQuery } from '../../../app/routineDrafts';
import { Notice } from '../../components/Notice';

export function ForecastNotice(): ReactNode {
  const { t } = useTranslation();
  const isMissing = useHasForecastsQuery().data === false;
  return isMissing ? <Notice tone="warning" message={t('routines.editor.noForecasts')} /> : null;
}
