import { createContext, use, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { createRoutineContext, type RoutineContext } from '../format/routines/context';
import { useIsOffline } from './connectivity';
import type { Dashboard } from './dashboard';
import { useMetrics } from './metrics';
import { useSiteTime } from './siteTime';

const Context = createContext<RoutineContext | null>(null);

/** Indexes the dashboard's devices once for all the routine components below. */
export function RoutineContextProvider({
  dashboard,
  children,
}: PropsWithChildren<{ dashboard: Dashboard | undefined }>): ReactNode {
  const metrics = useMetrics();
  const isOffline = useIsOffline();
  const time = useSiteTime();
  const context = useMemo(
    () => createRoutineContext(dashboard?.zones ?? [], { metrics, time, isOffline }),
    [dashboard, metrics, time, isOffline],
  );
  return <Context value={context}>{children}</Context>;
}

export function useRoutineContext(): RoutineContext {
  const context = use(Context);
  if (!context) throw new Error('useRoutineContext requires a RoutineContextProvider ancestor');
  return context;
}
