import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SliderField } from '../../../components/SliderField';
import { MAX_FORECAST_WINDOW_HOURS } from '../limits';

interface ForecastWindowFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  error: string | undefined;
}

export function ForecastWindowField(props: ForecastWindowFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SliderField
      {...props}
      isWholeNumber
      label={t('routines.fields.forecastWindow')}
      min={1}
      max={MAX_FORECAST_WINDOW_HOURS}
      suffix={t('time.hourUnit')}
    />
  );
}
