import type { ReactNode } from 'react';
import { ScreenBody } from '../../components/ScreenBody';
import { Skeleton } from '../../components/Skeleton';

export function AlertsScreen(): ReactNode {
  return (
    <ScreenBody>
      <Skeleton />
    </ScreenBody>
  );
}
