import type { ReactNode } from 'react';
import { useSession } from '../src/app/session';
import { DemoSignIn } from './DemoSignIn';
import { PushTestButton } from './PushTestButton';

export function DevTools(): ReactNode {
  return useSession().userId === null ? <DemoSignIn /> : <PushTestButton />;
}
