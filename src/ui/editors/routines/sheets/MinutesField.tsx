import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../../../format/time';
import { SliderField } from '../../../components/SliderField';

interface MinutesFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  error: string | undefined;
  hint?: string;
  min?: number;
  /** The slider's end. The exact entry accepts longer times. */
  max?: number;
}

export function MinutesField({ min = 1, max = 120, hint, ...props }: MinutesFieldProps): ReactNode {
  const { t } = useTranslation();
  const durationMin = Number(props.value);
  return (
    <SliderField
      {...props}
      isWholeNumber
      min={min}
      max={max}
      suffix={t('time.minuteUnit')}
      hint={hint ?? (durationMin >= 60 ? formatDuration(durationMin) : undefined)}
    />
  );
}
