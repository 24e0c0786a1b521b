import type { ReactNode } from 'react';

export function AlertsTabBadge(): ReactNode {
  return null;
}
