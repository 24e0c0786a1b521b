import type { ReactNode } from 'react';
import { useServices, type DateTimeInputProps } from '../../app/services';
import { ListRow } from './ListRow';

/** A list row that holds the platform's time or date picker. */
export function DateTimeRow({
  error,
  ...inputProps
}: DateTimeInputProps & { error?: string }): ReactNode {
  const { DateTimeInput } = useServices();
  return (
    <ListRow title={inputProps.label} error={error} trailing={<DateTimeInput {...inputProps} />} />
  );
}
