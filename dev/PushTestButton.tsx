import type { ReactNode } from 'react';

export function PushTestButton(): ReactNode {
  return null;
}
